import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'updates';

/** Android 13 and later show the permission prompt only once a channel exists. */
async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Pheri',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function parseNotification({ request }) {
  const { title, body, data } = request.content;
  return { id: request.identifier, title, body, refType: data?.refType, refId: data?.refId };
}

/** Asks for permission to notify. Returns null: local notifications have no push token. */
async function register() {
  await createChannel();
  await Notifications.requestPermissionsAsync();
  return null;
}

function onReceive(callback) {
  const subscription = Notifications.addNotificationReceivedListener((notification) =>
    callback(parseNotification(notification)),
  );
  return () => subscription.remove();
}

/** Calls `callback` once for each tap, including one that came before the subscription. */
function onOpen(callback) {
  let lastOpenedId;

  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    const notification = parseNotification(response.notification);
    // The tap that starts the app can arrive both as the last response and as an event.
    if (notification.id === lastOpenedId) return;
    lastOpenedId = notification.id;
    callback(notification);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

async function presentNotification({ id, title, body, refType, refId }) {
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted) return;
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { refType, refId } },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  });
}

/** Returns the PushGateway, which raises local notifications and uses no push vendor. */
export function createPushGateway() {
  // Without a handler, a notification is dropped while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return { register, onReceive, onOpen, presentNotification };
}
