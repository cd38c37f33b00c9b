import {
  buildCachedReport,
  collectReportRecords,
} from '@pheri/domain/reports/buildCachedReport.js';
import { canManage } from '@pheri/domain/users/roles.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useClient } from '../context/ClientContext.js';
import { requireSync } from '../services/requireSync.js';
import { useRemoteQuery } from './remoteHooks.js';
import { useCurrentUser } from './storeHooks.js';
import { useToday } from './useToday.js';

/** Follows the store only while `isActive`, so that a hidden report costs nothing during a sale. */
function useStoreSnapshot(isActive) {
  const { store } = useClient();
  const [snapshot, setSnapshot] = useState(store.getState);

  useEffect(() => {
    if (!isActive) return undefined;
    setSnapshot(store.getState());
    return store.subscribe((state) => setSnapshot(state));
  }, [store, isActive]);
  return snapshot;
}

/**
 * Returns `{ report, query, filter }`, where `filter` is limited to what the user may see. If the
 * cache covers it, the report is built here and `query` is null. Otherwise the report is the
 * server's, and undefined until that includes every entry made on this phone.
 */
export function useReport(type, { from, to, routeId, employeeId }) {
  const { api, store, syncEngine } = useClient();
  const user = useCurrentUser();
  const today = useToday();
  const isFocused = useIsFocused();
  const { tables, historyStartDate, outbox } = useStoreSnapshot(isFocused);
  const visibleEmployeeId = canManage(user) ? employeeId : user.id;
  const filter = useMemo(
    () => ({ from, to, routeId, employeeId: visibleEmployeeId }),
    [from, to, routeId, visibleEmployeeId],
  );

  const cachedReport = useMemo(() => {
    const records = collectReportRecords((entity) => tables[entity].listRecords());
    return buildCachedReport(type, filter, { records, user, today, historyStartDate });
  }, [type, filter, tables, user, today, historyStartDate]);

  const url = `/reports/${type}`;
  async function fetchAfterSync() {
    if (store.getState().outbox.length > 0) await requireSync(syncEngine);
    return api.getJson(url, filter);
  }
  const query = useRemoteQuery({
    queryKey: [url, filter],
    queryFn: fetchAfterSync,
    enabled: isFocused && !cachedReport,
  });

  if (cachedReport) return { report: cachedReport, query: null, filter };
  const isComplete = !query.error && outbox.length === 0;
  return { report: isComplete ? query.data : undefined, query, filter };
}
