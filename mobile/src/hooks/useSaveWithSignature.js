import { useClient } from '../context/ClientContext.js';
import { useSaveWithApproval } from './useSaveWithApproval.js';

/**
 * Returns a function that stores the drawing on the SignaturePad at `signatureRef`, and then saves
 * `buildIntents(signatureKey)` as `useSaveWithApproval` does. If nothing is saved, no file remains.
 */
export function useSaveWithSignature(signatureRef) {
  const { mediaStore } = useClient();
  const saveWithApproval = useSaveWithApproval();

  return async function saveWithSignature(buildIntents) {
    const signatureKey = await signatureRef.current.saveSignature();
    let outcome = 'declined';
    try {
      outcome = await saveWithApproval(buildIntents(signatureKey), { takesOverrideReason: true });
      return outcome;
    } finally {
      if (signatureKey && outcome === 'declined') {
        await mediaStore.discardMedia('signature', signatureKey);
      }
    }
  };
}
