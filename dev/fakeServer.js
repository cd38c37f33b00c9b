import { RuleError } from '@pheri/domain/common/RuleError.js';
import { toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { createBufferedRepository } from '@pheri/domain/sync/createBufferedRepository.js';
import { processPushedItems } from '@pheri/domain/sync/processPushedItems.js';
import { getOwnHistoryStartDate, PULLED_ENTITIES } from '@pheri/domain/sync/retention.js';

/**
 * Returns an in-memory server for one business, with the sync and media routes, as an axios adapter.
 * It runs the real handlers on `repository`, takes the bearer token as the user's id, and gives every
 * user every record.
 */
export function createFakeServer({ repository, getNow, createId, pageSize = 1000 }) {
  const storedOutcomes = new Map();
  const mediaByKey = new Map();
  const rejectionRules = [];
  // The version of the business is the length of this list.
  const changeLog = PULLED_ENTITIES.flatMap((entity) =>
    repository.listAllRecords(entity).map(({ id }) => ({ entity, id })),
  );

  function applyRejectionRules(item) {
    const rule = rejectionRules.find(({ matchesItem }) => matchesItem(item));
    return rule ? { ...item, refusal: new RuleError(rule.code, 'Rejected by a test rule') } : item;
  }

  async function pushItems(userId, items) {
    const buffer = createBufferedRepository(repository);
    const options = { userId, storedOutcomes, now: getNow(), createId };
    const { results, newOutcomes } = await processPushedItems(
      buffer,
      items.map(applyRejectionRules),
      options,
    );

    for (const [entity, recordsById] of buffer.getChanges()) {
      for (const id of recordsById.keys()) changeLog.push({ entity, id });
    }
    buffer.commitChanges();
    for (const [clientId, outcome] of newOutcomes) storedOutcomes.set(clientId, outcome);
    return results.map((result, index) => ({
      clientId: items[index].clientId,
      version: changeLog.length,
      ...result,
    }));
  }

  function pullPage(since) {
    const startVersion = Number(since ?? 0);
    const version = Math.min(startVersion + pageSize, changeLog.length);
    const page = {
      changes: {},
      removals: {},
      cursor: String(version),
      version,
      serverTime: getNow(),
    };
    for (const { entity, id } of changeLog.slice(startVersion, version)) {
      const record = repository.getRecord(entity, id);
      if (record) (page.changes[entity] ??= []).push(record);
      else (page.removals[entity] ??= []).push(id);
    }
    const historyStartDate = since ? undefined : getOwnHistoryStartDate(toIndiaDate(getNow()));
    return { ...page, hasMore: version < changeLog.length, reset: !since, historyStartDate };
  }

  async function storeMedia(form) {
    const key = form.get('key');
    if (!mediaByKey.has(key)) mediaByKey.set(key, await form.get('file').arrayBuffer());
    return { key };
  }

  async function routeRequest({ url, params, data, headers }) {
    const userId = headers.Authorization.replace('Bearer ', '');
    if (url === '/sync/push') return { results: await pushItems(userId, JSON.parse(data).items) };
    if (url === '/sync/pull') return JSON.stringify(pullPage(params.since));
    if (url === '/media') return storeMedia(data);

    const media = mediaByKey.get(url.replace('/media/', ''));
    if (!media) throw new Error(`The fake server has nothing at url "${url}"`);
    return media;
  }

  return {
    httpAdapter: async (request) => ({ status: 200, data: await routeRequest(request) }),
    pushItems,
    mediaByKey,
    /** Rejects with `code` every later item for which `matchesItem(item)` holds. */
    rejectItems: (code, matchesItem) => rejectionRules.push({ code, matchesItem }),
  };
}
