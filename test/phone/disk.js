// The fake phone's storage: a real folder, new for each test.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const disk = { root: null };

export function onDisk(...parts) {
  return path.join(disk.root, ...parts);
}

export function removeDisk() {
  if (disk.root) fs.rmSync(disk.root, { recursive: true, force: true });
}

export function freshDisk() {
  removeDisk();
  disk.root = fs.mkdtempSync(path.join(os.tmpdir(), 'qalamdan-phone-'));
  for (const folder of ['document/SQLite', 'cache', 'outside'])
    fs.mkdirSync(onDisk(folder), { recursive: true });
}
