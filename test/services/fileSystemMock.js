// An in-memory expo-file-system. Like the native module, it throws for a missing parent directory,
// for deleting a missing path and for moving onto an existing file without `overwrite`.

export const files = new Map();
export const directories = new Set();
export const Paths = {};

let writeCount = 0;

export function resetFileSystem() {
  files.clear();
  directories.clear();
  Object.assign(Paths, { document: 'file:///documents', cache: 'file:///cache' });
}

function joinUri(segments) {
  return segments.map((segment) => segment.uri ?? segment).join('/');
}

function getParentUri(uri) {
  return uri.slice(0, uri.lastIndexOf('/'));
}

function requireCondition(condition, message) {
  if (!condition) {
    throw new Error(message);
  }
}

export class File {
  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return files.has(this.uri);
  }

  get lastModified() {
    return files.get(this.uri).lastModified;
  }

  write(content, { encoding = 'utf8' } = {}) {
    requireCondition(directories.has(getParentUri(this.uri)), `${this.uri} has no parent`);
    writeCount += 1;
    files.set(this.uri, { content, encoding, lastModified: writeCount });
  }

  moveSync(destination, { overwrite = false } = {}) {
    requireCondition(overwrite || !destination.exists, `${destination.uri} already exists`);
    files.set(destination.uri, files.get(this.uri));
    this.delete();
  }

  delete() {
    requireCondition(this.exists, `${this.uri} does not exist`);
    files.delete(this.uri);
  }
}

export class Directory {
  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return directories.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    requireCondition(idempotent || !this.exists, `${this.uri} already exists`);
    directories.add(this.uri);
  }

  list() {
    requireCondition(this.exists, `${this.uri} does not exist`);
    return [...files.keys()]
      .filter((uri) => getParentUri(uri) === this.uri)
      .map((uri) => new File(uri));
  }

  delete() {
    this.list().forEach((file) => file.delete());
    directories.delete(this.uri);
  }
}
