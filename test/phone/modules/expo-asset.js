// A bundled file. It is copied to the cache once, and that copy is never looked at again.
import fs from 'node:fs';
import { disk, onDisk } from '../disk.js';

const byPhone = new Map();

export class Asset {
  localUri = null;
  downloaded = false;

  static fromModule() {
    if (!byPhone.has(disk.root)) byPhone.set(disk.root, new Asset());
    return byPhone.get(disk.root);
  }

  async downloadAsync() {
    if (this.downloaded) return this;
    const file = onDisk('cache', 'ExponentAsset');
    fs.writeFileSync(file, 'bundled');
    return Object.assign(this, { localUri: `file://${file}`, downloaded: true });
  }
}
