import { Mutex } from 'async-mutex';

/**
 * Returns a function that runs `task` one call at a time. All calls made while it runs share one
 * further run, so each caller's result comes from a run that began after their call.
 */
export function coalesceCalls(task) {
  const mutex = new Mutex();
  let queuedRun = null;

  return function requestRun() {
    queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
