import { getRuntime } from './getRuntime.js';

/** Runs one sync and media upload for the signed-in user, if any. Throws if the sync fails. */
export async function syncInBackground(services) {
  const { sessionManager, startRuntime } = getRuntime(services);
  await startRuntime();
  const { client } = sessionManager.getState();
  if (!client) return;

  const { syncEngine } = client;
  if (!(await syncEngine.runSync())) throw syncEngine.getState().lastError;
  await syncEngine.uploadMedia();
}
