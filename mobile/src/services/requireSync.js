/** Runs a sync, and throws its error if it does not complete. */
export async function requireSync(syncEngine) {
  if (!(await syncEngine.runSync())) throw syncEngine.getState().lastError;
}
