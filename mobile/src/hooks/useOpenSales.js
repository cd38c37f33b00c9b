import { getEarlierDuePaise } from '@pheri/domain/balances/previewAllocations.js';
import { sortBy } from '@pheri/domain/common/lists.js';
import { canManage } from '@pheri/domain/users/roles.js';
import { useMemo } from 'react';
import { useCurrentUser, useRecordsBy } from './storeHooks.js';
import { useCompleteRecords } from './useCompleteRecords.js';

const isOpen = (sale) => sale.balancePaise > 0;

/**
 * Returns a customer's unpaid `openSales`, oldest first. Staff hold all of them; for managers the
 * older ones come from the server, and `isComplete` says whether they have arrived.
 */
export function useOpenSales(customer) {
  const user = useCurrentUser();
  const cachedRecords = useRecordsBy('sale', 'customerId', customer.id);
  const isCached = !canManage(user) || getEarlierDuePaise(customer, cachedRecords) <= 0;
  const filters = { customerId: customer.id, isUnpaid: true };
  const { records, query } = useCompleteRecords('sale', filters, { cachedRecords, isCached });

  const sales = records ?? cachedRecords;
  const openSales = useMemo(() => sortBy(sales.filter(isOpen), (sale) => sale.createdAt), [sales]);
  return { openSales, isComplete: Boolean(records), query };
}
