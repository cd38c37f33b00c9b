import { canManage } from '@pheri/domain/users/roles.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Notice } from '../../components/Notice.js';
import { Panel } from '../../components/Panel.js';
import { RecordList } from '../../components/RecordList.js';
import { SearchField } from '../../components/SearchField.js';
import { useIsOnline } from '../../context/RuntimeContext.js';
import { useCurrentUser, useSyncStatus, useTable } from '../../hooks/storeHooks.js';
import { useReport } from '../../hooks/useReport.js';
import { useSearch } from '../../hooks/useSearch.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { ExportButtons } from './ExportButtons.js';
import { FigureRow } from './FigureRow.js';
import { ReportEmptyState } from './ReportEmptyState.js';
import { ReportSummary } from './ReportSummary.js';
import { REPORT_VIEWS } from './reportViews.js';

const NO_ROWS = [];
const MIN_SEARCHABLE_ROW_COUNT = 10;

const getSearchText = (row) => joinDetails(row.name, row.sku, row.customerName, row.reference);

function ReportRow({ view, row, filter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routes = useTable('route');
  const { destination, ...rowProps } = view.describeRow(t, row, { filter, routes });
  return <FigureRow {...rowProps} onPress={() => navigation.push(...destination)} />;
}

function ReportTotals({ type, totals }) {
  const { t } = useTranslation();
  const view = REPORT_VIEWS[type];
  return (
    <>
      <Panel isFlush isTinted>
        <FigureRow
          title={t('common.total')}
          details={view.describeTotals(t, totals)}
          amountPaise={totals[view.amountField]}
        />
      </Panel>
      <AppText variant="caption" tone="muted">
        {t(`reports.notes.${type}`)}
      </AppText>
    </>
  );
}

/** A manager's cache holds the team's entries only up to the last sync. */
function StaleCacheNotice() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const hasSyncFailed = useSyncStatus((status) => status.lastError !== null);
  if (!canManage(user) || (isOnline && !hasSyncFailed)) return null;
  return <Notice icon="cloud-off-outline" message={t('reports.offline.team')} />;
}

/** A whole report as the scrolling body of a screen, below `children`. */
export function ReportBody({ type, filter: chosenFilter, children }) {
  const { t } = useTranslation();
  const { report, query, filter } = useReport(type, chosenFilter);
  const view = REPORT_VIEWS[type];
  const rows = report?.rows ?? NO_ROWS;

  const [searchTextByType, setSearchTextByType] = useState({});
  const isSearchable = rows.length >= MIN_SEARCHABLE_ROW_COUNT && getSearchText(rows[0]) !== '';
  const searchText = (isSearchable && searchTextByType[type]) || '';
  const matchingRows = useSearch(rows, getSearchText, searchText);

  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [type, filter]);

  const header = (
    <>
      {children}
      {report && !query && <StaleCacheNotice />}
      {rows.length > 0 && (
        <>
          <ReportSummary type={type} filter={filter} report={report} />
          <ExportButtons type={type} filter={filter} report={report} />
        </>
      )}
      {isSearchable && (
        <SearchField
          placeholder={t('common.search')}
          value={searchText}
          onChange={(text) => setSearchTextByType({ [type]: text })}
        />
      )}
    </>
  );

  return (
    <RecordList
      ref={listRef}
      records={matchingRows}
      getKey={view.getKey}
      renderRow={(row) => <ReportRow view={view} row={row} filter={filter} />}
      header={header}
      footer={rows.length > 0 && !searchText && <ReportTotals type={type} totals={report.totals} />}
      empty={<ReportEmptyState type={type} filter={chosenFilter} report={report} query={query} />}
      onRefresh={query?.refetch}
    />
  );
}
