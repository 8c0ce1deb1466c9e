// Opens the sheet that follows a restore, and brings its question back until it is answered.
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useBackupLog } from '@/state/backupLog.js';
import { useDatabase } from '@/state/database.js';
import { useProgress } from '@/state/progress.js';
import { openSheet, useOverlays } from '@/ui/index.js';
import { RestoredSheet } from './RestoredSheet.jsx';

function askLastReceiptAgain() {
  const { lastReceiptUnknown, justRestored } = useBackupLog.getState();
  const free =
    !justRestored && !useOverlays.getState().sheet && !useDatabase.getState().dateUnconfirmed;
  if (lastReceiptUnknown && free) openSheet(RestoredSheet);
}

export function useRestoreFollowUp() {
  const justRestored = useBackupLog((log) => log.justRestored);
  const restoring = useProgress((work) => work.step === 'restoring');
  // Nothing can be saved until the date is confirmed, and that has a sheet of its own.
  const dateUnconfirmed = useDatabase((state) => state.dateUnconfirmed);
  const sheetOpen = useOverlays(({ sheet }) => justRestored !== null && sheet !== null);

  // The screens that were open belong to the old records, so a restore ends on Home.
  useEffect(() => {
    if (!justRestored || restoring) return;
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
  }, [justRestored, restoring]);

  useEffect(() => {
    if (justRestored && !restoring && !dateUnconfirmed && !sheetOpen)
      openSheet(RestoredSheet, justRestored);
  }, [justRestored, restoring, dateUnconfirmed, sheetOpen]);

  useEffect(() => {
    askLastReceiptAgain();
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && askLastReceiptAgain(),
    );
    return () => foreground.remove();
  }, []);
}
