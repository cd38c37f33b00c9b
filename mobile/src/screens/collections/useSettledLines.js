import { formatMoney } from '@pheri/domain/common/money.js';
import { useQueries } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../context/ClientContext.js';
import { useTable } from '../../hooks/storeHooks.js';

/** Returns a `{ label, value }` for each debt that `collection` paid, and for any advance. */
export function useSettledLines({ allocations, unallocatedPaise }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const sales = useTable('sale');
  const saleQueries = useQueries({
    queries: allocations.map(({ saleId }, index) => ({
      queryKey: ['allocatedSale', saleId, index],
      queryFn: () => api.getJson(`/records/sale/${saleId}`),
      enabled: saleId !== null && !sales.getRecord(saleId),
    })),
  });

  const lines = allocations.map(({ saleId, amountPaise }, index) => {
    const sale = sales.getRecord(saleId) ?? saleQueries[index].data?.record;
    return {
      label: sale?.invoiceNo ?? t('collections.earlierDues'),
      value: formatMoney(amountPaise),
    };
  });
  if (unallocatedPaise > 0) {
    lines.push({ label: t('customers.advance'), value: formatMoney(unallocatedPaise) });
  }
  return lines;
}
