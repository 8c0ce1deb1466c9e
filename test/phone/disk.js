// The fake phone's storage: a real folder, new for each test.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** `unflushed` has the files written through the File API, which never syncs. */
export const disk = { root: null, freeBytes: 0, unflushed: new Set() };

export function onDisk(...parts) {
  return path.join(disk.root, ...parts);
}

export function removeDisk() {
  if (disk.root) fs.rmSync(disk.root, { recursive: true, force: true });
}

export function freshDisk() {
  removeDisk();
  disk.root = fs.mkdtempSync(path.join(os.tmpdir(), 'qalamdan-phone-'));
  disk.freeBytes = 8e9;
  disk.unflushed.clear();
  for (const folder of ['document/SQLite', 'cache', 'outside', 'provider'])
    fs.mkdirSync(onDisk(folder), { recursive: true });
}

/** The battery is pulled: what was never flushed comes back empty. */
export function cutPower() {
  for (const file of disk.unflushed) if (fs.existsSync(file)) fs.truncateSync(file);
}
