// Which number a message goes to, and who is reminded of what.
import { isLandline } from './phones.js';

/** The first of the student's numbers that can take a message, or null. */
export function messagePhone({ phoneKey, phoneKey2 }) {
  return [phoneKey, phoneKey2].find((number) => number && !isLandline(number)) ?? null;
}

/** The lists of those who owe. Leavers are in a list of their own. */
export const REMINDER_LISTS = {
  overdue: ({ status, overdue }) => status === 'active' && overdue > 0,
  pending: ({ status, overdue }) => status === 'active' && overdue === 0,
  all: ({ status }) => status === 'active',
  left: ({ status }) => status === 'left',
};

/** True of one who was reminded today, or whose promised day has yet to pass. */
export function isReminderHeldBack({ remindedOn, promisedOn }, today) {
  return remindedOn === today || (promisedOn !== null && promisedOn >= today);
}

/** Of some `open` dues, those that a reminder asks for: the overdue ones, or all if none is. */
export function duesToRemindOf(open) {
  const overdue = open.filter((due) => due.overdue);
  return overdue.length > 0 ? overdue : open;
}
