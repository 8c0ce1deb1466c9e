// What a notice to parents accepts.
import * as v from 'valibot';
import { holidaySchema } from './attendance.js';
import { parseDay } from './days.js';
import {
  checkLength,
  crossFieldRule,
  numberSet,
  oneOf,
  parseInput,
  parsedBy,
  tryParse,
} from './inputs.js';
import { Refusal } from './refusal.js';

const LONGEST_NOTE = 700;

/** All but 'other' have ready wording. */
export const NOTICE_TYPES = ['holiday', 'time', 'test', 'other'];

/** A holiday's `lastDate` is blank when it lasts one day. No `classIds` means everyone. */
export function noticeSchema(today) {
  return v.pipe(
    v.object({
      type: oneOf(NOTICE_TYPES),
      classIds: numberSet,
      date: parsedBy(parseDay),
      lastDate: parsedBy((day) => day && parseDay(day)),
      time: parsedBy(String),
      note: parsedBy((typed) => checkLength(typed.trim(), LONGEST_NOTE)),
    }),
    crossFieldRule(
      ['type', 'date'],
      ({ type, date }) => type === 'other' || date >= today,
      'pastDate',
    ),
    crossFieldRule(
      ['type', 'note'],
      ({ type, note }) => type !== 'other' || note !== '',
      'noticeEmpty',
    ),
  );
}

/** The holiday that a notice announces. Days that make no holiday are refused beside the last one. */
export function parseNoticeHoliday({ date, lastDate, classIds }) {
  const { value, refusal } = tryParse(() =>
    parseInput(holidaySchema, { first: date, last: lastDate, classIds }),
  );
  if (refusal) throw new Refusal(refusal.code, { ...refusal.values, field: 'lastDate' });
  return value;
}
