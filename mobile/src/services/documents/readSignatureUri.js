const SIGNATURE_TIMEOUT_MS = 3000;

/**
 * Returns the data URI of a signature, or null if there is none or it cannot be read within
 * `SIGNATURE_TIMEOUT_MS`. Another phone may not have uploaded it, and a bill must still be shared.
 */
export async function readSignatureUri(mediaStore, signatureKey) {
  if (!signatureKey) return null;
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(() => resolve(null), SIGNATURE_TIMEOUT_MS);
  });
  const reading = mediaStore.readDataUri('signature', signatureKey).catch(() => null);
  const uri = await Promise.race([reading, timeout]);
  clearTimeout(timer);
  return uri;
}
