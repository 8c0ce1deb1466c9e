// Turns a template and a message's data into the plain text that a parent reads.
import { monthOf } from '../rules/days.js';
import { marksOutOf } from '../rules/marks.js';
import { fillPlaceholders } from '../rules/templates.js';
import { cleanText } from '../rules/text.js';

export function defaultTemplate(kind, { t }) {
  return t(`templates.standard.${kind}`);
}

function monthsNamed({ dues, date }, { t, month, dueName }) {
  if (!dues) return [month(monthOf(date))];
  return dues.length > 0 ? dues.map(dueName) : [t('templates.advance')];
}

function marksNamed({ marks, maxMarks }, { t }) {
  return marks === null ? t('templates.absent') : marksOutOf(marks, maxMarks);
}

/** `data` come from `readMessageData`. The text holds no direction marks, which SMS can garble. */
export function messageText(body, data, { locale, academy }) {
  const { students, amount, className, result } = data;
  const eachOnce = (names) => [...new Set(names.filter(Boolean))].join(locale.t('common.comma'));
  const plainMoney = (sum) => cleanText(locale.money(sum)).replace(/,(?=\d{3})/g, '');
  return fillPlaceholders(body, {
    academy: academy.name,
    student: students.map(({ name }) => name).join(locale.t('common.comma')),
    father: students.find(({ fatherName }) => fatherName)?.fatherName ?? '',
    class: className ?? eachOnce(students.flatMap(({ classNames }) => classNames)),
    month: eachOnce(monthsNamed(data, locale)),
    date: locale.date(data.date),
    amount: amount ? plainMoney(amount) : '',
    balance: plainMoney(data.balance),
    test: result?.title ?? '',
    marks: result ? marksNamed(result, locale) : '',
  });
}
