// How amounts, dates and errors are written in each language. Digits are always Western.
import { URDU_LETTER, keepNumbersInOrder } from '../lib/scripts.js';
import { monthOf, weekdayOf } from '../rules/days.js';
import { formatAmount } from '../rules/money.js';
import { Refusal } from '../rules/refusal.js';
import { i18n } from './i18n.js';

export function isRightToLeft(language) {
  return language === 'ur';
}

/** `t` and the formatters for one language. */
export function createLocale(language, { currency = '', walletA, walletB, today } = {}) {
  const t = i18n.getFixedT(language);
  const rtl = isRightToLeft(language);

  /** Keeps a phone number, a score or a sum in its left-to-right order inside Urdu. */
  const ltr = (text) => (rtl ? `\u2066${text}\u2069` : String(text));
  /** Keeps the owner's text, in either script, from reordering what stands around it. */
  const isolate = (text) =>
    rtl || URDU_LETTER.test(text) ? `\u2068${keepNumbersInOrder(String(text))}\u2069` : text;

  const list = (parts) =>
    URDU_LETTER.test(parts) || parts.length === 0
      ? parts.map(isolate).join(t('common.comma'))
      : isolate(parts.join(', '));

  const monthName = (value) => t(`calendar.months.${Number(value.slice(5, 7)) - 1}`);
  const month = (value) => `${monthName(value)} ${value.slice(0, 4)}`;
  const dayAndMonth = (day) => `${Number(day.slice(8))} ${monthName(day)}`;
  const date = (day) => `${Number(day.slice(8))} ${month(monthOf(day))}`;

  function money(amount) {
    const sign = amount < 0 ? '−' : '';
    const digits = formatAmount(Math.abs(amount));
    if (URDU_LETTER.test(currency)) {
      // Left to itself in English text, an Urdu label would draw the minus sign to the far side.
      const text = `${ltr(sign + digits)}\u00A0${currency}`;
      return rtl ? isolate(text) : `\u2066${text}\u2069`;
    }
    return ltr(`${sign}${currency}\u00A0${digits}`);
  }

  const weekday = (day) => t(`calendar.weekdays.${weekdayOf(day)}`);
  const briefDate = (day) => (day.slice(0, 4) === today.slice(0, 4) ? dayAndMonth(day) : date(day));
  /** "Today", or "6 January" with the year once that differs. */
  const shortDay = (day) => (day === today ? t('calendar.today') : briefDate(day));
  /** "Today, 7 January" or "Wednesday, 6 January". */
  const longDay = (day) =>
    (day === today ? t('calendar.today') : weekday(day)) + t('common.comma') + briefDate(day);

  /** "23 – 28 December", or "28 December – 2 January" with the last day's year once that differs. */
  function daySpan(first, last) {
    if (first === last) return shortDay(first);
    const from = monthOf(first) === monthOf(last) ? Number(first.slice(8)) : dayAndMonth(first);
    return t('calendar.span', { from, to: briefDate(last) });
  }

  function clock(time) {
    const hour = Number(time.slice(0, 2));
    const part = t(`calendar.dayParts.${[4, 12, 16, 20, 24].findIndex((end) => hour < end)}`);
    return { time: `${hour % 12 || 12}${time.slice(2)}`, part };
  }

  function timeSpan(startTime, endTime) {
    const [start, end] = [clock(startTime), clock(endTime)];
    if (start.part === end.part)
      return t('calendar.spanWithin', { from: start.time, to: end.time, part: end.part });
    return t('calendar.span', { from: t('calendar.time', start), to: t('calendar.time', end) });
  }

  /** "Owes Rs 4,000", "Advance Rs 500" or "Nothing owed". */
  function balance({ owes, credit }) {
    if (owes > 0) return t('fees.owes', { amount: money(owes) });
    return credit > 0 ? t('fees.hasAdvance', { amount: money(credit) }) : t('fees.nothingOwed');
  }

  function errorText(error) {
    if (!(error instanceof Refusal)) return t('refused.unexpected');
    const formats = { amount: money, month, date, value: isolate, names: list };
    const values = Object.entries(error.values).map(([key, value]) => [
      key,
      formats[key]?.(value) ?? value,
    ]);
    return t(`refused.${error.code}`, Object.fromEntries(values));
  }

  return {
    t,
    language,
    rtl,
    ltr,
    isolate,
    money,
    monthName,
    /** For a chart's axis. Urdu has no short forms. */
    shortMonthName: (value) => (rtl ? monthName(value) : monthName(value).slice(0, 3)),
    month,
    dayAndMonth,
    date,
    shortDay,
    daySpan,
    timeSpan,
    balance,
    errorText,
    weekday,
    longDay,
    time: (time) => t('calendar.time', clock(time)),
    percent: (number) => (number === null ? '—' : ltr(`${number}%`)),
    method: (method) =>
      ({ wallet_a: walletA, wallet_b: walletB })[method] ?? t(`methods.${method}`),
    /** A ledger row's title: a charge's name, "Old dues", or its month. */
    dueName: (due) => due.name ?? (due.carried ? t('fees.previousBalance') : month(due.month)),
    /** One student's name, or how many there are. */
    who: (students) =>
      students.length === 1 ? students[0].name : t('students.count', { count: students.length }),
    list,
    /** A row's secondary line. Empty parts are left out. */
    joinDetails: (...parts) =>
      parts
        .filter(Boolean)
        .map(isolate)
        .join(rtl && URDU_LETTER.test(parts) ? '\u200F · ' : ' · '),
  };
}
