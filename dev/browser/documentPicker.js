import { pickFile, readBlobBytes } from './blobs.js';

async function pickSpreadsheet() {
  const file = await pickFile();
  if (!file) return null;
  return {
    fileName: file.name,
    mimeType: file.type || 'application/octet-stream',
    byteCount: file.size,
    readBytes: () => readBlobBytes(file),
  };
}

export const documentPicker = { pickSpreadsheet };
