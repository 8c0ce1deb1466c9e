// The owner's own reminders: when each comes, and which screen it opens.

import { shiftDay, weekdayOf } from './days.js';

export const BACKUP_WEEKDAY = 0;

export const NOTIFICATIONS = {
  feeDay: { defaultTime: '09:00', opens: '/dues' },
  backup: { defaultTime: '19:00', opens: '/settings/backup' },
};

/** Those that are switched on, each with a `day` of the month or a `weekday` (0 for Sunday). */
export function planNotifications(choices, feeDay) {
  const days = { feeDay: { day: feeDay }, backup: { weekday: BACKUP_WEEKDAY } };
  return Object.keys(NOTIFICATIONS)
    .filter((kind) => choices[kind].on)
    .map((kind) => {
      const [hour, minute] = choices[kind].time.split(':').map(Number);
      return { kind, hour, minute, ...days[kind] };
    });
}

/** Android delivers a notification some time after it is due, so one due in the last day may be waiting. */
export function mayBeLate({ day, weekday }, today) {
  return [today, shiftDay(today, -1)].some((date) =>
    day ? Number(date.slice(8)) === day : weekdayOf(date) === weekday,
  );
}
