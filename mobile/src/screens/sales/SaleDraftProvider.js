import { buildDraft } from '@pheri/domain/saleDrafts/buildDraft.js';
import { countItems, removeEmptyItems } from '@pheri/domain/saleDrafts/draftItems.js';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { useNewId } from '../../hooks/useNewId.js';
import { DraftKeyContext, useDraftStore, useDraftStoreState } from './draftHooks.js';
import { useSaleTerms } from './useSaleTerms.js';

/**
 * Continues the unfinished draft at `draftKey`, or starts one from `buildCopyFields(getOffer)`, and
 * provides it to `children`. `entryFields` are set on the draft either way.
 */
export function SaleDraftProvider({ draftKey, customer, entryFields, buildCopyFields, children }) {
  const draftStore = useDraftStore();
  const isLoaded = useDraftStoreState((state) => state.isLoaded);
  const hasDraft = useDraftStoreState((state) => draftKey in state.drafts);
  const { getOffer } = useSaleTerms(customer);
  const newId = useNewId();
  const [isOpen, setIsOpen] = useState(false);

  const openDraft = useEffectEvent(() => {
    const previous = draftStore.getDraft(draftKey);
    const isUnfinished = previous && countItems(previous) > 0;
    const draft = isUnfinished ? previous : buildDraft({ id: newId, ...buildCopyFields(getOffer) });
    draftStore.putDraft(draftKey, {
      ...draft,
      ...entryFields,
      items: removeEmptyItems(draft.items),
    });
    setIsOpen(true);
  });

  useLayoutEffect(() => {
    if (isLoaded) openDraft();
  }, [isLoaded]);

  return isOpen && hasDraft && <DraftKeyContext value={draftKey}>{children}</DraftKeyContext>;
}
