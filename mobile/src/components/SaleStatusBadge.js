import { useTranslation } from 'react-i18next';
import { StatusBadge } from './StatusBadge.js';

const STATUS_TONES = {
  cancelled: 'muted',
  toDeliver: 'info',
  returned: 'muted',
  paid: 'success',
  partPaid: 'warning',
  unpaid: 'error',
};

function getDisplayStatus({ status, totalPaise, balancePaise, creditedPaise }) {
  if (status === 'cancelled') return 'cancelled';
  if (status === 'confirmed') return 'toDeliver';
  if (creditedPaise > 0 && creditedPaise === totalPaise) return 'returned';
  if (balancePaise === 0) return 'paid';
  return balancePaise < totalPaise - creditedPaise ? 'partPaid' : 'unpaid';
}

export function SaleStatusBadge({ sale }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(sale);
  return <StatusBadge label={t(`entries.saleStatuses.${status}`)} tone={STATUS_TONES[status]} />;
}
