import { formatMoney } from '@pheri/domain/common/money.js';
import { assertBillable } from '@pheri/domain/saleDrafts/draftChecks.js';
import { countItems } from '@pheri/domain/saleDrafts/draftItems.js';
import { priceDraft } from '@pheri/domain/saleDrafts/priceDraft.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { Column } from '../../components/Flex.js';
import { useCurrentUser } from '../../hooks/storeHooks.js';
import { describeError } from '../../locales/describeError.js';
import { useDraft, useDraftActions, useDraftStoreState } from './draftHooks.js';

/** The total and the way to Payment. If the bill is refused, it says why and calls `onReview`. */
export function SaleTotalBar({ getTerms, onReview, onContinue }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { getDraft } = useDraftActions();
  const draft = useDraft((wholeDraft) => wholeDraft);
  const hasStorageFailed = useDraftStoreState((state) => state.hasStorageFailed);
  const [refusal, setRefusal] = useState(null);
  const terms = getTerms(draft);
  const bill = priceDraft(draft, terms);
  const isEmpty = bill.lines.length === 0;

  function handleContinue() {
    Keyboard.dismiss();
    try {
      assertBillable(user, bill, terms.offers);
      setRefusal(null);
      onContinue();
    } catch (error) {
      onReview();
      setRefusal({ error, draft: getDraft() });
    }
  }

  function getErrorMessage() {
    if (refusal?.draft === draft) return describeError(t, refusal.error);
    return hasStorageFailed && t('errors.STORAGE_FAILED.default');
  }

  return (
    <ActionBar errorMessage={getErrorMessage()}>
      <Column fills accessible gap={2}>
        <AppText variant="caption" tone="muted">
          {isEmpty ? t('sales.noItems') : t('sales.itemsWithTax', { count: countItems(draft) })}
        </AppText>
        <AppText variant="title">{formatMoney(Math.max(0, bill.totalPaise))}</AppText>
      </Column>
      <AppButton
        fills
        mode="filled"
        icon="arrow-right"
        label={t('sales.payment.title')}
        disabled={isEmpty}
        onPress={handleContinue}
      />
    </ActionBar>
  );
}
