import { cancelSaleSchema } from '@pheri/domain/sales/saleSchemas.js';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { BottomSheet } from '../../components/BottomSheet.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { BoundField } from '../../components/form/BoundField.js';
import { FieldFrame } from '../../components/form/FieldFrame.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { showToast } from '../../components/ToastHost.js';
import { useClient } from '../../context/ClientContext.js';
import { useServices } from '../../context/RuntimeContext.js';
import { useFormSubmit } from '../../hooks/useFormSubmit.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

const REASON_NAMES = ['wrongItems', 'wrongShop', 'duplicate', 'refused'];
// The copy is for the same customer, so a rebill cannot correct the other mistakes.
const REBILL_REASON_NAMES = ['wrongItems'];

const TEXT_KEYS = {
  cancel: { explanation: 'invoices.cancel.explanation', submit: 'invoices.cancel.action' },
  rebill: { explanation: 'invoices.cancel.rebillExplanation', submit: 'invoices.cancel.rebill' },
  request: { explanation: 'invoices.cancel.requestExplanation', submit: 'approval.send' },
};

function PaymentChoice({ paidPaise, value: keepsPayment, onChange }) {
  const { t } = useTranslation();
  const options = [
    { value: false, label: t('invoices.cancel.refund') },
    { value: true, label: t('invoices.cancel.keep') },
  ];
  return (
    <FieldFrame
      label={t('invoices.cancel.payment', { paidPaise })}
      hint={keepsPayment ? t('invoices.cancel.keepHint') : t('invoices.cancel.refundHint')}
    >
      <SegmentedControl options={options} value={keepsPayment} onChange={onChange} />
    </FieldFrame>
  );
}

/** Asks for the reason to cancel `sale`, and saves. `mode` is 'cancel', 'rebill' or 'request'. */
export function CancelSaleSheet({ sale, mode, onSaved, onClose }) {
  const { t } = useTranslation();
  const { store } = useClient();
  const { getNow } = useServices();
  const form = useSchemaForm(cancelSaleSchema, {
    id: sale.id,
    status: 'cancelled',
    reason: '',
    keepPaymentAsAdvance: mode === 'rebill',
  });

  async function saveCancellation(values) {
    const intent = { entity: 'sale', op: 'update', payload: { ...values, occurredAt: getNow() } };
    const isForApproval = mode === 'request';
    await store.saveItem(intent, { isForApproval });
    if (mode === 'rebill') showToast(t('invoices.cancel.done'));
    onSaved();
  }

  const { submitForm, errorMessage } = useFormSubmit(form, saveCancellation);
  const reasonNames = mode === 'rebill' ? REBILL_REASON_NAMES : REASON_NAMES;
  const reasons = reasonNames.map((name) => t(`invoices.cancel.reasons.${name}`));

  return (
    <BottomSheet
      title={t('invoices.cancel.title', { invoiceNo: sale.invoiceNo })}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <ScrollBody>
          <AppText tone="muted">
            {t(TEXT_KEYS[mode].explanation, { totalPaise: sale.totalPaise })}
          </AppText>
          {mode !== 'rebill' && sale.paidPaise > 0 && (
            <BoundField name="keepPaymentAsAdvance" as={PaymentChoice} paidPaise={sale.paidPaise} />
          )}
          <BoundField name="reason" label={t('common.reason')} />
          <ChoiceChips
            wraps
            options={reasons.map((reason) => ({ value: reason, label: reason }))}
            value={form.watch('reason')}
            onChange={(reason) => form.setValue('reason', reason, { shouldValidate: true })}
          />
        </ScrollBody>
      </FormProvider>
      <ActionBar errorMessage={!form.formState.errors.reason && errorMessage}>
        <AppButton fills label={t('common.goBack')} onPress={onClose} />
        <AppButton
          fills
          mode={mode === 'request' ? 'filled' : 'outlined'}
          tone="error"
          label={t(TEXT_KEYS[mode].submit)}
          onPress={submitForm}
        />
      </ActionBar>
    </BottomSheet>
  );
}
