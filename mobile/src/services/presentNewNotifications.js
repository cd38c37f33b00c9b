import { describeNotification } from '../locales/describeNotification.js';
import { i18n } from '../locales/i18n.js';

const MAX_PRESENTED_COUNT = 5;

/** Raises a notification through `pushGateway` for each unread one that a pull adds to `store`. */
export function presentNewNotifications(store, pushGateway) {
  const listNotifications = () => store.getState().tables.notification.listRecords();
  const collectIds = () => new Set(listNotifications().map((notification) => notification.id));
  let knownIds = collectIds();

  store.subscribe((state, previous) => {
    if (state.tables.notification === previous.tables.notification) return;
    const added = listNotifications().filter(({ id, read }) => !read && !knownIds.has(id));
    knownIds = collectIds();
    const isFirstPull = previous.cursor === null;
    if (isFirstPull) return;

    // The in-app list holds them all, so a failure to present one loses nothing.
    Promise.allSettled(
      added.slice(-MAX_PRESENTED_COUNT).map((notification) => {
        const { id, refType, refId } = notification;
        return pushGateway.presentNotification({
          id,
          refType,
          refId,
          ...describeNotification(i18n.t, notification),
        });
      }),
    );
  });
}
