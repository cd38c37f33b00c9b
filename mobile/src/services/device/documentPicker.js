import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Returns the file that the user picks, or null if the picker is cancelled. */
async function pickSpreadsheet() {
  // Android apps label CSV files with many MIME types, so a type filter would hide valid files.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (result.canceled) return null;

  const [asset] = result.assets;
  const file = new File(asset.uri);
  return {
    fileName: asset.name,
    // Android refuses to upload a form part that has no type.
    mimeType: asset.mimeType ?? 'application/octet-stream',
    byteCount: file.size,
    readBytes: () => file.bytes(),
  };
}

export const documentPicker = { pickSpreadsheet };
