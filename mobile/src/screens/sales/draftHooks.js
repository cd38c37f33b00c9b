import { changeItem } from '@pheri/domain/saleDrafts/draftItems.js';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useClient } from '../../context/ClientContext.js';
import { getSaleDraftStore } from '../../services/getSaleDraftStore.js';

/** The key of the draft being edited. Provide it only while that draft exists. */
export const DraftKeyContext = createContext(null);

export function useDraftStore() {
  return getSaleDraftStore(useClient());
}

export function useDraftStoreState(selector) {
  return useStore(useDraftStore(), selector);
}

/** Subscribes to `selector(draft)`. The result must keep its identity. */
export function useDraft(selector) {
  const draftKey = use(DraftKeyContext);
  return useDraftStoreState(({ drafts }) => drafts[draftKey] && selector(drafts[draftKey]));
}

/** Returns functions that read and change the draft, without subscribing to it. */
export function useDraftActions() {
  const draftKey = use(DraftKeyContext);
  const draftStore = useDraftStore();
  const getDraft = () => draftStore.getDraft(draftKey);
  const changeDraft = (changes) => draftStore.putDraft(draftKey, { ...getDraft(), ...changes });

  return {
    getDraft,
    changeDraft,
    changeDraftItem: (productId, changes) =>
      changeDraft({ items: changeItem(getDraft().items, productId, changes) }),
    removeDraft: () => draftStore.removeDraft(draftKey),
  };
}
