// The figures that govern backups, and when Home asks for a new one.
import * as v from 'valibot';
import { LAST_RECEIPT_NO } from './academy.js';
import { shiftDay } from './days.js';
import { wholeBetween } from './inputs.js';
import { Refusal } from './refusal.js';

/** 2,000 students with three years of records and a photo each come to about 150 MB. */
const MAX_BACKUP_MB = 500;

export const BACKUP_DUE_AFTER = { days: 7, payments: 20 };

export function backupFileName(madeAt, prefix = 'Qalamdan') {
  return `${prefix}-${madeAt.replace(' ', '-').replace(':', '')}.zip`;
}

export function checkBackupSize(bytes) {
  if (bytes > MAX_BACKUP_MB * 1e6) throw new Refusal('backupTooLarge', { most: MAX_BACKUP_MB });
}

/** `payments` were taken `since` the day a copy last left the phone, or the first day here. */
export function needsBackup({ since, payments, hasStudents }, today) {
  // A day still to come was written by a wrong clock, and must not put the next copy off.
  const stale = since > today || shiftDay(since, BACKUP_DUE_AFTER.days) <= today;
  return Boolean(hasStudents) && (stale || payments >= BACKUP_DUE_AFTER.payments);
}

/** The last receipt given out on the old phone, which cannot be below the backup's own. */
export function lastReceiptSchema({ nextReceiptNo }) {
  return v.object({ lastReceiptNo: wholeBetween(nextReceiptNo - 1, LAST_RECEIPT_NO - 1) });
}
