// Result cards for one test or for the tests of a period, each student's on a sheet of its own.
import { classWording, gradeText, positionAmong, scoreText } from '../i18n/resultText.js';
import { sumBy } from '../lib/lists.js';
import { gradeOf } from '../rules/grades.js';
import { fullTestTitle, marksPercent } from '../rules/marks.js';
import { MAIN, figureBoxes, pdfTable } from './blocks.js';
import { CARD_SHEET, cardStudent, cardRemark, recentAttendance } from './cardBlocks.js';
import { A4, onLetterhead } from './letterhead.js';
import { markup } from './markup.js';

// One test leaves room for larger type.
const ROOMY_A4 = { ...A4, fontSize: 12 };

function oneTest({ student, results: [result] }, { average, bands }, pdfContext) {
  const { locale } = pdfContext;
  const { t, isolate, date, percent } = locale;
  const { marks, maxMarks, position, sat, className } = result;
  const about = [
    [t('pdf.test'), isolate(fullTestTitle(result))],
    [t('common.date'), date(result.date)],
  ];
  const own = [
    [t('tests.marks'), scoreText(marks, maxMarks, locale), MAIN],
    [t('pdf.percentage'), percent(marksPercent(marks, maxMarks)), MAIN],
    [t('exams.grade'), gradeText(gradeOf(marksPercent(marks, maxMarks), bands), locale), MAIN],
    [t('exams.position'), positionAmong(position, sat, locale), MAIN],
  ];
  const ofClass = average && [
    [t('tests.average', classWording(result)), scoreText(average.marks, maxMarks, locale)],
    [t('tests.highest', classWording(result)), scoreText(average.highest, maxMarks, locale)],
  ];
  return markup`
    ${cardStudent({ ...student, classNames: [className] }, pdfContext, about)}
    ${figureBoxes(own)}${ofClass && figureBoxes(ofClass)}`;
}

function testsOfPeriod({ student, results }, { bands }, pdfContext) {
  const { locale } = pdfContext;
  const { t, isolate, date, percent } = locale;
  const scoreTitles = [t('tests.marks'), t('pdf.percentage'), t('exams.grade')];
  const scoreCells = ({ marks, maxMarks }) => [
    scoreText(marks, maxMarks, locale),
    percent(marksPercent(marks, maxMarks)),
    gradeText(gradeOf(marksPercent(marks, maxMarks), bands), locale),
  ];

  const columns = [
    { title: t('pdf.test') },
    { title: t('classes.one'), width: 15, optional: true },
    { title: t('common.date'), width: 20 },
    ...[...scoreTitles, t('exams.position')].map((title) => ({ title, width: 9, centered: true })),
  ];
  const rows = results.map((result) => ({
    cells: [
      isolate(fullTestTitle(result)),
      result.className && isolate(result.className),
      date(result.date),
      ...scoreCells(result),
      positionAmong(result.position, result.sat, locale),
    ],
  }));
  const taken = results.filter(({ absent }) => !absent);
  const sum = (key) => sumBy(taken, (result) => result[key]);
  const totals = () =>
    scoreCells({ marks: sum('marks'), maxMarks: sum('maxMarks') }).map((cell, index) => [
      index === 0 ? t('pdf.total') : scoreTitles[index],
      cell,
      MAIN,
    ]);
  return markup`
    ${cardStudent(student, pdfContext)}
    ${pdfTable(pdfContext, columns, rows)}
    ${
      taken.length > 1 && [
        figureBoxes(totals()),
        taken.length < results.length && markup`<p class="aside">${t('pdf.missedTests')}</p>`,
      ]
    }`;
}

/** Takes what `readResultCards` gives. */
export function resultCardsPdf({ cards, period, ...shared }, pdfContext) {
  const { locale } = pdfContext;
  const { t, isolate, date } = locale;
  const [
    {
      student,
      results: [first],
    },
  ] = cards;
  const marksOf = period ? testsOfPeriod : oneTest;
  return onLetterhead(pdfContext, {
    title: t('pdf.resultCard'),
    reference: period
      ? t('calendar.span', { from: date(period.first), to: date(period.last) })
      : isolate(fullTestTitle(first)),
    named: [cards.length > 1 ? first.className : student.name, !period && fullTestTitle(first)],
    bodies: cards.map((card) => [
      marksOf(card, shared, pdfContext),
      recentAttendance(card.counts, locale),
      cardRemark(null, locale),
    ]),
    page: period ? A4 : ROOMY_A4,
    ...CARD_SHEET,
  });
}
