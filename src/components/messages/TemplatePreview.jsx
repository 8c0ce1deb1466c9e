// A template as the parent of a made-up student would read it.
import { createLocale } from '@/i18n/locale.js';
import { messageText } from '@/i18n/messageText.js';
import { monthOf, shiftMonth } from '@/rules/days.js';
import { MINOR } from '@/rules/money.js';
import { PLACEHOLDERS_BY_KIND } from '@/rules/templates.js';
import { useAcademy, useToday } from '@/state/database.js';
import { SpeechBubble } from './InLanguage.jsx';

/** Shaped like what `readMessageData` gives for this kind of message. */
function exampleMessageData(kind, today, { t }) {
  const example = (name) => t(`templates.example.${name}`);
  const fee = { amount: 1500 * MINOR, dues: [{ month: shiftMonth(monthOf(today), -1) }] };
  const subjects = [
    { title: example('firstSubject'), marks: 4000, maxMarks: 50 },
    { title: example('secondSubject'), marks: 4500, maxMarks: 50 },
  ];
  const test = {
    result: { title: example('test'), subjects, marks: 8500, maxMarks: 100, position: 2, sat: 28 },
  };
  return {
    kind,
    students: [{ name: example('student'), fatherName: example('father') }],
    className: example('class'),
    balance: 3000 * MINOR,
    date: today,
    ...(PLACEHOLDERS_BY_KIND[kind].includes('amount') && fee),
    ...(PLACEHOLDERS_BY_KIND[kind].includes('marks') && test),
  };
}

export function TemplatePreview({ kind, language, body }) {
  const academy = useAcademy();
  const locale = createLocale(language, academy);
  const example = exampleMessageData(kind, useToday(), locale);
  return (
    <SpeechBubble language={language} text={messageText(body, example, { locale, academy })} />
  );
}
