// An in-memory expo-file-system that throws where the native module does.
import { posix } from 'node:path';

export const Paths = { document: { uri: 'file:///documents' }, cache: { uri: 'file:///cache' } };

export const disk = { contentsByUri: new Map(), directoryUris: new Set(), isFull: false };

export function resetDisk() {
  disk.contentsByUri = new Map();
  disk.directoryUris = new Set([Paths.document.uri, Paths.cache.uri]);
  disk.isFull = false;
}

class Entry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  get name() {
    return posix.basename(this.uri);
  }

  get parentDirectory() {
    return new Directory(posix.dirname(this.uri));
  }

  requireExistence() {
    if (!this.exists) {
      throw new Error(`${this.uri} does not exist`);
    }
  }
}

export class Directory extends Entry {
  get exists() {
    return disk.directoryUris.has(this.uri);
  }

  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) {
      throw new Error(`${this.uri} already exists`);
    }
    if (!this.exists) {
      if (intermediates) {
        this.parentDirectory.create({ intermediates, idempotent: true });
      }
      this.parentDirectory.requireExistence();
      disk.directoryUris.add(this.uri);
    }
  }

  list() {
    this.requireExistence();
    const files = [...disk.contentsByUri.keys()].map((uri) => new File(uri));
    const directories = [...disk.directoryUris].map((uri) => new Directory(uri));
    return [...files, ...directories].filter((entry) => entry.parentDirectory.uri === this.uri);
  }
}

export class File extends Entry {
  get exists() {
    return disk.contentsByUri.has(this.uri);
  }

  async text() {
    this.requireExistence();
    return disk.contentsByUri.get(this.uri);
  }

  /** Like the native method, it truncates the file before it can fail. */
  write(content) {
    this.parentDirectory.requireExistence();
    disk.contentsByUri.set(this.uri, '');
    if (disk.isFull) {
      throw new Error('ENOSPC');
    }
    disk.contentsByUri.set(this.uri, content);
  }

  delete() {
    this.requireExistence();
    disk.contentsByUri.delete(this.uri);
  }

  moveSync(destination, { overwrite } = {}) {
    destination.parentDirectory.requireExistence();
    if (destination.exists && !overwrite) {
      throw new Error(`${destination.uri} already exists`);
    }
    const content = disk.contentsByUri.get(this.uri);
    this.delete();
    disk.contentsByUri.set(destination.uri, content);
  }

  async move(destination, options) {
    await new Promise((resolve) => setTimeout(resolve));
    this.moveSync(destination, options);
  }
}
