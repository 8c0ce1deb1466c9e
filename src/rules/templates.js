// Message templates: their kinds, their placeholders, and how one is filled in.
import * as v from 'valibot';
import { checkLength, parsedBy } from './inputs.js';
import { Refusal } from './refusal.js';
import { cleanText } from './text.js';

const PLACEHOLDER = /\{([^{}]*)\}/g;
const ANY_BRACES = /\{+[^{}\s]*\}*|[^{}\s]*\}+/g;
const OPTIONAL_PHRASE = /\[([^\]]*)\]/g;
const LONGEST_TEMPLATE = 1000;
const ALWAYS_FILLED = ['student', 'father', 'class', 'month', 'date', 'balance', 'academy'];

/** The placeholders that have a value in each kind of message. The others come out empty. */
export const PLACEHOLDERS_BY_KIND = {
  reminder: ['amount', ...ALWAYS_FILLED, 'accounts'],
  absence: ALWAYS_FILLED,
  receipt: ['amount', ...ALWAYS_FILLED],
  result: ['marks', 'test', 'position', 'subjects', ...ALWAYS_FILLED],
};

export const MESSAGE_KINDS = Object.keys(PLACEHOLDERS_BY_KIND);
/** 'roman' is Urdu in English letters. */
export const MESSAGE_LANGUAGES = ['en', 'ur', 'roman'];
export const MESSAGE_CHANNELS = ['messaging_app', 'sms'];

const KNOWN = new Set(
  Object.values(PLACEHOLDERS_BY_KIND)
    .flat()
    .map((name) => `{${name}}`),
);

function findUnknown(body, pattern) {
  return body.match(pattern)?.find((found) => !KNOWN.has(found));
}

export const templateSchema = v.object({
  body: parsedBy((typed) => {
    if (cleanText(typed) === '') throw new Refusal('templateEmpty');
    const placeholder = findUnknown(typed, PLACEHOLDER);
    if (placeholder) throw new Refusal('unknownPlaceholder', { placeholder });
    const broken = findUnknown(typed, ANY_BRACES);
    if (broken) throw new Refusal('brokenPlaceholder', { placeholder: broken });
    return checkLength(typed.trim(), LONGEST_TEMPLATE);
  }),
});

/** One pass, so a value that looks like a placeholder stays as it is. */
export function fillPlaceholders(body, values) {
  return body.replace(PLACEHOLDER, (found, name) =>
    Object.hasOwn(values, name) ? values[name] : found,
  );
}

/** Standard wording puts [brackets] round each phrase that is only sometimes needed. */
export function withoutBrackets(standard) {
  return standard.replace(OPTIONAL_PHRASE, '$1');
}

/**
 * Takes out of `body` the optional phrases of the `standard` wording whose placeholder is one of
 * `unneeded`. So they stay optional in an edited template, and the owner's own words never go.
 */
export function withoutUnneededPhrases(body, standard, unneeded) {
  return [...standard.matchAll(OPTIONAL_PHRASE)]
    .map(([, phrase]) => phrase)
    .filter((phrase) => unneeded.some((name) => phrase.includes(`{${name}}`)))
    .reduce((text, phrase) => text.replace(phrase, ''), body);
}

/** Puts a placeholder in place of the selection, or at the end. `caret` is just after it. */
export function withPlaceholder(body, name, { start = body.length, end = start } = {}) {
  const upToCaret = `${body.slice(0, start)}{${name}}`;
  return { body: upToCaret + body.slice(end), caret: upToCaret.length };
}
