import { describeRejections } from '../locales/describeRejections.js';
import { i18n } from '../locales/i18n.js';
import { getRuntime } from './getRuntime.js';
import { getReviewItemId, watchRejections } from './review/watchRejections.js';

function presentRejections(pushGateway, rejections) {
  const [{ item }] = rejections;
  const target = { id: item.clientId, refType: 'reviewItem', refId: getReviewItemId(item) };
  return pushGateway.presentNotification({ ...target, ...describeRejections(i18n.t, rejections) });
}

/** Runs one sync and media upload for the signed-in user, if any. Throws if the sync fails. */
export async function syncInBackground(services) {
  const { sessionManager, startRuntime } = getRuntime(services);
  await startRuntime();
  const { client } = sessionManager.getState();
  if (!client) return;

  const { syncEngine } = client;
  const rejections = [];
  const stopWatching = watchRejections(client, (added) => rejections.push(...added));
  const isComplete = await syncEngine.runSync();
  stopWatching();
  if (!isComplete) throw syncEngine.getState().lastError;

  if (rejections.length > 0) await presentRejections(services.pushGateway, rejections);
  await syncEngine.uploadMedia();
}
