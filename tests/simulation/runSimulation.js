import assert from 'node:assert/strict';
import { toIndiaDate } from '@pheri/domain/common/indiaDate.js';
import { listMediaKeys } from '@pheri/domain/sync/listMediaKeys.js';
import { getOperationName } from '@pheri/domain/sync/operations.js';
import { buildItem } from '@pheri/domain/testing/items.js';
import { createRandom } from '../../dev/createRandom.js';
import { startTestServer } from '../../server/testing/startTestServer.js';
import { signInTestClient } from '../support/signInTestClient.js';
import { checkBooks } from './checks/checkBooks.js';
import { checkEntries } from './checks/checkEntries.js';
import { checkSyncedClient } from './checks/phoneChecks.js';
import { readBooks } from './checks/readBooks.js';
import { createFaultyNetwork } from './createFaultyNetwork.js';
import { createJournal } from './createJournal.js';
import { createSimulatedBusiness } from './createSimulatedBusiness.js';
import { createSimulatedPhone, NO_FAULTS } from './createSimulatedPhone.js';
import { runRandomStep } from './runRandomStep.js';

const PHONE_COUNT = 5;
const PULL_PAGE_RECORD_COUNT = 80;
// Two days before the end of a month.
const START_TIME = '2027-01-30T04:00:00.000Z';
const MAX_STEPS_PER_OPERATION = 100;

/** Starts a server with small pull pages, whose time is `clock.nowMs`. It can run each seed once. */
export async function startSimulationServer() {
  const clock = { nowMs: 0 };
  const server = await startTestServer({
    limits: { maxPullRecordCount: PULL_PAGE_RECORD_COUNT, maxFailedSignInCount: 100_000 },
    getNow: () => new Date(clock.nowMs).toISOString(),
  });
  return { ...server, clock };
}

/** Signs `account` in on `phone`, and asserts that a single sync empties their outbox. */
async function syncAccount({ business }, phone, { id, credentials }) {
  const { active } = await business.owner.getRecord('user', id);
  if (!active) await business.owner.applyItem(buildItem('user', 'update', { id, active: true }));
  await phone.getSession().signIn(credentials);

  const { syncEngine, store, mediaStore } = phone.getClient();
  const isComplete = await syncEngine.runSync();
  assert.ok(isComplete, `${phone.name} cannot sync: ${syncEngine.getState().lastError}`);
  assert.equal(store.getState().outbox.length, 0, `The outbox of ${phone.name} did not empty`);
  await syncEngine.uploadMedia();
  assert.deepEqual(await mediaStore.listPendingFiles(), [], `${phone.name} has unsent media`);
}

async function startSimulation(server, seed) {
  const { clock } = server;
  clock.nowMs = Date.parse(START_TIME);
  const random = createRandom(seed);
  const journal = createJournal();
  const network = createFaultyNetwork(journal);
  const business = await createSimulatedBusiness(server, random);
  const simulation = { server, clock, random, journal, network, business, phones: [] };

  for (const [index, account] of business.accounts.slice(0, PHONE_COUNT).entries()) {
    const phone = createSimulatedPhone(simulation, `Phone ${seed}.${index}`);
    await phone.restartApp();
    await syncAccount(simulation, phone, account);
    simulation.phones.push(phone);
  }
  network.startFaults();
  return simulation;
}

function listPhoneAccounts({ business }, { authorIds, cachedUserIds }) {
  return business.accounts.filter(({ id }) => authorIds.has(id) || cachedUserIds.has(id));
}

/** Stops the faults, and sends the outbox of every user who has used each phone. */
async function drainOutboxes(simulation) {
  const { phones, network, random } = simulation;
  for (const phone of phones) {
    Object.assign(phone.faults, NO_FAULTS);
    await phone.restartApp();
  }
  await network.stopFaults(random);
  for (const phone of phones) {
    for (const account of listPhoneAccounts(simulation, phone)) {
      await syncAccount(simulation, phone, account);
    }
  }
  network.checkResponses();
}

async function checkPhones(simulation, books) {
  const { server, business, phones } = simulation;
  const today = toIndiaDate(server.dependencies.getNow());
  for (const account of business.accounts) {
    const freshClient = await signInTestClient(server.url, account.credentials);
    const { changes: freshChanges } = await freshClient.pullAll();
    for (const phone of phones) {
      if (!listPhoneAccounts(simulation, phone).includes(account)) continue;
      await syncAccount(simulation, phone, account);
      checkSyncedClient(phone.getClient(), { books, freshChanges, today });
    }
  }
}

async function checkMedia({ business, journal }) {
  for (const key of new Set(journal.savedItems.flatMap((item) => listMediaKeys(item.payload)))) {
    const { body, status } = await business.owner.agent.get(`/media/${key}`);
    assert.equal(status, 200, `Media file ${key} did not arrive`);
    assert.deepEqual(body, journal.mediaBytesByKey.get(key), `Media file ${key} differs`);
    journal.countEvent('media.verified');
  }
}

function countOutcomes(books, { savedItems, countEvent }) {
  for (const item of savedItems) {
    const { status, code } = books.outcomes.get(item.clientId);
    countEvent('operation.saved');
    countEvent(`operation.${status}`);
    countEvent(status === 'ok' ? `applied.${getOperationName(item)}` : `rejected.${code}`);
  }
  for (const { status } of books.reviewItem) countEvent(`review.${status}`);
}

/**
 * Runs faults and random work until the phones have saved `operationCount` operations, drains the
 * outboxes and checks the result. Returns the counts of what happened, or throws the failed check.
 */
export async function runSimulation(server, { seed, operationCount }) {
  const simulation = await startSimulation(server, seed);
  const { journal, business } = simulation;

  for (let stepCount = 0; journal.savedItems.length < operationCount; stepCount += 1) {
    assert.ok(stepCount < operationCount * MAX_STEPS_PER_OPERATION, 'The phones cannot save');
    await runRandomStep(simulation);
  }
  await drainOutboxes(simulation);
  await business.owner.pushItems(
    business.accounts.map(({ id }) => buildItem('user', 'update', { id, active: true })),
  );

  const books = await readBooks(server.database, business.businessId);
  checkEntries(books, journal);
  checkBooks(books);
  await checkMedia(simulation);
  await checkPhones(simulation, books);
  countOutcomes(books, journal);
  return journal.counts;
}
