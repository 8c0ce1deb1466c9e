// A promise is the day on which a parent has said they will pay.
import * as v from 'valibot';
import { parseDay } from './days.js';
import { parsedBy } from './inputs.js';
import { Refusal } from './refusal.js';

function comingDayField(today) {
  return parsedBy((day) => {
    if (parseDay(day) < today) throw new Refusal('pastDate');
    return day;
  });
}

export function promiseSchema(today) {
  return v.object({ date: comingDayField(today) });
}

export function promiseState(promisedOn, today) {
  if (promisedOn === today) return 'today';
  return promisedOn < today ? 'missed' : 'coming';
}
