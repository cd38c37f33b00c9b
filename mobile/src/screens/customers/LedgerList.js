import { formatShortMoney } from '@pheri/domain/common/money.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { EmptyState } from '../../components/EmptyState.js';
import { EntryRow } from '../../components/EntryRow.js';
import { Panel } from '../../components/Panel.js';
import { RecordList } from '../../components/RecordList.js';
import { OlderRecordsFooter } from '../../components/RemoteStatus.js';
import { SummaryLine } from '../../components/SummaryLine.js';
import { useOpenSales } from '../../hooks/useOpenSales.js';
import { BalanceCard } from './BalanceCard.js';
import { LedgerEventRow } from './LedgerEventRow.js';
import { useLedger } from './useLedger.js';

const getEventKey = (event) => `${event.kind}/${event.record.id}`;

function renderEvent(event) {
  return event.kind === 'unpaid' ? (
    <EntryRow entity="sale" record={event.record} />
  ) : (
    <LedgerEventRow event={event} />
  );
}

function selectEvents(events, openSales, filter) {
  if (filter === 'unpaid') return openSales.map((record) => ({ kind: 'unpaid', record }));
  return events.filter((event) => filter === 'all' || event.entity === filter).reverse();
}

export function LedgerList({ customer }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const { events, openingPaise, startDate, query: ledgerQuery } = useLedger(customer);
  const { openSales, isComplete, query: openSalesQuery } = useOpenSales(customer);
  const shownEvents = useMemo(
    () => selectEvents(events, openSales, filter),
    [events, openSales, filter],
  );
  const query = filter === 'unpaid' ? openSalesQuery : ledgerQuery;

  const filterOptions = [
    { value: 'all', label: t('common.all') },
    {
      value: 'unpaid',
      label: isComplete
        ? t('customers.ledger.unpaid', { count: openSales.length })
        : t('entries.saleStatuses.unpaid'),
    },
    { value: 'collection', label: t('customers.ledger.collections') },
    { value: 'creditNote', label: t('customers.ledger.returns') },
  ];
  const openingLabel = startDate
    ? t('customers.ledger.balanceBefore', { date: startDate })
    : t('customers.openingBalance');

  return (
    <RecordList
      records={shownEvents}
      getKey={getEventKey}
      renderRow={renderEvent}
      header={
        <>
          <BalanceCard customer={customer} openSales={openSales} isComplete={isComplete} />
          <ChoiceChips options={filterOptions} value={filter} onChange={setFilter} />
        </>
      }
      footer={
        <>
          {filter === 'all' && openingPaise !== 0 && (
            <Panel isTinted>
              <SummaryLine label={openingLabel} value={formatShortMoney(openingPaise)} />
            </Panel>
          )}
          <OlderRecordsFooter query={query} />
        </>
      }
      empty={
        query.isFetching || query.error ? null : (
          <EmptyState icon="receipt-text-outline" title={t('customers.ledger.empty')} />
        )
      }
    />
  );
}
