import { toByteArray } from 'base64-js';
import { captureRef } from 'react-native-view-shot';

/** Returns the view of `viewRef` as PNG bytes. On Android it needs `collapsable={false}`. */
export async function captureSignature({ viewRef }) {
  // A base64 result writes no unencrypted file.
  return toByteArray(await captureRef(viewRef, { format: 'png', result: 'base64' }));
}
