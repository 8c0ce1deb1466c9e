// What backups and reminders need done while an academy is open.
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useBackupLog } from '@/state/backupLog.js';
import { useProgress } from '@/state/progress.js';
import { openSheet } from '@/ui/index.js';
import { RestoredSheet } from './RestoredSheet.jsx';

/** The screens that were open belong to the old records, so a restore ends on Home. */
export function useRestoreFollowUp() {
  const justRestored = useBackupLog((log) => log.justRestored);
  const restoring = useProgress((work) => work.step === 'restoring');
  useEffect(() => {
    if (!justRestored || restoring) return;
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
    openSheet(RestoredSheet, justRestored);
  }, [justRestored, restoring]);
}
