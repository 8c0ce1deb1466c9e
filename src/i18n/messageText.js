// Turns a template and a message's data into the plain text that a parent reads.
// The text holds no direction marks, which SMS can garble.
import { monthOf } from '../rules/days.js';
import { marksOutOf } from '../rules/marks.js';
import { fillPlaceholders, withoutBrackets, withoutUnneededPhrases } from '../rules/templates.js';
import { accountLines } from './accountLines.js';
import { plainMoney } from './plainMoney.js';

export function defaultTemplate(kind, { t }) {
  return withoutBrackets(t(`templates.standard.${kind}`));
}

function eachOnce(names, { t }) {
  return [...new Set(names.filter(Boolean))].join(t('common.comma'));
}

function monthsNamed({ dues, date, leavesAdvance }, { t, month, dueName }) {
  if (!dues) return [month(monthOf(date))];
  return [...dues.map(dueName), leavesAdvance && t('templates.advance')];
}

function marksNamed({ marks, maxMarks }, { t }) {
  return marks === null ? t('templates.absent') : marksOutOf(marks, maxMarks);
}

function resultValues(result, locale) {
  if (!result) return { test: '', marks: '', position: '', subjects: '' };
  const { title, className, position, sat, subjects } = result;
  // A position means something only among classmates.
  const hasPosition = position && className && sat > 1;
  return {
    test: title,
    marks: marksNamed(result, locale),
    position: hasPosition ? locale.t('templates.position', { position, sat }) : '',
    subjects: subjects
      .map((subject) => `${subject.title}: ${marksNamed(subject, locale)}`)
      .join('\n'),
  };
}

function filledIn(body, standard, values, repeated = []) {
  const empty = Object.keys(values).filter((name) => values[name] === '');
  return fillPlaceholders(withoutUnneededPhrases(body, standard, [...empty, ...repeated]), values);
}

/** `data` come from `readMessageData`. */
export function messageText(body, data, { locale, academy }) {
  const { kind, students, amount, balance, className } = data;
  const values = {
    academy: academy.name,
    student: students.map(({ name }) => name).join(locale.t('common.comma')),
    father: students.find(({ fatherName }) => fatherName)?.fatherName ?? '',
    class:
      className ??
      eachOnce(
        students.flatMap(({ classNames }) => classNames),
        locale,
      ),
    month: eachOnce(monthsNamed(data, locale), locale),
    date: locale.date(data.date),
    amount: amount ? plainMoney(amount, locale) : '',
    balance: plainMoney(balance, locale),
    accounts: accountLines(academy, locale)
      .map(({ label, value }) => `${label}: ${value}`)
      .join('\n'),
    ...resultValues(data.result, locale),
  };
  const repeated = amount === balance && body.includes('{amount}') ? ['balance'] : [];
  return filledIn(body, locale.t(`templates.standard.${kind}`), values, repeated);
}

/** `notice` has the fields of `noticeSchema`, and the `classNames` that it is for. */
export function noticeText({ type, date, lastDate, time, note, classNames }, { locale, academy }) {
  const { t, weekday, dayAndMonth } = locale;
  const named = (day) => `${weekday(day)} ${dayAndMonth(day)}`;
  const standard = t(
    `notices.standard.${type === 'holiday' && lastDate > date ? 'holidays' : type}`,
  );
  return filledIn(withoutBrackets(standard), standard, {
    academy: academy.name,
    class: eachOnce(classNames, locale),
    date: named(date),
    lastDate: named(lastDate || date),
    time: locale.time(time),
    note: note.trim(),
  });
}
