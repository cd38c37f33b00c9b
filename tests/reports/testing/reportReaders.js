import assert from 'node:assert/strict';
import { toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import {
  buildCachedReport,
  collectReportRecords,
} from '@pheri/domain/reports/buildCachedReport.js';
import { createNodeServices } from '../../../dev/node/createNodeServices.js';
import { createSessionManager } from '../../../mobile/src/services/createSessionManager.js';

export async function fetchReport(client, type, filter) {
  return (await client.agent.get(`/reports/${type}`).query(filter).expect(200)).body;
}

/** Signs in and syncs with the phone's own code. Returns its `records` and `buildReport`. */
export async function syncPhone({ apiUrl, credentials, now }) {
  const services = { ...createNodeServices({ apiUrl }), getNow: () => now };
  const sessionManager = createSessionManager(services);
  await sessionManager.signIn(credentials);
  const { store, syncEngine, getUser } = sessionManager.getState().client;
  assert.ok(await syncEngine.runSync(), syncEngine.getState().lastError);

  const { tables, historyStartDate } = store.getState();
  const records = collectReportRecords((entity) => tables[entity].listRecords());
  const cache = { records, historyStartDate, user: getUser(), today: toIndiaDate(now) };
  return { ...cache, buildReport: (type, filter) => buildCachedReport(type, filter, cache) };
}
