import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { RemoteStatus } from '../../components/RemoteStatus.js';
import { useStoreState } from '../../hooks/storeHooks.js';

function NeedsConnection({ type, query }) {
  const { t } = useTranslation();
  const date = useStoreState((state) => state.historyStartDate);
  const hasCachedRange = Boolean(date) && type !== 'outstanding' && type !== 'payments';
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t('reports.offline.title')}
      message={hasCachedRange ? t('reports.offline.range', { date }) : t('reports.offline.older')}
      actionLabel={t('common.tryAgain')}
      onAction={() => query.refetch()}
    />
  );
}

/** Says why a report shows no rows. */
export function ReportEmptyState({ type, filter, report, query }) {
  const { t } = useTranslation();
  if (!report) {
    const isOffline = query.error?.code === 'NETWORK';
    return isOffline ? (
      <NeedsConnection type={type} query={query} />
    ) : (
      <RemoteStatus query={query} />
    );
  }
  if (report.rows.length > 0) return <EmptyState icon="magnify" title={t('common.noMatches')} />;
  if (type === 'outstanding') {
    return <EmptyState icon="check-circle-outline" title={t('reports.nothingDue')} />;
  }

  const isFiltered = filter.routeId || filter.employeeId;
  return (
    <EmptyState
      icon="chart-bar"
      title={t('reports.empty')}
      message={isFiltered ? t('reports.emptyFilteredHint') : t('reports.emptyHint')}
    />
  );
}
