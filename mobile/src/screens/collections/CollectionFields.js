import { previewAllocations } from '@pheri/domain/balances/previewAllocations.js';
import { COLLECTION_MODES } from '@pheri/domain/collections/collectionSchemas.js';
import { formatShortMoney } from '@pheri/domain/common/money.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { BoundField } from '../../components/form/BoundField.js';
import { AmountField } from '../../components/form/NumberFields.js';
import { PickerField } from '../../components/form/PickerField.js';
import { Notice } from '../../components/Notice.js';
import { Panel } from '../../components/Panel.js';
import { PhotoField } from '../../components/PhotoField.js';
import { SummaryLine } from '../../components/SummaryLine.js';
import { UpiQrCode } from '../../components/UpiQrCode.js';
import { TEXT_VARIANTS } from '../../constants/theme.js';
import { useOpenSales } from '../../hooks/useOpenSales.js';
import { joinDetails } from '../../locales/joinDetails.js';

function SettlementPreview({ customer, amountPaise }) {
  const { t } = useTranslation();
  const { openSales } = useOpenSales(customer);
  const { balancePaise } = customer;
  const hasAmount = amountPaise > 0;
  if (amountPaise > balancePaise) {
    return (
      <Notice
        tone="warning"
        message={t('errors.COLLECTION_EXCEEDS_BALANCE.default', { amountPaise, balancePaise })}
      />
    );
  }

  function describeDebt({ saleId, remainingPaise }) {
    const sale = openSales.find(({ id }) => id === saleId);
    const name = sale
      ? joinDetails(sale.invoiceNo, t('format.shortDate', { value: sale.date }))
      : t('collections.earlierDues');
    return joinDetails(name, remainingPaise > 0 && t('collections.inPart'));
  }

  return (
    <Panel isTinted gap={6}>
      <AppText variant="label" tone="muted">
        {hasAmount ? t('collections.settles') : t('collections.unpaidBills')}
      </AppText>
      {previewAllocations(customer, openSales, hasAmount ? amountPaise : balancePaise).map(
        (allocation) => (
          <SummaryLine
            key={String(allocation.saleId)}
            label={describeDebt(allocation)}
            value={formatShortMoney(allocation.amountPaise)}
          />
        ),
      )}
      {hasAmount && (
        <SummaryLine
          isTotal
          label={t('collections.stillDue')}
          value={formatShortMoney(balancePaise - amountPaise)}
        />
      )}
    </Panel>
  );
}

/** The fields of a collection from `customer`, who may not be chosen yet. */
export function CollectionFields({ customer }) {
  const { t } = useTranslation();
  const [amountPaise, mode] = useWatch({ name: ['amountPaise', 'mode'] });
  const duePaise = customer?.balancePaise ?? 0;
  const modeOptions = COLLECTION_MODES.map((value) => ({
    value,
    label: t(`entries.collectionModes.${value}`),
  }));

  return (
    <>
      <BoundField
        name="amountPaise"
        as={AmountField}
        label={t('collections.amount')}
        style={TEXT_VARIANTS.title}
      />
      {duePaise > 0 && (
        <BoundField
          name="amountPaise"
          as={ChoiceChips}
          options={[{ value: duePaise, label: t('sales.payment.full', { amountPaise: duePaise }) }]}
        />
      )}
      <BoundField
        name="mode"
        as={PickerField}
        label={t('collections.mode')}
        options={modeOptions}
      />
      {mode === 'upi' && <UpiQrCode amountPaise={amountPaise ?? duePaise} note={customer?.name} />}
      {mode !== 'cash' && (
        <BoundField
          name="reference"
          label={t(`collections.references.${mode}`)}
          hint={mode === 'credit' && t('collections.adjustmentHint')}
          autoCorrect={false}
        />
      )}
      {duePaise > 0 && <SettlementPreview customer={customer} amountPaise={amountPaise} />}
      <BoundField name="photoKey" as={PhotoField} recoveryId={customer?.id} />
    </>
  );
}
