import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { DeviceError } from './DeviceError.js';
import { allocateTemporaryFile, deleteTemporaryFile } from './temporaryFiles.js';

// On Android the receiving app may read a file after shareAsync resolves, so shared files remain
// until clearTemporaryFiles runs at the next start.

async function sharePdf({ html, fileName, widthPt, heightPt, marginPt }) {
  const { uri } = await printToFileAsync({
    html,
    // Android takes whole points, and would scale the text by the phone's font size.
    width: Math.round(widthPt),
    height: Math.round(heightPt),
    textZoom: 100,
    // iOS ignores the margins in the page's CSS, and Android ignores these.
    margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
  });
  const file = allocateTemporaryFile(fileName);
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf' });
}

async function shareBytes({ bytes, fileName, mimeType }) {
  const file = allocateTemporaryFile(fileName);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

/** expo-file-system reports a response's status only in the error message, and drops its body. */
function parseHttpStatus({ message }) {
  const match = /response has status:? (\d{3})/.exec(message);
  return match ? Number(match[1]) : undefined;
}

/** Streams `url` to a file and shares it. Throws DeviceError if the file is not received whole. */
async function shareDownload({ url, headers, fileName, mimeType, onProgress }) {
  const file = allocateTemporaryFile(fileName);
  try {
    await File.downloadFileAsync(url, file, {
      headers,
      onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
    });
  } catch (cause) {
    deleteTemporaryFile(file.uri);
    throw new DeviceError('DOWNLOAD_FAILED', { cause, status: parseHttpStatus(cause) });
  }
  await shareAsync(file.uri, { mimeType });
}

async function shareText(text) {
  await Share.share({ message: text });
}

export const share = { sharePdf, shareBytes, shareDownload, shareText };
