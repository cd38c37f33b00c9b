import { billTermsSchema } from '@pheri/domain/saleDrafts/draftChecks.js';
import { removeItemDiscounts } from '@pheri/domain/saleDrafts/draftItems.js';
import { canManage } from '@pheri/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Row } from '../../components/Flex.js';
import { BoundField } from '../../components/form/BoundField.js';
import { AmountField, PercentField } from '../../components/form/NumberFields.js';
import { useBusiness, useCurrentUser } from '../../hooks/storeHooks.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useDraftActions } from './draftHooks.js';
import { TermsSheet } from './TermsSheet.js';

/** Edits the draft's trade discount, cash discount and note. */
export function BillTermsSheet({ onClose }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { maxStaffDiscountBp } = useBusiness();
  const { getDraft, changeDraft } = useDraftActions();
  const { items, tradeDiscountBp, discountPaise, note } = getDraft();
  const form = useSchemaForm(billTermsSchema, { tradeDiscountBp, discountPaise, note });

  function applyTerms(values) {
    const isTradeDiscountChanged = values.tradeDiscountBp !== tradeDiscountBp;
    changeDraft({ ...values, items: isTradeDiscountChanged ? removeItemDiscounts(items) : items });
    onClose();
  }

  return (
    <TermsSheet title={t('sales.terms.title')} form={form} onSubmit={applyTerms}>
      <Row align="flex-start">
        <BoundField
          fills
          name="tradeDiscountBp"
          as={PercentField}
          emptyValue={0}
          label={t('sales.terms.tradeDiscount')}
          hint={t('sales.terms.tradeDiscountHint')}
        />
        <BoundField
          fills
          name="discountPaise"
          as={AmountField}
          emptyValue={0}
          label={t('invoices.cashDiscount')}
          hint={t('sales.terms.cashDiscountHint')}
        />
      </Row>
      {!canManage(user) && (
        <AppText variant="caption" tone="muted">
          {t('sales.terms.staffLimit', { maxStaffDiscountBp })}
        </AppText>
      )}
      <BoundField name="note" label={t('common.note')} multiline />
    </TermsSheet>
  );
}
