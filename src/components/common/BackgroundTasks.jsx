// What the app does by itself while it is open: bills a new day, checks Pro, resumes a form,
// schedules reminders and follows up a restore.
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRestoreFollowUp } from '@/components/backup/useRestoreFollowUp.js';
import { askAboutDate } from '@/components/fees/ConfirmDateSheet.jsx';
import { usePinFollowUp } from '@/components/pin/useAutoLock.js';
import { useNotificationSchedule } from '@/components/settings/useNotificationSchedule.js';
import { initLastCopy } from '@/state/backup.js';
import { isNewDay, startDay } from '@/state/clock.js';
import { useDatabase } from '@/state/database.js';
import { getLocale } from '@/state/locale.js';
import { rescheduleNotifications } from '@/state/notifications.js';
import { recheckEntitlement } from '@/state/pro.js';
import { recoverStudentForm } from '@/state/studentPhotos.js';
import { showDialog } from '@/ui/index.js';
import { runAction } from './actions.js';

const CLOCK_CHECK_MS = 5000;
const ON_RETURN = [startDay, recheckEntitlement, rescheduleNotifications];

async function resumeStudentForm() {
  const form = await recoverStudentForm();
  if (!form) return;
  router.push({ pathname: '/student/form', params: { id: form.studentId } });
  const { t } = getLocale();
  if (form.pictureLost)
    showDialog({ title: t('picking.photoLost'), body: t('picking.photoLostWhy') });
}

export function BackgroundTasks() {
  const dateUnconfirmed = useDatabase((state) => state.dateUnconfirmed);
  useNotificationSchedule();
  useRestoreFollowUp();
  usePinFollowUp();

  useEffect(() => {
    runAction(recheckEntitlement);
    runAction(resumeStudentForm);
    runAction(initLastCopy);
    const clock = setInterval(() => isNewDay() && runAction(startDay), CLOCK_CHECK_MS);
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') ON_RETURN.forEach((job) => runAction(job));
    });
    return () => {
      clearInterval(clock);
      foreground.remove();
    };
  }, []);

  useEffect(() => {
    if (dateUnconfirmed) askAboutDate();
  }, [dateUnconfirmed]);

  return null;
}
