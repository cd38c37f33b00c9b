import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useRecord } from '../../hooks/storeHooks.js';
import { DraftKeyContext, useDraftStoreState } from './draftHooks.js';
import { PaymentForm } from './PaymentForm.js';

export default function PaymentScreen({ route }) {
  const { draftKey, dayBookId } = route.params;
  const { t } = useTranslation();
  const draft = useDraftStoreState((state) => state.drafts[draftKey]);
  const customer = useRecord('customer', draft?.customerId);

  if (!draft) return null;
  if (!customer) {
    return (
      <StackScreen title={t('sales.payment.title')}>
        <EmptyState icon="store-off-outline" title={t('sales.customer.unavailable')} />
      </StackScreen>
    );
  }
  return (
    <DraftKeyContext value={draftKey}>
      <PaymentForm draft={draft} customer={customer} dayBookId={dayBookId} />
    </DraftKeyContext>
  );
}
