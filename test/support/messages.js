// Databases and text that the tests of messages and documents share.
import { readMessage } from '../../src/data/messages/messageData.js';
import { createLocale } from '../../src/i18n/locale.js';
import { defaultTemplate, messageText } from '../../src/i18n/messageText.js';
import { TODAY, aClass, aPayment, aStudent, databaseAfter } from './academy.js';

export const AWKWARD_NAME = '<b>{amount}</b> & 50% #1/2';

export const REMINDER_FOR_ALI = [
  'Assalam-o-Alaikum,',
  'This is a gentle reminder that Rs 1500 is due for Ali (February 2027).',
  'Kindly pay as soon as you can.',
  'Thank you,',
  'Roshni Academy',
].join('\n');

/** A student whose parent has the number 0300-000000`parent`. */
export const aSibling = (name, parent, more) =>
  aStudent(name, { phone: `0300-000000${parent}`, ...more });

const FEBRUARY_CLASS = { ...aClass('A', 1500), on: '2027-02-01' };

/** On 20 February, when the month's 1,500 is overdue for each of the `students`. */
export function overdueDatabase(students = [aSibling('Ali', 1)]) {
  return databaseAfter([FEBRUARY_CLASS, ...students, { on: '2027-02-20', do: 'open' }]);
}

/** In March, when Ali and his sister Sara each owe 1,500 overdue and 1,500 pending. */
export function siblingDatabase(steps = []) {
  return databaseAfter([
    FEBRUARY_CLASS,
    aSibling('Ali', 1),
    aSibling('Sara', 1),
    { on: TODAY, do: 'open' },
    ...steps,
  ]);
}

/** 10,000 billed, then 2,500 and 2,000 paid. */
export function twicePaidDatabase() {
  return databaseAfter([
    aClass('A', 10_000),
    aSibling('Ali', 1),
    aPayment('Ali', 2500),
    aPayment('Ali', 2000),
  ]);
}

/** A document's words on one line, with its tags gone and its entities as they are. */
export function localeOn(html) {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/[\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ');
}

/** The text that would open for a subject, in the standard wording unless given a `body`. */
export async function messageFor(gate, subject, { language = 'en', body } = {}) {
  const message = await gate.read(readMessage, { studentIds: [1], ...subject }, language);
  const locale = createLocale(message.language, message.academy);
  const template = body ?? message.customTemplate ?? defaultTemplate(subject.kind, locale);
  return messageText(template, message.data, { locale, academy: message.academy });
}
