import { allocateTemporaryFile, deleteTemporaryFile } from './temporaryFiles.js';

/**
 * Calls `send` with a FormData part that holds `bytes`, and returns its result. React Native
 * uploads only from a URI, so an unencrypted file exists until `send` settles.
 */
async function withFormFile({ bytes, fileName, mimeType }, send) {
  const file = allocateTemporaryFile(fileName);
  try {
    file.write(bytes);
    return await send({ uri: file.uri, name: fileName, type: mimeType });
  } finally {
    deleteTemporaryFile(file.uri);
  }
}

export const upload = { withFormFile };
