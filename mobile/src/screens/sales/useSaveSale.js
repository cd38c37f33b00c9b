import { buildSaleIntents } from '@pheri/domain/saleDrafts/buildSaleIntents.js';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useServices } from '../../context/RuntimeContext.js';
import { useNewId } from '../../hooks/useNewId.js';
import { useSaveWithSignature } from '../../hooks/useSaveWithSignature.js';
import { useDraftActions } from './draftHooks.js';

/** Returns the action that replaces New sale, and Payment above it, with `newRoutes`. */
function replaceSaleScreens(state, newRoutes) {
  const newSaleIndex = state.routes.findLastIndex((route) => route.name === 'NewSale');
  const routes = [...state.routes.slice(0, newSaleIndex), ...newRoutes];
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

/** Returns `saveSale({ draft, bill, payment, dayBookId })`, which leaves the sale screens once saved. */
export function useSaveSale(signatureRef) {
  const navigation = useNavigation();
  const { getNow } = useServices();
  const { removeDraft } = useDraftActions();
  const saveWithSignature = useSaveWithSignature(signatureRef);
  const collectionId = useNewId();

  return async function saveSale(entry) {
    const outcome = await saveWithSignature((signatureKey) =>
      buildSaleIntents({ ...entry, signatureKey, collectionId, now: getNow() }),
    );
    if (outcome === 'declined') return;

    // A sale that waits for approval has no invoice yet.
    const invoiceRoute = { name: 'InvoiceView', params: { saleId: entry.draft.id, isNew: true } };
    navigation.dispatch((state) =>
      replaceSaleScreens(state, outcome === 'saved' ? [invoiceRoute] : []),
    );
    removeDraft();
  };
}
