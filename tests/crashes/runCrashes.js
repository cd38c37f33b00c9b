import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { runWithDatabase } from '../../server/config/database.js';
import { migrateDatabase } from '../../server/config/migrations.js';
import { createApiBusiness } from '../../server/testing/createApiBusiness.js';
import { checkBooks } from '../simulation/checks/checkBooks.js';
import { checkEntries } from '../simulation/checks/checkEntries.js';
import { checkSyncedClient } from '../simulation/checks/phoneChecks.js';
import { readBooks } from '../simulation/checks/readBooks.js';
import { createJournal } from '../simulation/createJournal.js';
import { parseIntegerOptions } from '../support/parseIntegerOptions.js';
import { signInTestClient } from '../support/signInTestClient.js';
import { waitUntil } from './createChildProcess.js';
import { createLoadBalancer } from './createLoadBalancer.js';
import { createDatabaseProcess, createServerProcess } from './processes.js';
import { startStaffPhone } from './startStaffPhone.js';

const PHONE_COUNT = 20;
const MAX_ANSWERS_BEFORE_KILL = 7;

const saveOnAllPhones = (phones) => Promise.all(phones.map((phone) => phone.saveShopVisit()));

/** Makes all phones push, until `answerCount` are answered and another is at `affectedUrls`. */
async function startPushes({ servers, balancer }, phones, { affectedUrls, answerCount }) {
  const minAnswerCount = balancer.getAnswerCount() + answerCount;
  const serverUrls = servers.map((server) => server.url);
  await saveOnAllPhones(phones);
  await waitUntil('a push is in flight', async () => {
    // The scheduler starts a sync from a timer.
    await sleep(0);
    if (balancer.countRunningPushes(serverUrls) === 0) await saveOnAllPhones(phones);
    return (
      balancer.getAnswerCount() >= minAnswerCount && balancer.countRunningPushes(affectedUrls) > 0
    );
  });
}

/** Kills each server and the database in turn, each time during a push, and starts it again. */
async function killProcesses(cluster, phones, killCount) {
  const { database, servers, balancer } = cluster;
  const targets = [...servers, database];
  for (let killIndex = 0; killIndex < killCount; killIndex += 1) {
    const target = targets[killIndex % targets.length];
    const affectedUrls = (target === database ? servers : [target]).map((server) => server.url);
    const answerCount = 1 + (killIndex % MAX_ANSWERS_BEFORE_KILL);
    await startPushes(cluster, phones, { affectedUrls, answerCount });

    for (const { assertRunning } of targets) assertRunning();
    const pushCount = balancer.countRunningPushes(affectedUrls);
    await target.killProcess();
    console.log(`Kill ${killIndex + 1}: ${target.name}, with ${pushCount} pushes in flight`);
    await target.startProcess();
  }
}

async function checkRun({ database, servers, balancer }, { businessId, phones, journal }) {
  const books = await runWithDatabase(database.url, (connection) =>
    readBooks(connection, businessId),
  );
  assert.deepEqual(books.reviewItem, [], 'A valid entry was rejected');
  journal.recordResults(balancer.pushResults);
  checkEntries(books, journal);
  checkBooks(books);

  for (const { client, credentials } of phones) {
    assert.ok(await client.syncEngine.runSync(), 'The last sync failed');
    const freshClient = await signInTestClient(servers[0].url, credentials);
    const { changes: freshChanges } = await freshClient.pullAll();
    checkSyncedClient(client, { books, freshChanges, today: toIndiaDate(new Date()) });
  }
}

async function runClients(cluster, killCount) {
  const { url } = cluster.servers[0];
  const { httpAdapter, pushResults } = cluster.balancer;
  const { admin, ids } = await createApiBusiness(url);
  const journal = createJournal();
  const phones = [];
  for (let index = 0; index < PHONE_COUNT; index += 1) {
    phones.push(await startStaffPhone({ url, admin, httpAdapter, journal }));
  }

  await killProcesses(cluster, phones, killCount);
  // A save starts a sync at once, where the retry timer could take minutes.
  await saveOnAllPhones(phones);
  await waitUntil('every outbox is empty', () =>
    phones.every(({ client }) => client.store.getState().outbox.length === 0),
  );
  for (const phone of phones) phone.stopSync();

  await checkRun(cluster, { businessId: ids.business, phones, journal });
  const duplicateCount = pushResults.filter((result) => result.status === 'duplicate').length;
  console.log(
    `Passed: ${killCount} kills, ${journal.savedItems.length} entries applied once each, ` +
      `${duplicateCount} resent items answered as duplicates.`,
  );
}

const { kills: killCount } = parseIntegerOptions({ kills: 50 });
const workDirectory = await mkdtemp(path.join(tmpdir(), 'pheri-crashes-'));
const database = await createDatabaseProcess(workDirectory);
const env = {
  DATABASE_URL: database.url,
  JWT_SECRET: randomBytes(32).toString('hex'),
  MEDIA_DIRECTORY: path.join(workDirectory, 'media'),
};
const servers = [
  await createServerProcess('server 1', env),
  await createServerProcess('server 2', env),
];

try {
  await database.startProcess();
  await migrateDatabase(database.url);
  await Promise.all(servers.map((server) => server.startProcess()));
  const balancer = createLoadBalancer(servers.map((server) => server.url));
  await runClients({ database, servers, balancer }, killCount);
} finally {
  await Promise.all([...servers, database].map((child) => child.killProcess()));
  await rm(workDirectory, { recursive: true });
}
