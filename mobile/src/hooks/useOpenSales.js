import { getEarlierDuePaise } from '@pheri/domain/balances/previewAllocations.js';
import { sortBy } from '@pheri/domain/common/lists.js';
import { canManage } from '@pheri/domain/users/roles.js';
import { useEffect, useMemo } from 'react';
import { mergeRecords } from '../services/mergeRecords.js';
import { useRecordHistory } from './remoteHooks.js';
import { useCurrentUser, useRecordsBy } from './storeHooks.js';

const isOpen = (sale) => sale.balancePaise > 0;

/**
 * Returns a customer's unpaid `openSales`, oldest first. Staff hold all of them; for managers the
 * older ones come from the server, and `isComplete` says whether they have arrived.
 */
export function useOpenSales(customer) {
  const user = useCurrentUser();
  const cachedSales = useRecordsBy('sale', 'customerId', customer.id);
  const needsServer = canManage(user) && getEarlierDuePaise(customer, cachedSales) > 0;
  const filters = { customerId: customer.id, isUnpaid: true };
  const { records, query } = useRecordHistory('sale', filters, { enabled: needsServer });
  const { hasNextPage, fetchNextPage, isSuccess } = query;

  useEffect(() => {
    if (hasNextPage) fetchNextPage();
  }, [hasNextPage, fetchNextPage, records]);

  const openSales = useMemo(
    () =>
      sortBy(
        mergeRecords(cachedSales, needsServer ? records : []).filter(isOpen),
        (sale) => sale.createdAt,
      ),
    [cachedSales, needsServer, records],
  );
  return { openSales, isComplete: !needsServer || (isSuccess && !hasNextPage), query };
}
