// How much a roster may hold.
import { Refusal } from '../refusal.js';

const MEGABYTE = 1024 * 1024;
const MOST_MEGABYTES = 10;
export const MOST_UNPACKED = 100 * MEGABYTE;
export const MOST_ROWS = 10_000;

export function checkFileSize(size) {
  if (size > MOST_MEGABYTES * MEGABYTE)
    throw new Refusal('rosterTooLarge', { most: MOST_MEGABYTES });
}

export function checkRowCount(count) {
  if (count > MOST_ROWS) throw new Refusal('rosterTooLong');
}
