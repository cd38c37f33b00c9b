import { formatMoney } from '@pheri/domain/common/money.js';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/Panel.js';
import { SummaryLine } from '../../components/SummaryLine.js';
import { SPACING } from '../../constants/theme.js';

/** What is due on `order` after `creditPaise` for refused goods. */
export function DeliveryTotals({ order, creditPaise }) {
  const { t } = useTranslation();
  const paidPaise = order.totalPaise - order.balancePaise;
  const duePaise = order.balancePaise - creditPaise;

  return (
    <Panel isTinted gap={SPACING.tiny}>
      <SummaryLine label={t('deliveries.billTotal')} value={formatMoney(order.totalPaise)} />
      {creditPaise > 0 && (
        <SummaryLine label={t('deliveries.refusedCredit')} value={formatMoney(-creditPaise)} />
      )}
      {paidPaise > 0 && (
        <SummaryLine label={t('deliveries.alreadyPaid')} value={formatMoney(-paidPaise)} />
      )}
      <SummaryLine
        isTotal
        label={duePaise < 0 ? t('deliveries.overpaid') : t('deliveries.due')}
        value={formatMoney(Math.abs(duePaise))}
      />
    </Panel>
  );
}
