import { useTranslation } from 'react-i18next';
import { MissingRecord } from '../../components/MissingRecord.js';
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
      <MissingRecord
        title={t('sales.payment.title')}
        icon="store-off-outline"
        reason={t('sales.customer.unavailable')}
      />
    );
  }
  return (
    <DraftKeyContext value={draftKey}>
      <PaymentForm draft={draft} customer={customer} dayBookId={dayBookId} />
    </DraftKeyContext>
  );
}
