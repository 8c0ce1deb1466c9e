// What backups and reminders need done while an academy is open.
import { router } from 'expo-router';
import { useEffect } from 'react';
import { onNotificationTap } from '../../device/notifications';
import { REMINDERS } from '../../rules/ownReminders.js';
import { useBackupLog } from '../../state/backupLog.js';
import { useBooks } from '../../state/books.js';
import { useLongWork } from '../../state/longWork.js';
import { rescheduleReminders } from '../../state/ownReminders.js';
import { usePreferences } from '../../state/preferences.js';
import { raiseSheet } from '../../ui/index.js';
import { tryAndTell } from '../attempts.js';
import { RestoredSheet } from './RestoredSheet.jsx';

export function useOwnReminders() {
  const { language, reminders } = usePreferences();
  const feeDay = useBooks((books) => books.academy?.feeDay);
  useEffect(() => void tryAndTell(rescheduleReminders), [feeDay, language, reminders]);
  useEffect(() => onNotificationTap((kind) => router.navigate(REMINDERS[kind]?.opens ?? '/')), []);
}

/** The screens that were open belong to the old records, so a restore ends on Home. */
export function useRestoreFollowUp() {
  const justRestored = useBackupLog((log) => log.justRestored);
  const restoring = useLongWork((work) => work.step === 'restoring');
  useEffect(() => {
    if (!justRestored || restoring) return;
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
    raiseSheet(RestoredSheet, justRestored);
  }, [justRestored, restoring]);
}
