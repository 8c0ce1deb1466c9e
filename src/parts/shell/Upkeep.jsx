// What the app does by itself while it is open: bills a new day, checks Pro, resumes a form.
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { dayHasTurned, turnToToday, useBooks } from '../../state/books.js';
import { recheckEntitlement } from '../../state/pro.js';
import { recoverStudentForm } from '../../state/studentPhotos.js';
import { tryAndTell } from '../attempts.js';
import { askAboutDate } from './ClockAdvice.jsx';

const CLOCK_CHECK_MS = 5000;

async function resumeStudentForm() {
  const form = await recoverStudentForm();
  if (form) router.push({ pathname: '/student/form', params: { id: form.studentId } });
}

export function Upkeep() {
  const dateInDoubt = useBooks((books) => books.dateInDoubt);

  useEffect(() => {
    tryAndTell(recheckEntitlement);
    tryAndTell(resumeStudentForm);
    const clock = setInterval(() => dayHasTurned() && tryAndTell(turnToToday), CLOCK_CHECK_MS);
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') [turnToToday, recheckEntitlement].forEach((job) => tryAndTell(job));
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
