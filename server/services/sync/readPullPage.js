import { PULLED_ENTITIES } from '@pheri/domain/sync/retention.js';
import { canManage } from '@pheri/domain/users/roles.js';
import { queryTable, readRecords } from '../../repositories/readRecords.js';
import { TABLES } from '../../repositories/tables.js';
import { listVisibleConditions, matchAll } from '../visibility.js';
import { startRound } from './cursor.js';
import { listResetConditions } from './resetScope.js';

const REMOVAL_STEP = 'removal';
const STEPS = [REMOVAL_STEP, ...PULLED_ENTITIES];

// The usual sizes, so that a step reads about as many rows as fit on the page.
const ESTIMATED_BYTES = { sale: 4500, creditNote: 1500, route: 1500, collection: 750 };
const DEFAULT_ESTIMATED_BYTES = 500;
// The rest of a page that is this full is not worth further queries.
const NEARLY_FULL_SHARE = 0.8;

function buildLatestVersionSql(step) {
  const { name = 'removals', businessColumn = 'business_id' } = TABLES[step] ?? {};
  return `(SELECT MAX(version) FROM ${name} WHERE ${businessColumn} = :businessId) AS \`${step}\``;
}

// Gives each step's highest version, so that an unchanged table costs no query of its own.
const LATEST_VERSIONS_SQL = `SELECT ${STEPS.map(buildLatestVersionSql).join(', ')}`;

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

// Managers get so many notifications that the optimizer would read them all through `by_version`.
function forceCoveringIndex(query, entity) {
  if (entity === 'notification') query.fromRaw('notifications FORCE INDEX (by_user)');
}

async function readChangedRecords(connection, viewer, entity, position, rowLimit) {
  const { businessId } = viewer.user;
  const conditions = position.resetWindow
    ? listResetConditions(entity, viewer, position.resetWindow)
    : listVisibleConditions(entity, viewer);
  if (conditions.includes(matchAll)) {
    return readRecords(connection, businessId, entity, (query) =>
      limitToPosition(query, position).orderBy('version').limit(rowLimit),
    );
  }

  const queries = conditions.map((condition) =>
    limitToPosition(queryTable(connection, businessId, entity), position)
      .modify(forceCoveringIndex, entity)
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
    isNearlyFull: () =>
      rowCount >= maxPullRecordCount || byteCount >= maxPullBytes * NEARLY_FULL_SHARE,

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

function finishStep(position) {
  return { ...position, stepIndex: position.stepIndex + 1, afterVersion: position.sinceVersion };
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
  return finishStep(position);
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
  const { businessId } = viewer.user;
  const [[latestVersionByStep]] = await connection.raw(LATEST_VERSIONS_SQL, { businessId });
  const page = createPage(limits);
  let position = startPosition;
  while (!page.isNearlyFull() && !isCaughtUp(position, latestVersion)) {
    if (isRoundFinished(position)) position = startRound(position.untilVersion, latestVersion);
    const hasChanges = latestVersionByStep[STEPS[position.stepIndex]] > position.afterVersion;
    position = hasChanges
      ? await readStep(connection, viewer, position, page)
      : finishStep(position);
  }
  return { ...page.getContents(), position };
}
