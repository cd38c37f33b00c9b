import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { sanitizeFileName } from './sanitizeFileName.js';

const TEMPORARY_DIRECTORY_NAME = 'temporary';

// The cache directories in which Expo modules write their unencrypted output.
const MODULE_DIRECTORY_NAMES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

/** Returns a File named `fileName`, not yet written, in a new directory of its own. */
export function allocateTemporaryFile(fileName) {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, sanitizeFileName(fileName));
}

/** Deletes the file at `uri`, unless the system already purged it from the cache. */
export function deleteTemporaryFile(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Deletes the unencrypted files that an earlier process left behind. Call it once, at start. */
export function clearTemporaryFiles() {
  for (const name of [TEMPORARY_DIRECTORY_NAME, ...MODULE_DIRECTORY_NAMES]) {
    try {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    } catch (error) {
      // The app must still start; the next start tries again.
      console.warn(`Could not delete cache directory '${name}'`, error);
    }
  }
}
