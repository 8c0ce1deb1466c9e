// The pieces from which each input's rules are declared once, for its form and for its write.
import * as v from 'valibot';
import { parsePastDay } from './days.js';
import { parseAmount, parseWholeNumber } from './money.js';
import { Refusal } from './refusal.js';
import { cleanText } from './text.js';

// A schema's issue carries only a string, so the refusal travels in it as JSON.
export function refusalToIssue({ code, values }) {
  return JSON.stringify({ code, values });
}

export function issueToRefusal(issueMessage) {
  const { code, values } = JSON.parse(issueMessage);
  return new Refusal(code, values);
}

/** `{ value }` if `read` accepts, `{ refusal }` if it refuses. Any other error is thrown. */
export function tryParse(read) {
  try {
    return { value: read() };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error };
    throw error;
  }
}

/** A field that `read` turns into its stored value, or refuses. A missing field reads as ''. */
export function parsedBy(read) {
  return v.pipe(
    v.nullish(v.unknown(), ''),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const { value, refusal } = tryParse(() => read(dataset.value));
      if (!refusal) return value;
      addIssue({ message: refusalToIssue(refusal) });
      return NEVER;
    }),
  );
}

/** A rule over several fields, reported beside the last of them. */
export function crossFieldRule(fields, holds, code, values) {
  const paths = fields.map((field) => [field]);
  return v.forward(v.partialCheck(paths, holds, refusalToIssue({ code, values })), paths.at(-1));
}

export function checkLength(text, most) {
  if (text.length > most) throw new Refusal('tooLong', { most });
  return text;
}

export function requiredText(most, missing = 'nameMissing') {
  return parsedBy((typed) => {
    if (cleanText(typed) === '') throw new Refusal(missing);
    return checkLength(cleanText(typed), most);
  });
}

export function optionalText(most) {
  return parsedBy((typed) => checkLength(cleanText(typed), most) || null);
}

export function wholeBetween(least, most) {
  return parsedBy((typed) => {
    const number = parseWholeNumber(typed);
    if (number < least || number > most) throw new Refusal('outOfRange', { least, most });
    return number;
  });
}

export function oneOf(choices, fallback) {
  return parsedBy((typed) => {
    const choice = typed === '' ? fallback : typed;
    if (!choices.includes(choice)) throw new Refusal('choiceMissing');
    return choice;
  });
}

export const amountField = parsedBy(parseAmount);

export const optionalAmountField = parsedBy((typed) =>
  cleanText(typed) ? parseAmount(typed) : null,
);

export function pastDayField(today) {
  return parsedBy((day) => parsePastDay(day || today, today));
}

/** What was typed, as it will be stored. Throws the first refusal. */
export function parseInput(schema, typed) {
  const result = v.safeParse(schema, typed, { abortEarly: true });
  if (!result.success) throw issueToRefusal(result.issues[0].message);
  return result.output;
}

export const LONGEST_NAME = 80;

export const reasonField = optionalText(200);

export const reasonSchema = v.object({ reason: reasonField });

export const numberSet = parsedBy((numbers) => [...new Set(numbers)].sort((a, b) => a - b));
