import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { RemoteStatus } from '../../components/RemoteStatus.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useRecordOrFetch } from '../../hooks/remoteHooks.js';
import { useRecord } from '../../hooks/storeHooks.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { DeliveryForm } from './DeliveryForm.js';
import { DeliverySummary } from './DeliverySummary.js';
import { useDeliveryReviewEntry } from './useDeliveryReviewEntry.js';

export default function DeliverOrderScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  // An old order leaves the cache once it is delivered.
  const { record: order, query } = useRecordOrFetch('sale', params.saleId);
  const customer = useRecord('customer', order?.customerId);
  const reviewEntry = useDeliveryReviewEntry(params.saleId);

  function renderBody() {
    if (!order) return <RemoteStatus query={query} />;
    if (!customer) {
      return <EmptyState icon="truck-remove-outline" title={t('deliveries.unavailable')} />;
    }
    if (order.status === 'cancelled') {
      return <EmptyState icon="cancel" title={t('deliveries.cancelled')} />;
    }
    if (order.status === 'delivered') return <DeliverySummary sale={order} customer={customer} />;
    if (!reviewEntry) return <DeliveryForm order={order} />;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('review.title')}
        message={t('deliveries.inReviewHint')}
        actionLabel={t('deliveries.openReview')}
        onAction={() => navigation.navigate('NeedsReview', { reviewItemId: reviewEntry.id })}
      />
    );
  }

  return (
    <StackScreen
      title={t('deliveries.deliver')}
      subtitle={joinDetails(order?.customerName, order?.invoiceNo)}
    >
      {renderBody()}
    </StackScreen>
  );
}
