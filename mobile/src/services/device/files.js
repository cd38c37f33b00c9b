import { Directory, File, Paths } from 'expo-file-system';

function getRootDirectory(root) {
  if (root === 'documents') return Paths.document;
  if (root === 'cache') return Paths.cache;
  throw new Error(`root must be 'documents' or 'cache', received '${root}'`);
}

/** Creates or replaces the file at `path`, with its parent directories. */
async function writeBytes(root, path, bytes) {
  const file = new File(getRootDirectory(root), path);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
}

/** Returns the content of the file at `path`, or null if it does not exist. */
async function readBytes(root, path) {
  const file = new File(getRootDirectory(root), path);
  return file.exists ? file.bytes() : null;
}

/** Returns the names of the entries in `directoryPath`, or [] if it does not exist. */
async function listNames(root, directoryPath) {
  const directory = new Directory(getRootDirectory(root), directoryPath);
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

/** Deletes the file at `path`, if it exists. */
async function removeFile(root, path) {
  const file = new File(getRootDirectory(root), path);
  if (file.exists) file.delete();
}

export const files = { writeBytes, readBytes, listNames, removeFile };
