// Turns a template and a message's facts into the plain text that a parent reads.
import { monthOf } from '../rules/days.js';
import { marksOutOf } from '../rules/marks.js';
import { fillPlaceholders } from '../rules/templates.js';
import { tidy } from '../rules/text.js';

export function standardWording(kind, { t }) {
  return t(`wording.standard.${kind}`);
}

function monthsNamed({ dues, date }, { t, month, dueName }) {
  if (!dues) return [month(monthOf(date))];
  return dues.length > 0 ? dues.map(dueName) : [t('wording.advance')];
}

function marksNamed({ marks, maxMarks }, { t }) {
  return marks === null ? t('wording.absent') : marksOutOf(marks, maxMarks);
}

/** `facts` come from `readMessageFacts`. The text holds no direction marks, which SMS can garble. */
export function messageText(body, facts, { words, academy }) {
  const { students, amount, className, result } = facts;
  const eachOnce = (names) => [...new Set(names.filter(Boolean))].join(words.t('common.comma'));
  const plainMoney = (sum) => tidy(words.money(sum)).replace(/,(?=\d{3})/g, '');
  return fillPlaceholders(body, {
    academy: academy.name,
    student: students.map(({ name }) => name).join(words.t('common.comma')),
    father: students.find(({ fatherName }) => fatherName)?.fatherName ?? '',
    class: className ?? eachOnce(students.flatMap(({ classNames }) => classNames)),
    month: eachOnce(monthsNamed(facts, words)),
    date: words.date(facts.date),
    amount: amount ? plainMoney(amount) : '',
    balance: plainMoney(facts.balance),
    test: result?.title ?? '',
    marks: result ? marksNamed(result, words) : '',
  });
}
