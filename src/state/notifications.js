// Keeps the phone's notifications in step with the fee day, the language and the owner's choices.
import { create } from 'zustand';
import { scheduleOnly } from '../device/notifications';
import { recall, retain } from '../device/storage.js';
import { takingTurns } from '../lib/queue.js';
import { planReminders } from '../rules/notifications.js';
import { useBooks } from './database.js';
import { prefer, usePreferences } from './preferences.js';
import { wordsNow } from './useLocale.js';

const ASKED = 'notificationsAsked';

/** `permission` is 'allowed', 'denied' or 'unsupported', once the phone has said. */
export const useNotifications = create(() => ({ permission: null }));

async function schedule(askAgain) {
  const { academy } = useBooks.getState();
  if (!academy) return;
  const { t } = wordsNow();
  const planned = planReminders(usePreferences.getState().reminders, academy.feeDay).map((one) => ({
    ...one,
    title: t(`ownReminders.${one.kind}.title`),
    body: t(`ownReminders.${one.kind}.body`),
  }));
  const ask = planned.length > 0 && (askAgain || !(await recall(ASKED)));
  const permission = await scheduleOnly(planned, { channelName: t('ownReminders.title'), ask });
  useNotifications.setState({ permission });
  if (ask) await retain(ASKED, true);
}

const inTurn = takingTurns();

/** Runs take turns, so the newest settings are the last to be scheduled. */
export function rescheduleReminders({ askAgain = false } = {}) {
  return inTurn(() => schedule(askAgain));
}

/** `change` has `on` or `time`. Switching one on asks for permission again, if the phone allows. */
export async function chooseReminder(kind, change) {
  const { reminders } = usePreferences.getState();
  await prefer({ reminders: { ...reminders, [kind]: { ...reminders[kind], ...change } } });
  if (change.on) await rescheduleReminders({ askAgain: true });
}
