// The pieces from which each input's rules are declared once, for its form and for its write.
import * as v from 'valibot';
import { readPastDay } from './days.js';
import { readAmount, readWhole } from './money.js';
import { Refusal } from './refusal.js';
import { tidy } from './text.js';

// A schema's issue carries only a string, so the refusal travels in it as JSON.
export function asIssue({ code, values }) {
  return JSON.stringify({ code, values });
}

export function refusalIn(issueMessage) {
  const { code, values } = JSON.parse(issueMessage);
  return new Refusal(code, values);
}

/** `{ value }` if `read` accepts, `{ refusal }` if it refuses. Any other error is thrown. */
export function tryReading(read) {
  try {
    return { value: read() };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error };
    throw error;
  }
}

/** A field that `read` turns into its stored value, or refuses. A missing field reads as ''. */
export function readBy(read) {
  return v.pipe(
    v.nullish(v.unknown(), ''),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const { value, refusal } = tryReading(() => read(dataset.value));
      if (!refusal) return value;
      addIssue({ message: asIssue(refusal) });
      return NEVER;
    }),
  );
}

/** A rule over several fields, reported beside the last of them. */
export function together(fields, holds, code, values) {
  const paths = fields.map((field) => [field]);
  return v.forward(v.partialCheck(paths, holds, asIssue({ code, values })), paths.at(-1));
}

export function limited(text, most) {
  if (text.length > most) throw new Refusal('tooLong', { most });
  return text;
}

export function requiredText(most, missing = 'nameMissing') {
  return readBy((typed) => {
    if (tidy(typed) === '') throw new Refusal(missing);
    return limited(tidy(typed), most);
  });
}

export function optionalText(most) {
  return readBy((typed) => limited(tidy(typed), most) || null);
}

export function wholeBetween(least, most) {
  return readBy((typed) => {
    const number = readWhole(typed);
    if (number < least || number > most) throw new Refusal('outOfRange', { least, most });
    return number;
  });
}

export function oneOf(choices, fallback) {
  return readBy((typed) => {
    const choice = typed === '' ? fallback : typed;
    if (!choices.includes(choice)) throw new Refusal('choiceMissing');
    return choice;
  });
}

export const amountField = readBy(readAmount);

export function pastDayField(today) {
  return readBy((day) => readPastDay(day || today, today));
}

/** What was typed, as it will be stored. Throws the first refusal. */
export function accept(schema, typed) {
  const result = v.safeParse(schema, typed, { abortEarly: true });
  if (!result.success) throw refusalIn(result.issues[0].message);
  return result.output;
}

export const LONGEST_NAME = 80;

export const reasonField = optionalText(200);

export const reasonEntry = v.object({ reason: reasonField });

export const numberSet = readBy((numbers) => [...new Set(numbers)].sort((a, b) => a - b));
