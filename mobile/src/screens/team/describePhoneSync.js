/** Says when the phone of `userId` last synced. `overview` is undefined until the server answers. */
export function describePhoneSync(t, overview, userId) {
  if (!overview) return t('team.lastSync.unknown');
  const time = overview.lastSyncedAtByUserId[userId];
  return time ? t('team.lastSync.at', { time }) : t('team.lastSync.never');
}
