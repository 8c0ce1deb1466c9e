// The dues list: who owes what, with a number to ring.
import { MAIN, figureBoxes, pdfTable } from './blocks.js';
import { DENSE_A4, onLetterhead } from './letterhead.js';
import { markup } from './markup.js';

/** Takes what `readDuesList` gives. */
export function duesListPdf({ students, count, owe, overdue, className }, pdfContext) {
  const { t, isolate, ltr, list, joinDetails, money, date } = pdfContext.locale;
  const inClasses = students.some(({ classNames }) => classNames.length > 0);
  const scope = [className ?? (inClasses && t('classes.all')), date(pdfContext.today)];
  const figures = [
    [t('tabs.students'), count],
    [t('status.overdue'), money(overdue)],
    [t('duesList.total'), money(owe), MAIN],
  ];
  const columns = [
    { title: t('pdf.serial'), width: 6 },
    { title: t('student.name') },
    { title: t('student.father'), width: 16 },
    { title: t('classes.one'), width: 19, optional: true },
    { title: t('student.phone'), width: 15 },
    { title: t('status.overdue'), width: 13, figure: true },
    { title: t('fees.owed'), width: 13, figure: true },
  ];
  const rows = students.map((student, index) => ({
    cells: [
      index + 1,
      joinDetails(student.name, student.status === 'left' && t('status.left')),
      joinDetails(student.fatherName),
      list(student.classNames),
      student.phone && ltr(student.phone),
      student.overdue > 0 ? money(student.overdue) : '—',
      markup`<b>${money(student.owes)}</b>`,
    ],
  }));
  const total = {
    kind: 'total',
    cells: ['', t('pdf.total'), '', '', '', money(overdue), money(owe)],
  };
  const body = markup`
    ${figureBoxes(figures)}
    ${className && markup`<p class="aside">${t('duesList.wholeBalance', { name: isolate(className) })}</p>`}
    ${pdfTable(pdfContext, columns, [...rows, total])}`;
  return onLetterhead(pdfContext, {
    title: t('more.duesList'),
    reference: joinDetails(...scope),
    named: scope,
    bodies: [body],
    page: DENSE_A4,
    numbered: true,
  });
}
