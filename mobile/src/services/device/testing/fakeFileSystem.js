/** An in-memory expo-file-system, which throws where the native module does. */
export const bytesByUri = new Map();
const directoryUris = new Set();

export const Paths = { cache: 'file:///cache', document: 'file:///documents' };

function joinUri(segments) {
  return segments.map((segment) => segment.uri ?? segment).join('/');
}

function getParentUri(uri) {
  return uri.slice(0, uri.lastIndexOf('/'));
}

function prepareParentDirectory(uri, { intermediates } = {}) {
  const parent = new Directory(getParentUri(uri));
  if (parent.exists) return;
  if (!intermediates) throw new Error(`Directory ${parent.uri} does not exist`);
  parent.create({ intermediates });
}

export class File {
  static downloadFileAsync = jest.fn();

  constructor(...segments) {
    this.uri = joinUri(segments);
    this.name = this.uri.split('/').at(-1);
  }

  get exists() {
    return bytesByUri.has(this.uri);
  }

  get size() {
    return bytesByUri.get(this.uri).length;
  }

  create(options) {
    if (this.exists && !options?.overwrite) throw new Error(`File ${this.uri} already exists`);
    prepareParentDirectory(this.uri, options);
    bytesByUri.set(this.uri, new Uint8Array());
  }

  write(bytes) {
    if (!this.exists) this.create();
    bytesByUri.set(this.uri, bytes);
  }

  async bytes() {
    return bytesByUri.get(this.uri);
  }

  async move(destination) {
    destination.write(await this.bytes());
    this.delete();
  }

  delete() {
    if (!bytesByUri.delete(this.uri)) throw new Error(`File ${this.uri} does not exist`);
  }
}

export class Directory {
  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return Object.values(Paths).includes(this.uri) || directoryUris.has(this.uri);
  }

  create(options) {
    prepareParentDirectory(this.uri, options);
    directoryUris.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`Directory ${this.uri} does not exist`);
    return [...bytesByUri.keys()]
      .filter((uri) => getParentUri(uri) === this.uri)
      .map((uri) => new File(uri));
  }

  delete() {
    for (const uris of [bytesByUri, directoryUris]) {
      for (const uri of uris.keys()) {
        if (`${uri}/`.startsWith(`${this.uri}/`)) uris.delete(uri);
      }
    }
  }
}

/** Creates a file as another native module would, and returns `uri`. */
export function seedFile(uri, bytes = Uint8Array.of(0)) {
  prepareParentDirectory(uri, { intermediates: true });
  bytesByUri.set(uri, bytes);
  return uri;
}

export function resetFileSystem() {
  bytesByUri.clear();
  directoryUris.clear();
}
