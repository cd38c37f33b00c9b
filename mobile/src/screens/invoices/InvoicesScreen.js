import { findPresetName, getPresetRanges } from '@pheri/domain/reports/dateRanges.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { DateRangeSheet } from '../../components/DateRangeSheet.js';
import { EmptyState } from '../../components/EmptyState.js';
import { EntryRow } from '../../components/EntryRow.js';
import { RecordList } from '../../components/RecordList.js';
import { OlderRecordsFooter } from '../../components/RemoteStatus.js';
import { SearchField } from '../../components/SearchField.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useRecord } from '../../hooks/storeHooks.js';
import { useSaleHistory } from '../../hooks/useSaleHistory.js';
import { useToday } from '../../hooks/useToday.js';
import { describeRange } from '../../locales/describeRange.js';
import { joinDetails } from '../../locales/joinDetails.js';

const ALL_DATES = {};
const PRESET_NAMES = ['today', 'week'];

function DateChips({ range, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const presets = { all: ALL_DATES, ...getPresetRanges(today) };
  const presetName = range === ALL_DATES ? 'all' : findPresetName(PRESET_NAMES, range, today);
  const options = [
    { value: 'all', label: t('common.all') },
    ...PRESET_NAMES.map((value) => ({ value, label: t(`reports.presets.${value}`) })),
    { value: 'custom', label: t('reports.range.choose') },
  ];

  function handleConfirm(customRange) {
    setIsSheetOpen(false);
    onChange(customRange);
  }

  return (
    <>
      <ChoiceChips
        options={options}
        value={presetName ?? 'custom'}
        onChange={(name) => (name === 'custom' ? setIsSheetOpen(true) : onChange(presets[name]))}
      />
      {isSheetOpen && (
        <DateRangeSheet
          range={range.from ? range : presets.week}
          onConfirm={handleConfirm}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export default function InvoicesScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const today = useToday();
  const { customerId, routeId, employeeId } = params;
  const customer = useRecord('customer', customerId);
  const route = useRecord('route', routeId);
  const employee = useRecord('user', employeeId);
  const [searchText, setSearchText] = useState('');
  const [range, setRange] = useState(
    params.from ? { from: params.from, to: params.to ?? today } : ALL_DATES,
  );
  const filters = useMemo(
    () => ({ ...range, customerId, routeId, employeeId }),
    [range, customerId, routeId, employeeId],
  );
  const { sales, olderQuery } = useSaleHistory(filters, searchText);
  const isFiltered = Boolean(searchText || range.from);

  const emptyState = isFiltered ? (
    <EmptyState
      icon="magnify"
      title={t('common.noMatches')}
      actionLabel={t('invoices.searchAllDates')}
      onAction={range.from && (() => setRange(ALL_DATES))}
    />
  ) : (
    <EmptyState
      icon="receipt-text-outline"
      title={t('invoices.empty')}
      message={t('invoices.emptyHint')}
    />
  );

  return (
    <StackScreen
      title={t('invoices.title')}
      subtitle={joinDetails(
        customer?.name,
        route?.name,
        employee?.name,
        range.from && describeRange(t, range),
      )}
    >
      <RecordList
        records={sales}
        renderRow={(sale) => <EntryRow entity="sale" record={sale} showsCustomer={!customerId} />}
        header={
          <>
            <SearchField
              placeholder={customerId ? t('invoices.searchNumber') : t('invoices.search')}
              value={searchText}
              onChange={setSearchText}
            />
            <DateChips range={range} onChange={setRange} />
          </>
        }
        empty={olderQuery?.isFetching ? null : emptyState}
        footer={olderQuery && <OlderRecordsFooter query={olderQuery} />}
      />
    </StackScreen>
  );
}
