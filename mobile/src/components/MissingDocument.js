import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePendingEntry } from '../hooks/storeHooks.js';
import { useReviewEntries } from '../hooks/useReviewEntries.js';
import { describeError } from '../locales/describeError.js';
import { EmptyState } from './EmptyState.js';
import { RemoteStatus } from './RemoteStatus.js';
import { ScrollBody } from './ScrollBody.js';
import { StackScreen } from './StackScreen.js';

function MissingReason({ recordId, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingEntry = usePendingEntry(recordId);
  const reviewEntry = useReviewEntries().findLast(
    (entry) => entry.op === 'create' && entry.recordId === recordId,
  );

  if (reviewEntry) {
    return (
      <EmptyState
        icon="alert-decagram-outline"
        title={t('invoices.review.title')}
        message={t('invoices.review.message', { cause: describeError(t, reviewEntry) })}
        actionLabel={t('invoices.review.open')}
        onAction={() => navigation.replace('NeedsReview', { reviewItemId: reviewEntry.id })}
      />
    );
  }
  if (pendingEntry?.item.op === 'create') {
    return (
      <EmptyState
        icon="cloud-upload-outline"
        title={t('sync.waiting')}
        message={t('invoices.pendingNumber')}
      />
    );
  }
  return <RemoteStatus query={query} />;
}

/** The screen for a sale or credit note that is rejected, unsent, still loading or unreachable. */
export function MissingDocument({ title, recordId, query }) {
  return (
    <StackScreen title={title}>
      <ScrollBody>
        <MissingReason recordId={recordId} query={query} />
      </ScrollBody>
    </StackScreen>
  );
}
