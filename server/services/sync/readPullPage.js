import { PULLED_ENTITIES } from '@pheri/domain/sync/retention.js';
import { canManage } from '@pheri/domain/users/roles.js';
import { queryTable, readRecords } from '../../repositories/readRecords.js';
import { listVisibleConditions } from '../visibility.js';
import { startRound } from './cursor.js';
import { listResetConditions } from './resetScope.js';

const REMOVAL_STEP = 'removal';
const STEPS = [REMOVAL_STEP, ...PULLED_ENTITIES];

// A little under the usual sizes, so that a step reads about as many rows as fit on the page.
const ESTIMATED_BYTES = { sale: 3500, creditNote: 1200 };
const DEFAULT_ESTIMATED_BYTES = 400;

function limitToPosition(query, { afterVersion, untilVersion }) {
  return query.where('version', '>', afterVersion).where('version', '<=', untilVersion);
}

function readRemovals(connection, { user }, position, rowLimit) {
  if (position.resetWindow) return [];
  return limitToPosition(connection('removals'), position)
    .select('version', 'entity', { id: 'record_id' })
    .where('business_id', user.businessId)
    .where((audience) => {
      audience.whereNull('user_id');
      if (!canManage(user)) audience.orWhere('user_id', user.id);
    })
    .orderBy('version')
    .limit(rowLimit);
}

async function readChangedRecords(connection, viewer, entity, position, rowLimit) {
  const { businessId } = viewer.user;
  const conditions = position.resetWindow
    ? listResetConditions(entity, viewer, position.resetWindow)
    : listVisibleConditions(entity, viewer);
  const queries = conditions.map((condition) =>
    limitToPosition(queryTable(connection, businessId, entity), position)
      .select('id', 'version')
      .where(condition),
  );

  const matches = await connection.union(queries).orderBy('version').limit(rowLimit);
  if (matches.length === 0) return [];
  const ids = matches.map((match) => match.id);
  const records = await readRecords(connection, businessId, entity, (query) =>
    query.whereIn('id', ids),
  );
  return records.sort((left, right) => left.version - right.version);
}

function createPage({ maxPullRecordCount, maxPullBytes }) {
  const rowsByStep = {};
  let rowCount = 0;
  let byteCount = 0;

  return {
    isFull: () => rowCount >= maxPullRecordCount || byteCount >= maxPullBytes,

    getRowLimit(step) {
      const estimatedBytes = ESTIMATED_BYTES[step] ?? DEFAULT_ESTIMATED_BYTES;
      return Math.min(
        maxPullRecordCount - rowCount,
        Math.ceil((maxPullBytes - byteCount) / estimatedBytes),
      );
    },

    addRow(step, row) {
      (rowsByStep[step] ??= []).push(row);
      rowCount += 1;
      byteCount += Buffer.byteLength(JSON.stringify(row));
    },

    getContents() {
      const { [REMOVAL_STEP]: removalRows = [], ...changes } = rowsByStep;
      const removals = {};
      for (const { entity, id } of removalRows) {
        // A record on this page is visible now, so its earlier removal no longer holds.
        const isRestored = changes[entity]?.some((record) => record.id === id);
        if (!isRestored) (removals[entity] ??= []).push(id);
      }
      return { changes, removals };
    },
  };
}

/** Adds rows of the step at `position` to `page`, and returns the position after them. */
async function readStep(connection, viewer, position, page) {
  const step = STEPS[position.stepIndex];
  const rowLimit = page.getRowLimit(step);
  const rows =
    step === REMOVAL_STEP
      ? await readRemovals(connection, viewer, position, rowLimit)
      : await readChangedRecords(connection, viewer, step, position, rowLimit);

  let { afterVersion } = position;
  for (const row of rows) {
    if (page.isFull()) return { ...position, afterVersion };
    page.addRow(step, row);
    afterVersion = row.version;
  }
  if (rows.length === rowLimit) return { ...position, afterVersion };
  return { ...position, stepIndex: position.stepIndex + 1, afterVersion: position.sinceVersion };
}

const isRoundFinished = (position) => position.stepIndex >= STEPS.length;

export function isCaughtUp(position, latestVersion) {
  return isRoundFinished(position) && position.untilVersion === latestVersion;
}

/**
 * Reads one page from `startPosition`. A record that changes between pages takes a version past the
 * round's end, so a further round picks it up, and the last page always ends at `latestVersion`.
 */
export async function readPullPage(connection, viewer, { startPosition, latestVersion, limits }) {
  const page = createPage(limits);
  let position = startPosition;
  while (!page.isFull() && !isCaughtUp(position, latestVersion)) {
    if (isRoundFinished(position)) position = startRound(position.untilVersion, latestVersion);
    position = await readStep(connection, viewer, position, page);
  }
  return { ...page.getContents(), position };
}
