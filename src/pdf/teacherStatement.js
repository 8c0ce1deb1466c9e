// A teacher's statement: each month's pay with its working, every payout, and what remains.
import { describeRemaining, describeTermsAhead } from '../i18n/teacherText.js';
import { MAIN, detailsGrid, figureBoxes, pdfTable } from './blocks.js';
import { onLetterhead } from './letterhead.js';
import { markup } from './markup.js';

function earningsTable({ months, earned }, pdfContext) {
  const { locale } = pdfContext;
  const { t, money, isolate, percent } = locale;
  const hasShares = months.some(({ shares }) => shares.length > 0);
  const working = Object.entries({
    'tabs.students': 11,
    'teachers.feesDue': 16,
    'teachers.feesPaid': 16,
    'teachers.share': 10,
  }).map(([title, width]) => ({ title: t(title), width, figure: true, optional: true }));
  const amountRow = (title, amount, kind) => ({
    kind,
    cells: [title, ...working.map(() => ''), money(amount)],
  });
  const shareRow = (share) => ({
    cells: [
      isolate(share.className),
      share.students,
      money(share.feesDue),
      money(share.feesPaid),
      percent(share.percent),
      money(share.earned),
    ],
  });
  const rows = months.flatMap((earning) => {
    const month = locale.month(earning.month);
    if (!hasShares) return amountRow(month, earning.salary);
    return [
      amountRow(month, earning.earned, 'lead'),
      ...(earning.salary ? [amountRow(t('expenses.kinds.salary'), earning.salary)] : []),
      ...earning.shares.map(shareRow),
    ];
  });
  return pdfTable(
    pdfContext,
    [
      { title: t('common.month') },
      ...working,
      { title: t('common.amount'), width: 17, figure: true },
    ],
    [...rows, amountRow(t('pdf.total'), earned, 'total')],
    { caption: t('teachers.earned') },
  );
}

function payoutsTable({ payouts, paid }, pdfContext) {
  const { t, money, date, method, joinDetails } = pdfContext.locale;
  const columns = [
    { title: t('common.date'), width: 30 },
    { title: t('pdf.details') },
    { title: t('common.amount'), width: 17, figure: true },
  ];
  const rows = payouts.map((payout) => ({
    cells: [
      date(payout.date),
      joinDetails(method(payout.method), payout.note),
      money(payout.amount),
    ],
  }));
  return pdfTable(
    pdfContext,
    columns,
    [...rows, { kind: 'total', cells: [t('pdf.total'), '', money(paid)] }],
    { caption: t('teachers.paidOut') },
  );
}

/** Takes what `readTeacherStatement` gives. */
export function teacherStatementPdf(teacher, pdfContext) {
  const { locale, today } = pdfContext;
  const { t, money, date, isolate } = locale;
  const { label, value } = describeRemaining(teacher.remaining, locale);
  const terms = describeTermsAhead(teacher, today, locale).map((line) => markup`<p>${line}</p>`);

  const body = [
    detailsGrid([
      [t('teachers.one'), isolate(teacher.name)],
      [t('teachers.terms'), terms],
    ]),
    figureBoxes([
      [t('teachers.earned'), money(teacher.earned)],
      [t('teachers.paidOut'), money(teacher.paid)],
      [label, value, MAIN],
    ]),
    teacher.months.length > 0 && earningsTable(teacher, pdfContext),
    teacher.payouts.length > 0 && payoutsTable(teacher, pdfContext),
  ];
  return onLetterhead(pdfContext, {
    title: t('teachers.statement'),
    reference: t('pdf.upTo', { date: date(today) }),
    named: [teacher.name, date(today)],
    bodies: [body],
    numbered: true,
    signers: ['teacher', 'office'],
  });
}
