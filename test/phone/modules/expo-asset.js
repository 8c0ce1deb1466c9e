// A bundled file, which has no `localUri` until it has been copied to the cache.
import fs from 'node:fs';
import { onDisk } from '../disk.js';

export class Asset {
  localUri = null;
  downloaded = false;

  static fromModule() {
    return new Asset();
  }

  async downloadAsync() {
    const file = onDisk('cache', 'ExponentAsset');
    fs.writeFileSync(file, 'bundled');
    return Object.assign(this, { localUri: `file://${file}`, downloaded: true });
  }
}
