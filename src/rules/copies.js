// When an automatic copy is due, and which of the earlier ones are kept.
import dayjs from 'dayjs';
import { groupBy } from '../lib/lists.js';
import { monthOf, shiftDay, weekdayOf } from './days.js';

/** Only days, weeks and months that have a copy count, so neither a holiday nor a wrong clock empties the list. */
export const COPIES_KEPT = { days: 7, weeks: 5, months: 6, beforeActions: 5, megabytes: 500 };

const KEPT_AT_ANY_SIZE = 2;
const SPARE_BYTES = 100e6;
const REFRESH_MINUTES = 60;

const dayOfCopy = ({ madeAt }) => madeAt.slice(0, 10);
const weekOfCopy = (copy) => shiftDay(dayOfCopy(copy), -weekdayOf(dayOfCopy(copy)));
const isDaily = ({ reason = 'daily' }) => reason === 'daily';

function newestOfEach(copies, keyOf, most) {
  return [...groupBy(copies, keyOf).values()].slice(0, most).map(([newest]) => newest);
}

/**
 * Of `copies`, newest first, those to keep. One that is `irreplaceable` has a payment that the
 * records lack, and is kept whatever its age or size.
 */
export function copiesToKeep(copies) {
  const daily = copies.filter(isDaily);
  const lastWeek = newestOfEach(copies, dayOfCopy, COPIES_KEPT.days).map(dayOfCopy);
  const beforeActions = copies.filter(
    (copy) => !isDaily(copy) && lastWeek.includes(dayOfCopy(copy)),
  );
  const wanted = new Set([
    ...newestOfEach(daily, dayOfCopy, COPIES_KEPT.days),
    ...newestOfEach(daily, weekOfCopy, COPIES_KEPT.weeks),
    ...newestOfEach(daily, ({ madeAt }) => monthOf(madeAt), COPIES_KEPT.months),
    ...beforeActions.slice(0, COPIES_KEPT.beforeActions),
  ]);
  let used = 0;
  return copies
    .filter((copy) => copy.irreplaceable || wanted.has(copy))
    .filter((copy, index) => {
      if (copy.irreplaceable) return true;
      used += copy.size;
      return index < KEPT_AT_ANY_SIZE || used <= COPIES_KEPT.megabytes * 1e6;
    });
}

/** Whether writing `bytes` leaves the phone enough room to go on working. */
export function hasRoomFor(bytes, freeBytes) {
  return freeBytes - bytes >= SPARE_BYTES;
}

/** `changedOn` is the last day with a change that no copy has. The day's copy is made afresh at most hourly. */
export function needsCopy({ copies: [newest], changedOn }, academy, now) {
  if (newest?.outline.uuid !== academy.uuid) return true;
  const age = dayjs(now).diff(newest.madeAt, 'minute');
  const fresh =
    isDaily(newest) && now.startsWith(dayOfCopy(newest)) && age >= 0 && age < REFRESH_MINUTES;
  return changedOn !== null && !fresh;
}

/** A copy that only catches up with an earlier day's changes is that day's. */
export function dailyCopyTime(changedOn, now) {
  return changedOn !== null && changedOn < now.slice(0, 10) ? `${changedOn} 23:59` : now;
}
