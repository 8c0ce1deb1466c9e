// Keeps the notifications scheduled, and opens the screen for one that is tapped.
import { router } from 'expo-router';
import { useEffect } from 'react';
import { tryAndTell } from '@/components/common/actions.js';
import { onNotificationTap } from '@/device/notifications';
import { REMINDERS } from '@/rules/notifications.js';
import { useBooks } from '@/state/database.js';
import { rescheduleReminders } from '@/state/notifications.js';
import { usePreferences } from '@/state/preferences.js';

export function useOwnReminders() {
  const { language, reminders } = usePreferences();
  const feeDay = useBooks((books) => books.academy?.feeDay);
  useEffect(() => void tryAndTell(rescheduleReminders), [feeDay, language, reminders]);
  useEffect(() => onNotificationTap((kind) => router.navigate(REMINDERS[kind]?.opens ?? '/')), []);
}
