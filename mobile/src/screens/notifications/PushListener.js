import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useClient } from '../../context/ClientContext.js';
import { useServices } from '../../context/RuntimeContext.js';
import { useSyncStatus } from '../../hooks/storeHooks.js';
import { openNotification } from './notificationActions.js';

async function registerPushToken(pushGateway, api) {
  const pushToken = await pushGateway.register();
  await api.sendJson('patch', '/me', { pushToken });
}

/**
 * Connects the PushGateway to the signed-in user. Render it after the navigator: on a cold start,
 * `onOpen` calls back at once.
 */
export function PushListener() {
  const navigation = useNavigation();
  const client = useClient();
  const { pushGateway } = useServices();
  const hasReachedServer = useSyncStatus((status) => status.lastSyncedAt !== null);

  useEffect(() => {
    // The list fills from sync without push, and the next start registers again.
    if (hasReachedServer) Promise.allSettled([registerPushToken(pushGateway, client.api)]);
  }, [hasReachedServer, pushGateway, client]);

  useEffect(() => {
    return pushGateway.onReceive(({ id }) => {
      // A local notification reports what a sync has already brought.
      if (!client.store.getState().tables.notification.getRecord(id)) client.syncEngine.runSync();
    });
  }, [pushGateway, client]);

  useEffect(() => {
    return pushGateway.onOpen((notification) => openNotification(navigation, client, notification));
  }, [pushGateway, navigation, client]);

  return null;
}
