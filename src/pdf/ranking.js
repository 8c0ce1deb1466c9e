// A single test's ranking.
import { classWording, scoreText } from '../i18n/resultText.js';
import { fullTestTitle, isTopPosition, marksPercent } from '../rules/marks.js';
import { MAIN, figureBoxes, pdfTable } from './blocks.js';
import { DENSE_A4, onLetterhead } from './letterhead.js';
import { markup } from './markup.js';

/** Takes what `readRanking` gives. */
export function rankingPdf({ test, students, average }, pdfContext) {
  const { locale } = pdfContext;
  const { t, isolate, joinDetails, percent, date } = locale;
  const score = (marks) => scoreText(marks, test.maxMarks, locale);
  const columns = [
    { title: t('exams.position'), width: 11, centered: true },
    { title: t('pdf.roll'), width: 11, centered: true, optional: true },
    { title: t('student.name') },
    { title: t('student.father'), optional: true },
    { title: t('tests.marks'), width: 13, centered: true },
    { title: t('pdf.percentage'), width: 13, centered: true },
  ];
  const rows = students
    .filter(({ absent }) => absent !== null)
    .map(({ position, rollNo, name, fatherName, marks }) => ({
      kind: isTopPosition(position) && 'top',
      cells: [
        markup`<b>${position ?? '—'}</b>`,
        joinDetails(rollNo),
        isolate(name),
        joinDetails(fatherName),
        markup`<b>${score(marks)}</b>`,
        percent(marksPercent(marks, test.maxMarks)),
      ],
    }));
  const figures = average && [
    [t('tabs.students'), rows.length],
    [t('tests.average', classWording(test)), score(average.marks)],
    [t('tests.highest', classWording(test)), score(average.highest), MAIN],
  ];
  const scope = [fullTestTitle(test), test.className];
  return onLetterhead(pdfContext, {
    title: t('tests.ranking'),
    reference: date(test.date),
    named: scope,
    bodies: [
      [
        figures && figureBoxes(figures),
        pdfTable(pdfContext, columns, rows, { grid: true, caption: joinDetails(...scope) }),
      ],
    ],
    page: DENSE_A4,
    numbered: true,
  });
}
