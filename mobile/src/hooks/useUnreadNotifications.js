import { useRecordsBy } from './storeHooks.js';

export function useUnreadNotifications() {
  return useRecordsBy('notification', 'read', false);
}
