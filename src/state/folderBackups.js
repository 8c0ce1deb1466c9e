// The daily backup to a folder that the owner picked. Only files that the log lists are ever deleted.
import { saveArchive } from '../data/backup/create.js';
import { STAGING } from '../db/fileStore.js';
import { fileStore } from '../device/fileStore';
import { copyToFolder, deleteFolderFile, folderFileSize } from '../device/folders';
import { backupFileName } from '../rules/backup.js';
import { copiesToKeep } from '../rules/copies.js';
import { updateBackupLog, useBackupLog } from './backupLog.js';
import { currentMoment } from './copies.js';
import { usePreferences } from './preferences.js';

function updateBackups(change) {
  return updateBackupLog(({ folder }) => ({
    folder: folder && { ...folder, backups: change(folder.backups) },
  }));
}

export function setBackupFolder({ uri, name }) {
  return updateBackupLog(({ folder, problem }) => ({
    problem: problem === 'folder' ? null : problem,
    // Android starts a name with its storage's, as in "primary:Documents".
    folder: {
      uri,
      name: name.replace(/^[\w-]+:(?=.)/, ''),
      backups: folder?.uri === uri ? folder.backups : [],
    },
    folderOffered: true,
    folderTurnedOff: false,
  }));
}

export function turnOffFolderBackups() {
  return updateBackupLog(({ problem }) => ({
    folder: null,
    folderTurnedOff: true,
    problem: problem === 'folder' ? null : problem,
  }));
}

/** This academy's finished backups in the folder, newest first. */
export function folderBackupsOf(folder, academy) {
  return folder?.backups.filter((backup) => backup.academy === academy.uuid && backup.done) ?? [];
}

export function needsFolderBackup({ folder }, academy, today) {
  return folder !== null && !folderBackupsOf(folder, academy)[0]?.madeAt.startsWith(today);
}

async function thinFolder(academy) {
  const { folder } = useBackupLog.getState();
  const kept = copiesToKeep(folderBackupsOf(folder, academy));
  const surplus = (folder?.backups ?? []).filter(
    (backup) => backup.academy === academy.uuid && !kept.includes(backup),
  );
  for (const { uri, size, done } of surplus) {
    // A file of another size is no longer the one that we wrote.
    if (!done || folderFileSize(uri) === size) deleteFolderFile(uri);
  }
  await updateBackups((backups) => backups.filter((backup) => !surplus.includes(backup)));
}

export async function backUpToFolder(snapshot, report) {
  const { folder } = useBackupLog.getState();
  if (!folder) return;
  const madeAt = currentMoment();
  const name = backupFileName(madeAt, 'Qalamdan-daily');
  await saveArchive(
    fileStore,
    snapshot,
    { folder: STAGING, name, madeAt, preferences: usePreferences.getState() },
    report,
  );
  const file = await fileStore.locate(STAGING, name);
  // It is listed before it is written, so that half a file is cleared away by the next backup.
  const backup = { academy: snapshot.outline.uuid, madeAt, size: file.size, done: false };
  const onCreate = (uri) =>
    updateBackups((backups) => [
      { ...backup, uri },
      ...backups.filter((other) => other.uri !== uri),
    ]);
  await copyToFolder({ file, name, mimeType: 'application/zip' }, folder, { onCreate, report });
  await updateBackups((backups) =>
    backups.map((one, index) => (index === 0 ? { ...one, done: true } : one)),
  );
  await thinFolder(snapshot.outline);
}
