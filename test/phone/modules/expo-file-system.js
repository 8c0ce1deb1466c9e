// expo-file-system over the fake phone's disk.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import { disk, onDisk } from '../disk.js';
import { beforeChange, beforeWrite } from '../faults.js';

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

function stampWithPhoneTime(file) {
  fs.utimesSync(file, Date.now() / 1000, Date.now() / 1000);
}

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
    beforeChange();
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  get md5() {
    return this.exists ? createHash('md5').update(fs.readFileSync(this.path)).digest('hex') : null;
  }
  get lastModified() {
    return this.exists ? fs.statSync(this.path).mtimeMs : null;
  }
  create() {
    beforeWrite();
    fs.writeFileSync(this.path, '', { flag: 'wx' });
    disk.unflushed.add(this.path);
  }
  write(content, { append } = {}) {
    beforeWrite();
    fs.writeFileSync(this.path, content, { flag: append ? 'a' : 'w' });
  }
  /** As on iOS, the file has to exist. Writing does not empty it first. */
  open(mode) {
    const descriptor = fs.openSync(
      this.path,
      mode === FileMode.ReadOnly ? 'r' : fs.constants.O_WRONLY,
    );
    let pieces = 0;
    return {
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes));
      },
      writeBytes(bytes) {
        // One chance to fail half way is enough for a file.
        if ((pieces += 1) === 2) beforeWrite();
        fs.writeFileSync(descriptor, bytes);
      },
      close: () => {
        fs.closeSync(descriptor);
        if (mode !== FileMode.ReadOnly) stampWithPhoneTime(this.path);
      },
    };
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async base64() {
    return fs.readFileSync(this.path, 'base64');
  }
  async copy(destination, { overwrite } = {}) {
    beforeWrite();
    fs.copyFileSync(this.path, destination.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }
  async move(destination, { overwrite } = {}) {
    if (destination.exists && !overwrite) throw new Error('Destination already exists');
    if (destination.exists) destination.delete();
    beforeChange();
    fs.renameSync(this.path, destination.path);
    if (disk.unflushed.delete(this.path)) disk.unflushed.add(destination.path);
    this.path = destination.path;
    stampWithPhoneTime(this.path);
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn(async () => new Directory(onDisk('outside')));
  create({ idempotent, intermediates } = {}) {
    if (!(idempotent && this.exists))
      fs.mkdirSync(this.path, { recursive: Boolean(intermediates) });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
  /** Where the name is taken, Android numbers the new file and iOS throws. */
  createFile(name) {
    const file = new File(this, name);
    if (file.exists && Platform.OS === 'android')
      return this.createFile(name.replace('.', ' (1).'));
    file.create();
    return file;
  }
}

export const Paths = {
  get availableDiskSpace() {
    return disk.freeBytes;
  },
  get document() {
    return new Directory(onDisk('document'));
  },
  get cache() {
    return new Directory(onDisk('cache'));
  },
};
