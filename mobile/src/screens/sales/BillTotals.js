import { sumBy } from '@pheri/domain/common/lists.js';
import { formatMoney } from '@pheri/domain/common/money.js';
import { getTradeDiscountPaise } from '@pheri/domain/sales/saleAmounts.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Panel } from '../../components/Panel.js';
import { SummaryLine } from '../../components/SummaryLine.js';
import { SPACING } from '../../constants/theme.js';
import { joinDetails } from '../../locales/joinDetails.js';

function OptionalLine({ label, amountPaise }) {
  return amountPaise !== 0 && <SummaryLine label={label} value={formatMoney(amountPaise)} />;
}

export function BillTotals({ bill, prepaidPaise, note }) {
  const { t } = useTranslation();
  const tradeDiscountPaise = sumBy(bill.lines, getTradeDiscountPaise);
  const freeQty = sumBy(bill.lines, (line) => line.freeQty);
  const savings = joinDetails(
    tradeDiscountPaise > 0 && t('sales.payment.afterTradeDiscount', { tradeDiscountPaise }),
    freeQty > 0 && t('sales.payment.freeGoods', { count: freeQty }),
  );

  return (
    <Panel isTinted gap={SPACING.tiny}>
      <SummaryLine label={t('sales.payment.items')} value={formatMoney(bill.subtotalPaise)} />
      {Boolean(savings) && (
        <AppText variant="caption" tone="success">
          {savings}
        </AppText>
      )}
      <OptionalLine label={t('sales.payment.tax')} amountPaise={bill.taxPaise} />
      <OptionalLine label={t('invoices.cashDiscount')} amountPaise={-bill.discountPaise} />
      <OptionalLine label={t('invoices.roundOff')} amountPaise={bill.roundOffPaise} />
      <SummaryLine isTotal label={t('common.total')} value={formatMoney(bill.totalPaise)} />
      <OptionalLine label={t('sales.payment.prepaid')} amountPaise={prepaidPaise} />
      {Boolean(note) && (
        <AppText variant="caption" tone="muted" numberOfLines={2}>
          {note}
        </AppText>
      )}
    </Panel>
  );
}
