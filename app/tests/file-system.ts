// A stand-in for expo-file-system, over a temporary folder.
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

class Entry {
  constructor(...parts) {
    this.uri = join(...parts.map((part) => part.uri ?? part));
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  create() {
    fs.mkdirSync(this.uri, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.uri).size;
  }
  create() {
    fs.mkdirSync(dirname(this.uri), { recursive: true });
    fs.writeFileSync(this.uri, '');
  }
  async move(to) {
    fs.renameSync(this.uri, to.uri);
  }
  open() {
    const { uri } = this;
    return {
      offset: 0,
      readBytes(length) {
        return new Uint8Array(fs.readFileSync(uri).subarray(this.offset, this.offset + length));
      },
      writeBytes: (bytes) => fs.appendFileSync(uri, bytes),
      close() {},
    };
  }
}

export const root = join(tmpdir(), `eme-phone-files-${process.pid}`);
export const FileMode = {};
export const Paths = { cache: new Directory(root, 'cache'), document: new Directory(root, 'documents') };
