import { StackActions } from '@react-navigation/native';
import { getRecordRoute } from '../../navigation/getRecordRoute.js';

/** Marks the notifications with `ids` as read, leaving out those that are read or not cached. */
export async function markNotificationsRead(store, ids) {
  const { getRecord } = store.getState().tables.notification;
  const intents = ids
    .filter((id) => getRecord(id)?.read === false)
    .map((id) => ({ entity: 'notification', op: 'update', payload: { id, read: true } }));
  if (intents.length > 0) await store.saveItems(intents);
}

/**
 * Opens the record of a notification and marks it as read. A push can arrive before the sync that
 * brings the notification and its record.
 */
export async function openNotification(navigation, { store, syncEngine }, { id, refType, refId }) {
  const { tables } = store.getState();
  const recordRoute = getRecordRoute(refType, refId);
  const isRecordMissing = recordRoute !== null && !tables[refType].getRecord(refId);

  if (!recordRoute) {
    navigation.navigate('Notifications');
  } else if (isRecordMissing) {
    navigation.dispatch(StackActions.push('NotificationLoading', { refType, refId }));
  } else {
    navigation.dispatch(StackActions.push(recordRoute.name, recordRoute.params));
  }

  if (isRecordMissing || !tables.notification.getRecord(id)) await syncEngine.runSync();
  // If this fails, the notification only stays unread.
  await Promise.allSettled([markNotificationsRead(store, [id])]);
}
