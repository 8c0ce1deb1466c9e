// Keeps the phone's notifications in step with the fee day, the language and the owner's choices.
import { create } from 'zustand';
import { replaceNotifications } from '../device/notifications';
import { readStored, saveStored } from '../device/storage.js';
import { createQueue } from '../lib/queue.js';
import { mayBeLate, planNotifications } from '../rules/notifications.js';
import { useDatabase } from './database.js';
import { getLocale } from './locale.js';
import { savePreferences, usePreferences } from './preferences.js';

const ASKED = 'notificationsAsked';

/** `permission` is 'allowed', 'denied' or 'unsupported', once the phone has said. */
export const useNotifications = create(() => ({ permission: null }));

async function schedule({ askAgain, starting }) {
  const { academy, today } = useDatabase.getState();
  if (!academy) return;
  const { t } = getLocale();
  const planned = planNotifications(usePreferences.getState().reminders, academy.feeDay).map(
    (one) => ({
      ...one,
      title: t(`notifications.${one.kind}.title`),
      body: t(`notifications.${one.kind}.body`),
    }),
  );
  const ask = planned.length > 0 && (askAgain || !(await readStored(ASKED)));
  const permission = await replaceNotifications(planned, {
    channelName: t('notifications.title'),
    ask,
    // Force-stopping the app drops its alarms but leaves them listed, so each start sets them again.
    renew: planned.filter((one) => starting && !mayBeLate(one, today)).map(({ kind }) => kind),
  });
  useNotifications.setState({ permission });
  if (ask) await saveStored(ASKED, true);
}

const enqueue = createQueue();

/** Runs take turns, so the newest settings are the last to be scheduled. */
export function rescheduleNotifications(options = {}) {
  return enqueue(() => schedule(options));
}

/** `change` has `on` or `time`. Switching one on asks for permission again, if the phone allows. */
export async function updateNotification(kind, change) {
  const { reminders } = usePreferences.getState();
  await savePreferences({ reminders: { ...reminders, [kind]: { ...reminders[kind], ...change } } });
  if (change.on) await rescheduleNotifications({ askAgain: true });
}
