// How much a spreadsheet may hold.
import { Refusal } from '../../rules/refusal.js';

const MEGABYTE = 1024 * 1024;
const MAX_BACKUP_MB = 10;
export const MOST_UNPACKED = 100 * MEGABYTE;
const MOST_ROWS = 10_000;

export function checkFileSize(size) {
  if (size > MAX_BACKUP_MB * MEGABYTE) throw new Refusal('importTooLarge', { most: MAX_BACKUP_MB });
}

/** Stops early at a file that is too long even if every other line is a total or a header. */
export function checkLineCount(count) {
  checkRowCount(count / 2);
}

export function checkRowCount(count) {
  if (count > MOST_ROWS) throw new Refusal('importTooLong');
}
