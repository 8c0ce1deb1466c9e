// The made-up student with whom a template is previewed.
import { monthOf, shiftMonth } from '@/rules/days.js';
import { MINOR } from '@/rules/money.js';
import { PLACEHOLDERS_BY_KIND } from '@/rules/templates.js';

/** Shaped like what `readMessageData` gives for this kind of message. */
export function exampleMessageData(kind, today, { t }) {
  const example = (name) => t(`templates.example.${name}`);
  const fee = { amount: 1500 * MINOR, dues: [{ month: shiftMonth(monthOf(today), -1) }] };
  const test = { result: { title: example('test'), marks: 4000, maxMarks: 50 } };
  return {
    students: [{ name: example('student'), fatherName: example('father') }],
    className: example('class'),
    balance: 3000 * MINOR,
    date: today,
    ...(PLACEHOLDERS_BY_KIND[kind].includes('amount') && fee),
    ...(PLACEHOLDERS_BY_KIND[kind].includes('marks') && test),
  };
}
