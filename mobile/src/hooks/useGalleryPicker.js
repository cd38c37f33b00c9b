import { useEffect, useEffectEvent } from 'react';
import { useClient } from '../context/ClientContext.js';
import { useServices } from '../context/RuntimeContext.js';
import { useAsyncAction } from './useAsyncAction.js';

const STORAGE_KEY = 'photoRecoveryId';

/**
 * Returns `pickPhoto()`, which opens the gallery and calls `onPick` with JPEG bytes. Android may end
 * the app while the gallery is open; the next form with the same `recoveryId` then gets the photo.
 */
export function useGalleryPicker(recoveryId, onPick) {
  const { camera } = useServices();
  const { userStorage } = useClient();

  const { runAction: recoverPhoto } = useAsyncAction(async () => {
    if (!recoveryId || (await userStorage.readValue(STORAGE_KEY)) !== recoveryId) return;
    const bytes = await camera.recoverPickedPhoto();
    if (bytes) await onPick(bytes);
  });
  const handleMount = useEffectEvent(recoverPhoto);
  useEffect(() => {
    handleMount();
  }, []);

  return async function pickPhoto() {
    await userStorage.writeValue(STORAGE_KEY, recoveryId);
    const bytes = await camera.pickPhoto();
    if (bytes) await onPick(bytes);
  };
}
