import { useTranslation } from 'react-i18next';
import { useClient } from '../../context/ClientContext.js';
import { useDialogs } from '../../context/DialogContext.js';
import { useSessionManager } from '../../context/RuntimeContext.js';
import { useUnsyncedCount } from '../../hooks/storeHooks.js';

function describeUnsentWork(t, entryCount, imageCount) {
  if (entryCount + imageCount === 0) return t('settings.signOut.message');
  return [
    entryCount > 0 && t('settings.signOut.unsentEntries', { count: entryCount }),
    imageCount > 0 && t('settings.signOut.unsentImages', { count: imageCount }),
    t('settings.signOut.staysOnPhone'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns a function that signs out after a confirmation, which warns of anything unsent. */
export function useSignOut() {
  const { t } = useTranslation();
  const { mediaStore } = useClient();
  const { signOut } = useSessionManager();
  const { askConfirmation } = useDialogs();
  const entryCount = useUnsyncedCount();

  return async function confirmSignOut() {
    const pendingFiles = await mediaStore.listPendingFiles();
    const isConfirmed = await askConfirmation({
      title: t('settings.signOut.title'),
      message: describeUnsentWork(t, entryCount, pendingFiles.length),
      confirmLabel: t('auth.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  };
}
