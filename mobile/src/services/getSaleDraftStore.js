import { countItems } from '@pheri/domain/saleDrafts/draftItems.js';
import { createStore } from 'zustand/vanilla';
import { coalesceCalls } from './sync/coalesceCalls.js';

const STORAGE_KEY = 'saleDrafts';

const draftStoresByClient = new WeakMap();

/** A draft outlives its sale if the app ends between saving the sale and removing the draft. */
function isSubmitted({ id }, { tables, outbox }) {
  return (
    Boolean(tables.sale.getRecord(id)) ||
    tables.reviewItem.listRecordsBy('recordId', id).length > 0 ||
    outbox.some(({ item }) => item.payload.id === id)
  );
}

function filterDrafts(drafts, isIncluded) {
  return Object.fromEntries(Object.entries(drafts).filter(([, draft]) => isIncluded(draft)));
}

/** Returns the drafts to offer again. A resent sale is offered by its review item instead. */
export function selectUnfinishedDrafts({ drafts }) {
  return filterDrafts(drafts, (draft) => countItems(draft) > 0 && !draft.reviewItemId);
}

function createSaleDraftStore({ store, userStorage }) {
  const draftStore = createStore(() => ({ drafts: {}, isLoaded: false, hasStorageFailed: false }));
  const getDraft = (draftKey) => draftStore.getState().drafts[draftKey];

  async function loadDrafts() {
    try {
      const storedDrafts = (await userStorage.readValue(STORAGE_KEY)) ?? {};
      const drafts = filterDrafts(storedDrafts, (draft) => !isSubmitted(draft, store.getState()));
      draftStore.setState({ drafts, isLoaded: true });
    } catch {
      draftStore.setState({ isLoaded: true, hasStorageFailed: true });
    }
  }

  const writeDrafts = coalesceCalls(async () => {
    try {
      await userStorage.writeValue(STORAGE_KEY, selectUnfinishedDrafts(draftStore.getState()));
      draftStore.setState({ hasStorageFailed: false });
    } catch {
      draftStore.setState({ hasStorageFailed: true });
    }
  });

  function putDraft(draftKey, draft) {
    draftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draftKey]: draft } }));
    writeDrafts();
  }

  function removeDraft(draftKey) {
    const { [draftKey]: removedDraft, ...drafts } = draftStore.getState().drafts;
    draftStore.setState({ drafts });
    writeDrafts();
  }

  loadDrafts();
  return { ...draftStore, getDraft, putDraft, removeDraft };
}

/**
 * Returns the zustand store of a user's sales being entered, which writes each change to their
 * storage. A draft's key is the id of the review item or sale that it copies, else of its customer.
 */
export function getSaleDraftStore(client) {
  if (!draftStoresByClient.has(client)) {
    draftStoresByClient.set(client, createSaleDraftStore(client));
  }
  return draftStoresByClient.get(client);
}
