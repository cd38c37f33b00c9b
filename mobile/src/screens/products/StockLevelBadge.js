import { isLowOnStock } from '@pheri/domain/stock/stockLevels.js';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/StatusBadge.js';

export function StockLevelBadge({ product }) {
  const { t } = useTranslation();
  if (!product.active) return <StatusBadge label={t('common.inactive')} />;
  if (product.stockQty <= 0) return <StatusBadge label={t('stock.out')} tone="error" />;
  return isLowOnStock(product) ? <StatusBadge label={t('stock.low')} tone="warning" /> : null;
}
