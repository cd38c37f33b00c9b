import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const WAIT_TIMEOUT_MS = 180_000;

export async function waitUntil(description, isDone) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadlineMs) throw new Error(`Timed out waiting until ${description}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Returns a restartable child process. `checkReady` rejects until the process accepts requests. */
export function createChildProcess({ name, command, args, env, checkReady }) {
  let child = null;

  const isRunning = () => child?.exitCode === null && child.signalCode === null;

  function assertRunning() {
    if (!isRunning()) throw new Error(`${name} exited by itself, with status ${child.exitCode}`);
  }

  async function startProcess() {
    child = spawn(command, args, { env, stdio: ['ignore', 'ignore', 'inherit'] });
    await once(child, 'spawn');
    await waitUntil(`${name} is ready`, async () => {
      assertRunning();
      const [{ status }] = await Promise.allSettled([checkReady()]);
      return status === 'fulfilled';
    });
  }

  async function killProcess() {
    if (!isRunning()) return;
    child.kill('SIGKILL');
    await once(child, 'exit');
  }

  // Also after an uncaught error, which skips the caller's clean-up.
  process.once('exit', () => child?.kill('SIGKILL'));

  return { name, startProcess, killProcess, assertRunning };
}
