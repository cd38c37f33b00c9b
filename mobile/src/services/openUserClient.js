import { createMediaStore } from './storage/createMediaStore.js';
import { createUserStorage } from './storage/createUserStorage.js';
import { loadUserCipher } from './storage/loadUserCipher.js';
import { openStore } from './store/openStore.js';
import { createSyncEngine } from './sync/createSyncEngine.js';

/** Opens everything that belongs to one signed-in user: their storage, store, media and sync. */
export async function openUserClient(services, api, sessionUser) {
  const { createId, getNow } = services;
  const userId = sessionUser.id;
  const userCipher = await loadUserCipher(services, userId);
  const userStorage = createUserStorage(services.storage, userCipher, userId);
  const store = await openStore({ userStorage, sessionUser, createId, getNow });
  const mediaStore = createMediaStore({ services, api, userCipher, userId });
  const syncEngine = createSyncEngine({ api, store, mediaStore, getNow });

  /** Returns the user's synced record, whose role may be newer than the session's. */
  const getUser = () => store.getState().tables.user.getRecord(userId) ?? sessionUser;

  return { api, store, mediaStore, syncEngine, userStorage, getUser };
}
