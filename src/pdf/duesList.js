// The dues list: who owes what, with a number to ring.
import { MAIN, figureBoxes, ruledTable } from './blocks.js';
import { A4, onLetterhead } from './letterhead.js';
import { markup } from './markup.js';

/** Takes what `readDuesList` gives. */
export function duesListPaper({ students, count, owe, overdue, className }, stationery) {
  const { t, own, ltr, list, dotted, money, date } = stationery.words;
  const scope = [className ?? t('classes.all'), date(stationery.today)];
  const figures = [
    [t('tabs.students'), count],
    [t('status.overdue'), money(overdue)],
    [t('duesList.total'), money(owe), MAIN],
  ];
  const columns = [
    { title: t('papers.serial'), width: 6 },
    { title: t('student.name') },
    { title: t('student.father'), width: 16 },
    { title: t('classes.one'), width: 19 },
    { title: t('student.phone'), width: 15 },
    { title: t('status.overdue'), width: 13, figure: true },
    { title: t('ledger.owed'), width: 13, figure: true },
  ];
  const rows = students.map((student, index) => ({
    cells: [
      index + 1,
      dotted(student.name, student.status === 'left' && t('status.left')),
      dotted(student.fatherName),
      list(student.classNames),
      student.phone && ltr(student.phone),
      student.overdue > 0 ? money(student.overdue) : '—',
      markup`<b>${money(student.owes)}</b>`,
    ],
  }));
  const total = {
    kind: 'total',
    cells: ['', t('papers.total'), '', '', '', money(overdue), money(owe)],
  };
  const body = markup`
    ${figureBoxes(figures)}
    ${className && markup`<p class="aside">${t('duesList.wholeBalance', { name: own(className) })}</p>`}
    ${ruledTable(stationery, columns, [...rows, total])}`;
  return onLetterhead(stationery, {
    title: t('more.duesList'),
    reference: dotted(...scope),
    named: scope,
    bodies: [body],
    page: { ...A4, fontSize: 9 },
    numbered: true,
  });
}
