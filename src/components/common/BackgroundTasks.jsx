// What the app does by itself while it is open: bills a new day, checks Pro, resumes a form,
// schedules reminders and follows up a restore.
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRestoreFollowUp } from '@/components/backup/useRestoreFollowUp.js';
import { askAboutDate } from '@/components/fees/ClockNotice.jsx';
import { useOwnReminders } from '@/components/settings/useNotificationSchedule.js';
import { startCountingDays } from '@/state/backup.js';
import { dayHasTurned, turnToToday, useBooks } from '@/state/database.js';
import { rescheduleReminders } from '@/state/notifications.js';
import { recheckEntitlement } from '@/state/pro.js';
import { recoverStudentForm } from '@/state/studentPhotos.js';
import { tryAndTell } from './actions.js';

const CLOCK_CHECK_MS = 5000;
const ON_RETURN = [turnToToday, recheckEntitlement, rescheduleReminders];

async function resumeStudentForm() {
  const form = await recoverStudentForm();
  if (form) router.push({ pathname: '/student/form', params: { id: form.studentId } });
}

export function Upkeep() {
  const dateInDoubt = useBooks((books) => books.dateInDoubt);
  useOwnReminders();
  useRestoreFollowUp();

  useEffect(() => {
    tryAndTell(recheckEntitlement);
    tryAndTell(resumeStudentForm);
    tryAndTell(startCountingDays);
    const clock = setInterval(() => dayHasTurned() && tryAndTell(turnToToday), CLOCK_CHECK_MS);
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') ON_RETURN.forEach((job) => tryAndTell(job));
    });
    return () => {
      clearInterval(clock);
      foreground.remove();
    };
  }, []);

  useEffect(() => {
    if (dateInDoubt) askAboutDate();
  }, [dateInDoubt]);

  return null;
}
