/** Returns the cipher for one user's data on this phone, creating its key at first use. */
export async function loadUserCipher({ secureStore, cipher }, userId) {
  const keyName = `pheri.key.${userId}`;
  let keyText = await secureStore.getItem(keyName);
  if (!keyText) {
    keyText = await cipher.generateKey();
    await secureStore.setItem(keyName, keyText);
  }
  return cipher.importKey(keyText);
}
