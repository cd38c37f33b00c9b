import { formatInteger, formatShortMoney } from '@pheri/domain/common/money.js';
import { formatWholePercent } from '@pheri/domain/reports/performanceReports.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useReport } from '../hooks/useReport.js';
import { MetricTile, MetricTiles } from './MetricTile.js';

/** The totals of the performance report `type`, for the route or employee in `filter`. */
export function PerformanceTiles({ type, filter: chosenFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { report, filter } = useReport(type, chosenFilter);
  if (!report || report.rows.length === 0) return null;

  const { totals } = report;
  return (
    <MetricTiles>
      <MetricTile
        label={t('reports.fields.totalPaise')}
        value={formatShortMoney(totals.totalPaise)}
        caption={t('common.bills', { count: totals.saleCount })}
        onPress={() => navigation.push('Invoices', filter)}
      />
      <MetricTile
        edge="success"
        label={t('reports.fields.receivedPaise')}
        value={formatShortMoney(totals.receivedPaise)}
        onPress={() => navigation.push('MoneyReceived', filter)}
      />
      <MetricTile
        edge="info"
        label={t('reports.fields.visitCount')}
        value={formatInteger(totals.visitCount)}
        caption={
          'presentDayCount' in totals && t('reports.daysPresent', { count: totals.presentDayCount })
        }
      />
      <MetricTile
        edge="warning"
        label={t('reports.fields.soldVisitBp')}
        value={formatWholePercent(totals.soldVisitBp)}
        caption={t('reports.soldVisits', totals)}
      />
    </MetricTiles>
  );
}
