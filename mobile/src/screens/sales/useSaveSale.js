import { buildSaleIntents } from '@pheri/domain/saleDrafts/buildSaleIntents.js';
import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../context/RuntimeContext.js';
import { useNewId } from '../../hooks/useNewId.js';
import { useSaveWithSignature } from '../../hooks/useSaveWithSignature.js';
import { replaceScreens } from '../../navigation/replaceScreens.js';
import { useDraftActions } from './draftHooks.js';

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
    replaceScreens(navigation, ['NewSale', 'Payment'], outcome === 'saved' ? [invoiceRoute] : []);
    removeDraft();
  };
}
