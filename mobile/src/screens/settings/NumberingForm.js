import {
  buildNumberingSchema,
  previewDocumentNumbers,
} from '@pheri/domain/business/numberingSettings.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BoundField } from '../../components/form/BoundField.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { IntegerField } from '../../components/form/NumberFields.js';
import { SwitchField } from '../../components/form/SwitchField.js';
import { Panel } from '../../components/Panel.js';
import { SummaryLine } from '../../components/SummaryLine.js';
import { SPACING } from '../../constants/theme.js';
import { useDialogs } from '../../context/DialogContext.js';
import { useBusiness } from '../../hooks/storeHooks.js';
import { useBusinessForm } from './useBusinessForm.js';

const COUNTER_NAMES = ['nextInvoiceNo', 'nextCreditNoteNo'];
const FIELD_NAMES = ['invoicePrefix', ...COUNTER_NAMES, 'roundTotalsToRupee'];

function NumberPreview() {
  const { t } = useTranslation();
  const { invoiceNo, creditNoteNo } = previewDocumentNumbers(useWatch());
  const invalidText = t('validation.invalid');

  return (
    <Panel isTinted gap={SPACING.small}>
      <SummaryLine
        label={t('settings.numbering.nextInvoice')}
        value={invoiceNo ?? invalidText}
        valueTone={invoiceNo ? 'text' : 'error'}
      />
      <SummaryLine
        label={t('settings.numbering.nextCreditNote')}
        value={creditNoteNo ?? invalidText}
        valueTone={creditNoteNo ? 'text' : 'error'}
      />
    </Panel>
  );
}

export function NumberingForm() {
  const { t } = useTranslation();
  const { askConfirmation } = useDialogs();
  // Sales raise the counters while the form is open, which must not invalidate an unedited field.
  const [initialBusiness] = useState(useBusiness());
  const schema = buildNumberingSchema(initialBusiness);
  const { form, saveBusiness } = useBusinessForm(FIELD_NAMES, schema);

  async function saveNumbering(values) {
    if (COUNTER_NAMES.some((name) => values[name] > initialBusiness[name])) {
      const isConfirmed = await askConfirmation({
        title: t('settings.numbering.raiseTitle'),
        message: t('settings.numbering.raiseMessage', previewDocumentNumbers(values)),
        confirmLabel: t('settings.numbering.raise'),
      });
      if (!isConfirmed) return;
    }
    await saveBusiness(values);
  }

  return (
    <FormScreen title={t('settings.numbering.title')} form={form} onSubmit={saveNumbering}>
      <FieldGroupCard
        icon="numeric"
        title={t('settings.numbering.numbers')}
        description={t('settings.numbering.hint')}
      >
        <NumberPreview />
        <BoundField
          name="invoicePrefix"
          label={t('settings.numbering.prefix')}
          hint={t('settings.numbering.prefixHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {COUNTER_NAMES.map((name) => (
          <BoundField
            key={name}
            name={name}
            as={IntegerField}
            label={t(`settings.numbering.${name}`)}
          />
        ))}
      </FieldGroupCard>
      <Panel>
        <BoundField
          name="roundTotalsToRupee"
          as={SwitchField}
          label={t('settings.numbering.rounding')}
          hint={t('settings.numbering.roundingHint')}
        />
      </Panel>
    </FormScreen>
  );
}
