// Message templates: their kinds, their placeholders, and how one is filled in.
import * as v from 'valibot';
import { checkLength, parsedBy } from './inputs.js';
import { Refusal } from './refusal.js';
import { cleanText } from './text.js';

const PLACEHOLDER = /\{([^{}]*)\}/g;
const LONGEST_TEMPLATE = 1000;
const ALWAYS_FILLED = ['student', 'father', 'class', 'month', 'date', 'balance', 'academy'];

/** The placeholders that have a value in each kind of message. The others come out empty. */
export const PLACEHOLDERS_BY_KIND = {
  reminder: ['amount', ...ALWAYS_FILLED],
  absence: ALWAYS_FILLED,
  receipt: ['amount', ...ALWAYS_FILLED],
  result: ['marks', 'test', ...ALWAYS_FILLED],
};

export const MESSAGE_KINDS = Object.keys(PLACEHOLDERS_BY_KIND);
export const MESSAGE_CHANNELS = ['messaging_app', 'sms'];

const KNOWN = new Set(Object.values(PLACEHOLDERS_BY_KIND).flat());

export const templateSchema = v.object({
  body: parsedBy((typed) => {
    if (cleanText(typed) === '') throw new Refusal('templateEmpty');
    const placeholder = typed.match(PLACEHOLDER)?.find((found) => !KNOWN.has(found.slice(1, -1)));
    if (placeholder) throw new Refusal('unknownPlaceholder', { placeholder });
    return checkLength(typed.trim(), LONGEST_TEMPLATE);
  }),
});

/** One pass, so a value that looks like a placeholder stays as it is. */
export function fillPlaceholders(body, values) {
  return body.replace(PLACEHOLDER, (found, name) => (KNOWN.has(name) ? values[name] : found));
}

/** Puts a placeholder in place of the selection, or at the end. `caret` is just after it. */
export function withPlaceholder(body, name, { start = body.length, end = start } = {}) {
  const upToCaret = `${body.slice(0, start)}{${name}}`;
  return { body: upToCaret + body.slice(end), caret: upToCaret.length };
}
