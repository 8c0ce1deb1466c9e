// What the app does by itself while it is open: bills a new day, checks Pro, resumes a form,
// schedules reminders and follows up a restore.
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { startCountingDays } from '../../state/backups.js';
import { dayHasTurned, turnToToday, useBooks } from '../../state/books.js';
import { rescheduleReminders } from '../../state/ownReminders.js';
import { recheckEntitlement } from '../../state/pro.js';
import { recoverStudentForm } from '../../state/studentPhotos.js';
import { tryAndTell } from '../attempts.js';
import { useOwnReminders, useRestoreFollowUp } from '../backup/upkeep.js';
import { askAboutDate } from './ClockAdvice.jsx';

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
