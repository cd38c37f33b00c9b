import { sortBy } from '@pheri/domain/common/lists.js';
import { formatShortMoney } from '@pheri/domain/common/money.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { EntryRow } from '../../components/EntryRow.js';
import { ListRow } from '../../components/ListRow.js';
import { PendingBadge } from '../../components/PendingBadge.js';
import { RecordList } from '../../components/RecordList.js';
import { StatusBadge } from '../../components/StatusBadge.js';
import { describeError } from '../../locales/describeError.js';
import { joinDetails } from '../../locales/joinDetails.js';

/** Returns `{ kind, record }` rows: the entries in review, then the others, newest first. */
export function listEntryRows(
  { sales, collections, creditNotes, visits, deliveries },
  reviewEntries,
) {
  const buildRows = (kind, records, timeField = 'createdAt') =>
    records.map((record) => ({ kind, record, time: record[timeField] }));
  const rows = [
    ...buildRows('sale', sales),
    ...buildRows('delivery', deliveries, 'deliveredAt'),
    ...buildRows('collection', collections),
    ...buildRows('creditNote', creditNotes),
    ...buildRows('visit', visits),
  ];
  return [...buildRows('review', reviewEntries), ...sortBy(rows, (row) => row.time).reverse()];
}

function DeliveryRow({ sale }) {
  const { t } = useTranslation();
  return (
    <EntryRow
      showsCustomer
      entity="sale"
      record={sale}
      icon="truck-check-outline"
      iconTone="info"
      subtitle={joinDetails(sale.invoiceNo, t('format.time', { value: sale.deliveredAt }))}
      trailing={
        <PendingBadge recordId={sale.id}>
          <StatusBadge tone="info" label={t('dayBooks.delivered')} />
        </PendingBadge>
      }
    />
  );
}

function ReviewEntryRow({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="alert-circle-outline"
      iconTone="warning"
      title={entry.customerName ?? t('dayBooks.entry')}
      subtitle={describeError(t, entry)}
      value={entry.amountPaise > 0 && formatShortMoney(entry.amountPaise)}
      trailing={<StatusBadge tone="warning" label={t('review.title')} />}
      onPress={() => navigation.navigate('NeedsReview', { reviewItemId: entry.id })}
    />
  );
}

function renderRow({ kind, record }) {
  if (kind === 'review') return <ReviewEntryRow entry={record} />;
  if (kind === 'delivery') return <DeliveryRow sale={record} />;
  return <EntryRow showsCustomer showsTime entity={kind} record={record} />;
}

const getRowKey = ({ kind, record }) => kind + record.id;

export function EntryList({ rows, header, footer }) {
  const { t } = useTranslation();
  return (
    <RecordList
      records={rows}
      getKey={getRowKey}
      renderRow={renderRow}
      header={header}
      footer={footer}
      empty={
        <EmptyState
          icon="receipt-text-outline"
          title={t('dayBooks.noEntries')}
          message={t('dayBooks.noEntriesHint')}
        />
      }
    />
  );
}
