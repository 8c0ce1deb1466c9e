// How the backup log will stand once a restore has happened.
import { hasPaymentsNotIn } from '../data/backup/copies.js';
import { receiptCounters } from '../data/backup/restore.js';
import { fileStore } from '../device/fileStore';
import { lastCopyEntry } from './backup.js';
import { useBackupLog } from './backupLog.js';
import { refreshCopies } from './copies.js';
import { currentDay } from './database.js';

/** What is remembered of each academy that this phone has held, the one being replaced included. */
function rememberAcademies({ academy, lost }) {
  const { replacedAcademies, lastCopy, copies } = useBackupLog.getState();
  const uuid = academy?.uuid ?? lastCopy?.academy;
  if (!uuid) return replacedAcademies;
  // Where the counters cannot be read, the newest copy and the receipts still legible stand in.
  const copied = copies.find(({ outline }) => outline.uuid === uuid)?.outline.nextReceiptNo ?? 1;
  const lastIssuedNo = lost?.newest[0]?.receiptNo ?? 0;
  const counters = receiptCounters(
    academy ?? { lastIssuedNo, nextReceiptNo: Math.max(copied, lastIssuedNo + 1) },
  );
  return {
    ...replacedAcademies,
    [uuid]: { counters, lastCopy: lastCopy?.academy === uuid ? lastCopy : null },
  };
}

// Only a restore takes payments out of the records unasked, or brings them back. So only the newest
// copy can become irreplaceable, and only now can another stop being so.
async function markIrreplaceableCopies(staged) {
  const copies = [];
  for (const [index, copy] of (await refreshCopies()).entries()) {
    const inDoubt = index === 0 || copy.irreplaceable;
    copies.push(
      inDoubt
        ? { ...copy, irreplaceable: await hasPaymentsNotIn(fileStore, copy, staged.connection) }
        : copy,
    );
  }
  return copies;
}

function markNewestBackup(folder) {
  const newest = folder.backups.find(({ done }) => done);
  return {
    ...folder,
    backups: folder.backups.map((backup) =>
      backup === newest ? { ...backup, irreplaceable: true } : backup,
    ),
  };
}

export async function logAfterRestore(inspection, safetyCopy) {
  const { staged, here, lost, ownCopy, unreadable } = inspection;
  const { outline, manifest } = staged;
  const { folder, paymentsToEnter, lastReceiptUnknown } = useBackupLog.getState();
  const copies = await markIrreplaceableCopies(staged);
  const replacedAcademies = rememberAcademies(inspection);
  const newPhone = !ownCopy && here?.uuid !== outline.uuid;
  return {
    copies,
    replacedAcademies,
    folder: folder && lost?.count !== 0 ? markNewestBackup(folder) : folder,
    // A file that brings an academy to this phone is itself a backup that left its last one.
    lastCopy:
      replacedAcademies[outline.uuid]?.lastCopy ??
      lastCopyEntry(outline, manifest.madeAt.slice(0, 10), !ownCopy),
    justRestored: { newPhone, safetyCopy },
    lastReceiptUnknown:
      newPhone ||
      (unreadable && !inspection.academy) ||
      (lastReceiptUnknown && here?.uuid === outline.uuid),
    paymentsToEnter: unreadable && lost?.count > 0 ? lost : paymentsToEnter,
    changedOn: currentDay(),
    problem: null,
    startingAgain: false,
  };
}
