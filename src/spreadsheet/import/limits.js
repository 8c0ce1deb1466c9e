// How much a spreadsheet may hold. The app's own export is held only to the limits for a file.
import { Refusal } from '../../rules/refusal.js';

export const MAX_STUDENTS = 10_000;
// Room for a total, a heading or an empty line beside every student.
export const MAX_LINES = 3 * MAX_STUDENTS;
export const MAX_COLUMNS = 150;
export const MAX_MB = { file: 100, text: 10, unpacked: 16 };

export function checkSize(bytes, most) {
  if (bytes > most * 1024 * 1024) throw new Refusal('importTooLarge', { most });
}
