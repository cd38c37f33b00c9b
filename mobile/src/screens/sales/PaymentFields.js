import { formatShortMoney } from '@pheri/domain/common/money.js';
import { listRoundAmounts } from '@pheri/domain/saleDrafts/calculatePayment.js';
import { PAYMENT_MODES } from '@pheri/domain/sales/saleSchemas.js';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { AmountField } from '../../components/form/NumberFields.js';
import { TextField } from '../../components/form/TextField.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { UpiQrCode } from '../../components/UpiQrCode.js';
import { describeIssue } from '../../locales/describeIssue.js';
import { useDraftActions } from './draftHooks.js';

function QuickAmounts({ payment: { payablePaise, maxPaise, enteredPaise }, hasOlderDues }) {
  const { t } = useTranslation();
  const { changeDraft } = useDraftActions();
  const options = [
    payablePaise > 0 && {
      value: payablePaise,
      label: t('sales.payment.full', { amountPaise: payablePaise }),
    },
    ...listRoundAmounts(payablePaise).map((value) => ({ value, label: formatShortMoney(value) })),
    hasOlderDues && {
      value: maxPaise,
      label: t('sales.payment.withOlderDues', { amountPaise: maxPaise }),
    },
  ];

  return (
    <ChoiceChips
      options={options.filter(Boolean)}
      value={enteredPaise}
      onChange={(receivedPaise) =>
        changeDraft({ receivedPaise, isPaidInFull: receivedPaise === payablePaise })
      }
    />
  );
}

/** The mode, amount and UPI reference. A missing reference is an error only once `hasSubmitted`. */
export function PaymentFields({
  payment,
  reference,
  referenceRef,
  customer,
  issues,
  hasSubmitted,
}) {
  const { t } = useTranslation();
  const { changeDraft } = useDraftActions();
  const modeOptions = PAYMENT_MODES.map((mode) => ({
    value: mode,
    label: t(`entries.paymentModes.${mode}`),
  }));

  function getErrorMessage(field) {
    const issue = issues.find(({ path }) => path[0] === field);
    return issue && describeIssue(t, issue);
  }

  return (
    <>
      <SegmentedControl
        options={modeOptions}
        value={payment.mode}
        onChange={(paymentMode) => changeDraft({ paymentMode })}
      />
      {payment.mode !== 'credit' && (
        <>
          <AmountField
            label={t('sales.payment.received')}
            value={payment.enteredPaise}
            errorMessage={getErrorMessage('enteredPaise')}
            onChange={(receivedPaise) => changeDraft({ receivedPaise, isPaidInFull: false })}
          />
          <QuickAmounts payment={payment} hasOlderDues={customer.balancePaise > 0} />
        </>
      )}
      {payment.mode === 'upi' && (
        <>
          <UpiQrCode
            amountPaise={payment.paidPaise + payment.collectedPaise}
            note={customer.name}
          />
          <TextField
            ref={referenceRef}
            label={t('collections.references.upi')}
            value={reference}
            errorMessage={hasSubmitted && getErrorMessage('reference')}
            autoCapitalize="characters"
            autoCorrect={false}
            onChange={(paymentReference) => changeDraft({ paymentReference })}
          />
        </>
      )}
    </>
  );
}
