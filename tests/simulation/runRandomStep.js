import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { checkRunningPhone } from './checks/phoneChecks.js';
import { NO_FAULTS } from './createSimulatedPhone.js';
import { pickWeighted } from './pickWeighted.js';
import { saveRandomEntry } from './workload/saveRandomEntry.js';

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;
const MAX_STEP_DURATION_MS = 6 * MS_PER_MINUTE;
const CLOCK_OFFSETS_MS = [15 * MS_PER_MINUTE, MS_PER_DAY, -MS_PER_DAY, -9000 * MS_PER_DAY];
// Past a manager's 8 days of history, and past everyone's 45.
const SKIPPED_DAY_COUNTS = [1, 9, 9, 46];

const STEP_WEIGHTS = {
  saveEntry: 460,
  startSync: 28,
  deliverRequest: 200,
  deliverDelayedRequest: 8,
  clearFaults: 60,
  scheduleKill: 18,
  killApp: 4,
  fillStorage: 6,
  loseSignal: 8,
  expireToken: 6,
  offsetClock: 8,
  switchUser: 2,
  skipDays: 1,
};

// The steps below do not await network calls, which later `deliverRequest` steps complete.

function signInRandomUser({ random, business }, phone) {
  void phone.submitSignIn(random.pickItem(business.accounts).credentials);
}

function startSync(simulation, phone) {
  const client = phone.getClient();
  if (!client) return signInRandomUser(simulation, phone);
  void client.syncEngine.runSync();
  void client.syncEngine.uploadMedia();
}

async function switchUser(simulation, phone) {
  void Promise.allSettled([phone.getSession().signOut()]);
  await flushMicrotasks();
  signInRandomUser(simulation, phone);
}

const setFaults = (phone, faults) => Object.assign(phone.faults, faults);

const STEPS = {
  saveEntry: saveRandomEntry,
  startSync,
  deliverRequest: ({ network, random }) => network.deliverRequest(random),
  deliverDelayedRequest: ({ network, random }) => network.deliverDelayedRequest(random),
  clearFaults: (_simulation, phone) => setFaults(phone, NO_FAULTS),
  scheduleKill: ({ random }, phone) =>
    setFaults(phone, { writeCountUntilKill: random.getInteger(0, 40) }),
  killApp: (_simulation, phone) => phone.killApp(),
  fillStorage: ({ random }, phone) =>
    setFaults(phone, { writeCountUntilFull: random.getInteger(0, 15) }),
  loseSignal: (_simulation, phone) => setFaults(phone, { isOffline: true }),
  expireToken: (_simulation, phone) => setFaults(phone, { isTokenExpired: true }),
  offsetClock: ({ random }, phone) =>
    setFaults(phone, { clockOffsetMs: random.pickItem(CLOCK_OFFSETS_MS) }),
  switchUser,
  skipDays({ clock, random }) {
    clock.nowMs += random.pickItem(SKIPPED_DAY_COUNTS) * MS_PER_DAY;
  },
};

/** Runs one step, lets every phone work until it waits for the network, and restarts killed apps. */
export async function runRandomStep(simulation) {
  const { random, clock, phones, network, journal } = simulation;
  clock.nowMs += random.getInteger(1, MAX_STEP_DURATION_MS);
  const stepName = pickWeighted(random, STEP_WEIGHTS);
  journal.countEvent(`step.${stepName}`);

  await STEPS[stepName](simulation, random.pickItem(phones));
  await flushMicrotasks();

  network.checkResponses();
  for (const phone of phones) {
    if (phone.isKilled()) await phone.restartApp();
    checkRunningPhone(phone);
  }
}
