// A student's promise, or the way to note one.
import { TextButton } from '@/components/common/TextButton.jsx';
import { readPromisedDay } from '@/data/messages/promises.js';
import { useLocale } from '@/i18n/useLocale.js';
import { promiseState } from '@/rules/promises.js';
import { useToday } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import { openSheet } from '@/ui/index.js';
import { PromiseSheet } from './PromiseSheet.jsx';

const PROMISE_TONES = { coming: 'info', today: 'warn', missed: 'bad' };

/** The `title` and `tone` for a promised day, or for none. */
export function usePromiseLabel(promisedOn) {
  const { t, shortDay } = useLocale();
  const today = useToday();
  if (!promisedOn) return { title: t('promises.note'), tone: 'brand' };
  const state = promiseState(promisedOn, today);
  return {
    title: t(`promises.states.${state}`, { day: shortDay(promisedOn) }),
    tone: PROMISE_TONES[state],
  };
}

/** Draws nothing for a student who owes nothing. `onSaved` is called once a day has been noted. */
export function PromiseButton({ student, onSaved }) {
  const label = usePromiseLabel(useRead(readPromisedDay, student.id).data);
  if (student.owes === 0) return null;
  return (
    <TextButton
      {...label}
      icon="calendar-outline"
      onPress={() => openSheet(PromiseSheet, { studentId: student.id, onSaved })}
    />
  );
}
