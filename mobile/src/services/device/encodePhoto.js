import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { deleteTemporaryFile } from './temporaryFiles.js';

const MAX_EDGE_PX = 1280;
const TARGET_BYTE_COUNT = 220_000;
const JPEG_QUALITIES = [0.7, 0.5, 0.3];

/** Returns the image at `uri` as JPEG bytes, at the first quality that fits TARGET_BYTE_COUNT. */
export async function encodePhoto({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PX) {
    context.resize(width > height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  }
  let image;
  try {
    image = await context.renderAsync();
    let bytes;
    for (const compress of JPEG_QUALITIES) {
      const result = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
      deleteTemporaryFile(result.uri);
      bytes = toByteArray(result.base64);
      if (bytes.length <= TARGET_BYTE_COUNT) break;
    }
    return bytes;
  } finally {
    // Decoded bitmaps are native memory, which a low-end phone cannot hold until the next GC.
    image?.release();
    context.release();
  }
}
