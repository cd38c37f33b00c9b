import { countVisitedStops, findNextStop, listStops } from '@pheri/domain/dayBooks/listStops.js';
import { getDayBookRouteIds } from '@pheri/domain/routes/assignedRoutes.js';
import { useMemo } from 'react';
import { useRecordsBy, useTable } from './storeHooks.js';

/** Returns a day book's `stops` (see `listStops`), their `visitedCount` and the `nextStop`. */
export function useStops(dayBook, entries) {
  const routeTable = useTable('route');
  const customerTable = useTable('customer');
  const orders = useRecordsBy('sale', 'status', 'confirmed');

  return useMemo(() => {
    const routeIds = getDayBookRouteIds(dayBook);
    const routes = routeIds.map((id) => routeTable.getRecord(id)).filter(Boolean);
    const customers = new Set([
      ...routeIds.flatMap((id) => customerTable.listRecordsBy('routeId', id)),
      ...[...entries.sales, ...entries.collections, ...entries.visits]
        .map((entry) => customerTable.getRecord(entry.customerId))
        .filter(Boolean),
    ]);
    const stops = listStops({ dayBook, routes, customers: [...customers], entries, orders });
    const nextStop = dayBook.status === 'closed' ? undefined : findNextStop(stops);
    return { stops, visitedCount: countVisitedStops(stops), nextStop };
  }, [dayBook, entries, routeTable, customerTable, orders]);
}
