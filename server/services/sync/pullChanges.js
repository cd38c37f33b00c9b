import { toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { listAssignedRouteIds } from '@pheri/domain/routes/assignedRoutes.js';
import { createRecordLoader } from '../../repositories/createRecordLoader.js';
import { readBusinessState } from '../../repositories/readRecords.js';
import { createFingerprint, decodeCursor, encodeCursor, startRound } from './cursor.js';
import { isCaughtUp, readPullPage } from './readPullPage.js';
import { getHistoryStartDate } from './resetScope.js';

/** Returns the viewer, and a `scope` fingerprint that changes whenever their phone needs a reset. */
async function loadScope(connection, { id, businessId }, today) {
  const loader = createRecordLoader({ connection, businessId, today });
  const user = await loader.getRecord('user', id);
  const routeIds = (await listAssignedRouteIds(loader, id, today)).sort();
  await loader.preloadRecords('route', routeIds);
  const moveCounts = routeIds.map(
    (routeId) => loader.getLoadedRecord('route', routeId)?.customerMoveCount,
  );
  return {
    viewer: { user, routeIds },
    scope: createFingerprint([user.role, routeIds, moveCounts]),
  };
}

async function readSnapshot(connection, { user, cursor, today, limits }) {
  const { latestVersion, syncEpoch } = await readBusinessState(connection, user.businessId);
  const origin = createFingerprint([syncEpoch, user.id]);
  const isCursorUsable = cursor?.origin === origin && cursor.untilVersion <= latestVersion;
  const isSameDay = cursor?.date === today;

  if (isCursorUsable && isSameDay && isCaughtUp(cursor, latestVersion)) {
    const unchanged = { changes: {}, removals: {}, hasMore: false, reset: false };
    return { ...unchanged, cursor: encodeCursor(cursor), version: latestVersion };
  }

  const { viewer, scope } = await loadScope(connection, user, today);
  const reset = !isCursorUsable || cursor.scope !== scope;
  // Sent with a reset and once a day, when the phone prunes its cache.
  const retention =
    reset || !isSameDay
      ? {
          historyStartDate: await getHistoryStartDate(connection, viewer.user, today),
          assignedRouteIds: viewer.routeIds,
        }
      : {};
  const startPosition = reset
    ? startRound(0, latestVersion, { today, historyStartDate: retention.historyStartDate })
    : cursor;

  const { position, ...contents } = await readPullPage(connection, viewer, {
    startPosition,
    latestVersion,
    limits,
  });
  return {
    ...contents,
    ...retention,
    cursor: encodeCursor({ ...position, origin, scope, date: today }),
    version: position.untilVersion,
    hasMore: !isCaughtUp(position, latestVersion),
    reset,
  };
}

/** Returns the next page of changes for `user` after the cursor `since`, read in one snapshot. */
export async function pullChanges({ database, limits, getNow }, user, since) {
  const cursor = since ? decodeCursor(since) : undefined;
  const serverTime = getNow();
  const page = await database.transaction((transaction) =>
    readSnapshot(transaction, { user, cursor, today: toIndiaDate(serverTime), limits }),
  );
  return { ...page, serverTime };
}
