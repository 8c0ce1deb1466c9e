// expo-file-system over the pretend phone's disk.
import fs from 'node:fs';
import path from 'node:path';
import { onDisk } from '../disk.js';

class Entry {
  constructor(...parts) {
    this.path = path.join(...parts.map((part) => part.path ?? part.replace('file://', '')));
  }
  get uri() {
    return `file://${this.path}`;
  }
  get name() {
    return path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  write(content) {
    fs.writeFileSync(this.path, content);
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async base64() {
    return fs.readFileSync(this.path, 'base64');
  }
  async copy(destination, { overwrite } = {}) {
    fs.copyFileSync(this.path, destination.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }
  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
    this.path = destination.path;
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn(async () => new Directory(onDisk('outside')));
  create({ idempotent, intermediates } = {}) {
    if (!(idempotent && this.exists))
      fs.mkdirSync(this.path, { recursive: Boolean(intermediates) });
  }
  createFile(name) {
    const file = new File(this, name);
    file.write('');
    return file;
  }
}

export const Paths = {
  get document() {
    return new Directory(onDisk('document'));
  },
  get cache() {
    return new Directory(onDisk('cache'));
  },
};
