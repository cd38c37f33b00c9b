import { formatShortMoney } from '@pheri/domain/common/money.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MetricTile } from '../../components/MetricTile.js';
import { useToday } from '../../hooks/useToday.js';
import { joinDetails } from '../../locales/joinDetails.js';

function getSalesCaption(t, { saleCount, changePercent, date }) {
  if (changePercent === null) return { caption: t('common.bills', { count: saleCount }) };
  if (changePercent === 0) return { caption: t('home.tiles.unchanged', { date }) };
  const params = { date, percent: Math.abs(changePercent) };
  return changePercent > 0
    ? { caption: t('home.tiles.increase', params), captionTone: 'success' }
    : { caption: t('home.tiles.decrease', params), captionTone: 'warning' };
}

function describeCollections(t, { receivedPaise, cashPaise, upiPaise }) {
  const cash = t('dayBooks.totals.cash', { amountPaise: cashPaise });
  const amountPaise = receivedPaise - cashPaise;
  if (amountPaise === 0) return cash;
  if (amountPaise === upiPaise) return joinDetails(cash, t('dayBooks.totals.upi', { amountPaise }));
  return joinDetails(cash, t('dayBooks.totals.other', { amountPaise }));
}

/** The Sales and Collections tiles. `changePercent` compares the sales with a week ago. */
export function TodayTiles({ summary, employeeId, changePercent = null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { saleCount, salesPaise, receivedPaise } = summary;
  const filter = { from: today, to: today, employeeId };

  return (
    <>
      <MetricTile
        label={t('dayBooks.totals.sales')}
        value={formatShortMoney(salesPaise)}
        {...getSalesCaption(t, { saleCount, changePercent, date: today })}
        onPress={() => navigation.navigate('Invoices', filter)}
      />
      <MetricTile
        edge="success"
        label={t('dayBooks.totals.collections')}
        value={formatShortMoney(receivedPaise)}
        caption={describeCollections(t, summary)}
        onPress={() => navigation.navigate('MoneyReceived', filter)}
      />
    </>
  );
}
