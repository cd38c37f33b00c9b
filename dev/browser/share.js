import { DeviceError } from '../../mobile/src/services/device/DeviceError.js';
import { sanitizeFileName } from '../../mobile/src/services/device/sanitizeFileName.js';
import { downloadBlob } from './blobs.js';

async function downloadContent(content, fileName, mimeType) {
  downloadBlob(new Blob([content], { type: mimeType }), sanitizeFileName(fileName));
}

async function fetchBlob(url, headers) {
  let response;
  try {
    response = await fetch(url, { headers });
    if (response.status !== 200) throw new Error(`${url} answered status ${response.status}`);
    return await response.blob();
  } catch (cause) {
    throw new DeviceError('DOWNLOAD_FAILED', { cause, status: response?.status });
  }
}

/** Downloads what a phone would share. A page cannot print to a file, so a PDF stays HTML. */
export const share = {
  sharePdf: ({ html, fileName }) =>
    downloadContent(html, `${fileName.replace(/\.pdf$/, '')}.html`, 'text/html'),
  shareBytes: ({ bytes, fileName, mimeType }) => downloadContent(bytes, fileName, mimeType),
  shareText: (text) => downloadContent(text, 'message.txt', 'text/plain'),
  async shareDownload({ url, headers, fileName, mimeType, onProgress }) {
    const blob = await fetchBlob(url, headers);
    onProgress?.(blob.size);
    await downloadContent(blob, fileName, mimeType);
  },
};
