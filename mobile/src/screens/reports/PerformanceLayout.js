import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PerformanceTiles } from '../../components/PerformanceTiles.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useFilterNames } from '../../hooks/useFilterNames.js';
import { describeRange } from '../../locales/describeRange.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { RangeChips, usePeriodRange } from './RangeChips.js';
import { ReportBody } from './ReportBody.js';

/**
 * The screen of the performance report `type`. With `isSingle` it shows the totals and daily sales
 * of the route or employee in `params`, and otherwise a row for each.
 */
export function PerformanceLayout({ type, isSingle, params: { from, to, routeId, employeeId } }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState({ from, to });
  const filter = { ...usePeriodRange(period), routeId, employeeId };
  const filterNames = useFilterNames(filter);

  return (
    <StackScreen
      title={t(`reports.titles.${type}`)}
      subtitle={joinDetails(filterNames, describeRange(t, filter))}
    >
      <ReportBody type={isSingle ? 'daily-sales' : type} filter={filter}>
        <RangeChips period={period} onChange={setPeriod} />
        {isSingle && <PerformanceTiles type={type} filter={filter} />}
      </ReportBody>
    </StackScreen>
  );
}
