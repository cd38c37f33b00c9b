import { formatShortMoney } from '@pheri/domain/common/money.js';
import { AGE_BUCKETS } from '@pheri/domain/reports/buildOutstandingReport.js';
import { buildDateSeries } from '@pheri/domain/reports/chartSeries.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Column, Row } from '../../components/Flex.js';
import { Panel } from '../../components/Panel.js';
import { CategoryChart } from './CategoryChart.js';
import { DateChart } from './DateChart.js';
import { MODE_FIELDS } from './describeSums.js';
import { REPORT_VIEWS } from './reportViews.js';

const TOP_ROW_COUNT = 5;
const DATED_TYPES = ['daily-sales', 'collections'];

// The parts of a report's total, which are charted where it has no series of dates.
const PART_FIELDS_BY_TYPE = {
  'daily-sales': ['marketOnlyPaise', 'marketOrderPaise'],
  collections: MODE_FIELDS,
  payments: MODE_FIELDS,
  outstanding: AGE_BUCKETS.map((bucket) => bucket.field),
};

function SummaryChart({ type, filter, report: { rows, totals } }) {
  const { t } = useTranslation();
  const { amountField } = REPORT_VIEWS[type];

  if (DATED_TYPES.includes(type) && filter.from !== filter.to) {
    return <DateChart {...buildDateSeries(rows, amountField, filter)} />;
  }
  if (PART_FIELDS_BY_TYPE[type]) {
    const bars = PART_FIELDS_BY_TYPE[type].map((field) => ({
      label: t(`reports.fields.${field}`),
      amountPaise: totals[field],
    }));
    return <CategoryChart bars={bars} totalPaise={totals[amountField]} />;
  }

  const bars = rows.slice(0, TOP_ROW_COUNT).map((row) => ({
    label: row.name,
    amountPaise: row[amountField],
  }));
  return (
    <Column gap={0}>
      {rows.length > bars.length && (
        <AppText variant="label" tone="muted">
          {t('reports.chart.top', { shownCount: bars.length, rowCount: rows.length })}
        </AppText>
      )}
      <CategoryChart bars={bars} />
    </Column>
  );
}

/** The card with a report's headline figure and its chart. */
export function ReportSummary({ type, filter, report }) {
  const { t } = useTranslation();
  const view = REPORT_VIEWS[type];
  const label = t(view.headlineKey);
  const amount = formatShortMoney(report.totals[view.amountField]);

  return (
    <Panel>
      <Row align="flex-end">
        <Column accessible aria-label={`${label}: ${amount}`} gap={2}>
          <AppText variant="label" tone="muted">
            {label}
          </AppText>
          <AppText variant="figure">{amount}</AppText>
        </Column>
        <AppText variant="caption" tone="muted" align="right" style={styles.highlights}>
          {view.listHighlights(t, report).join('\n')}
        </AppText>
      </Row>
      <SummaryChart type={type} filter={filter} report={report} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  highlights: { flex: 1, lineHeight: 19 },
});
