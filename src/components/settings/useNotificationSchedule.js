// Keeps the notifications scheduled, and opens the screen for one that is tapped.
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { runAction } from '@/components/common/actions.js';
import { onNotificationTap } from '@/device/notifications';
import { NOTIFICATIONS } from '@/rules/notifications.js';
import { useDatabase } from '@/state/database.js';
import { rescheduleNotifications } from '@/state/notifications.js';
import { usePreferences } from '@/state/preferences.js';

export function useNotificationSchedule() {
  const { language, reminders } = usePreferences();
  const feeDay = useDatabase((state) => state.academy?.feeDay);
  const starting = useRef(true);
  useEffect(() => {
    runAction(() => rescheduleNotifications({ starting: starting.current }));
    starting.current = false;
  }, [feeDay, language, reminders]);
  useEffect(
    () => onNotificationTap((kind) => router.navigate(NOTIFICATIONS[kind]?.opens ?? '/')),
    [],
  );
}
