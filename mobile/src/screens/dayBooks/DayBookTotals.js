import { sumBy } from '@pheri/domain/common/lists.js';
import { formatShortMoney } from '@pheri/domain/common/money.js';
import { sumDiscountsPaise, sumWriteOffsPaise } from '@pheri/domain/dayBooks/closingAmounts.js';
import { summarizeDayBook } from '@pheri/domain/dayBooks/summarizeEntries.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { MetricTile, MetricTiles } from '../../components/MetricTile.js';
import { Panel } from '../../components/Panel.js';
import { OlderRecordsFooter } from '../../components/RemoteStatus.js';
import { SummaryLine } from '../../components/SummaryLine.js';
import { SPACING } from '../../constants/theme.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { describeProgress } from './stopTexts.js';

/** A day book's sales, money by mode, discounts, write-offs and the cash to hand over. */
export function DayBookTotals({ details }) {
  const { t } = useTranslation();
  const { dayBook, entries, isComplete, query, expectedCashPaise } = details;
  const cashLine = (
    <SummaryLine
      isTotal
      label={t('dayBooks.cash.expected')}
      value={formatShortMoney(expectedCashPaise)}
    />
  );
  if (!isComplete) {
    return (
      <>
        <OlderRecordsFooter query={query} />
        <Panel isTinted>{cashLine}</Panel>
      </>
    );
  }

  const summary = summarizeDayBook(dayBook.id, entries);
  const reviewCashPaise = expectedCashPaise - summary.cashPaise;
  const nonCashLines = [
    [t('entries.collectionModes.upi'), summary.upiPaise],
    [t('dayBooks.totals.cheques', { chequeCount: summary.chequeCount }), summary.chequePaise],
    [t('entries.collectionModes.bank'), summary.bankPaise],
  ].filter(([, amountPaise]) => amountPaise !== 0);
  const reductionLines = [
    [t('dayBooks.totals.discounts'), sumDiscountsPaise(entries.sales)],
    [t('dayBooks.totals.returns'), sumBy(entries.creditNotes, (note) => note.totalPaise)],
    [t('dayBooks.totals.writeOffs'), sumWriteOffsPaise(entries)],
  ].filter(([, amountPaise]) => amountPaise !== 0);
  const renderLine = ([label, amountPaise]) => (
    <SummaryLine key={label} label={label} value={formatShortMoney(amountPaise)} />
  );

  return (
    <>
      <MetricTiles>
        <MetricTile
          label={t('dayBooks.totals.sales')}
          value={formatShortMoney(summary.salesPaise)}
          caption={joinDetails(
            t('common.bills', { count: summary.saleCount }),
            describeProgress(t, details),
          )}
        />
        <MetricTile
          edge="success"
          label={t('dayBooks.totals.collections')}
          value={formatShortMoney(summary.receivedPaise)}
          caption={t('reports.receipts', { count: summary.receiptCount })}
        />
      </MetricTiles>
      {reductionLines.length > 0 && (
        <Panel gap={SPACING.tiny}>{reductionLines.map(renderLine)}</Panel>
      )}
      <Panel isTinted gap={SPACING.tiny}>
        {nonCashLines.map(renderLine)}
        {cashLine}
        {reviewCashPaise > 0 && (
          <AppText variant="caption" tone="warning">
            {t('dayBooks.cash.inReview', { amountPaise: reviewCashPaise })}
          </AppText>
        )}
      </Panel>
    </>
  );
}
