// Result cards, each student's on a sheet of its own.
import { sumBy } from '../lib/lists.js';
import { ATTENDANCE_MARKS, attendancePercent } from '../rules/attendance.js';
import { marksOutOf, marksPercent } from '../rules/marks.js';
import { MAIN, detailsGrid, figureBoxes, pdfTable, studentDetails } from './blocks.js';
import { A4, onLetterhead } from './letterhead.js';
import { markup } from './markup.js';

// One test leaves room for larger type.
const ROOMY_A4 = { ...A4, fontSize: 13 };
const SCORE_TITLES = ['tests.marks', 'pdf.percentage', 'pdf.rank'];

/** The marks, the percentage and the rank. */
function scoreCells({ marks, maxMarks, rank, sat }, { t, ltr, percent }) {
  if (marks === null) return [t('attendance.absent'), percent(null), percent(null)];
  return [
    ltr(marksOutOf(marks, maxMarks)),
    percent(marksPercent(marks, maxMarks)),
    rank && t('pdf.rankAmong', { rank, sat }),
  ];
}

function oneTest({ student, results: [result] }, { locale }) {
  const { t, isolate, date } = locale;
  const facts = [
    ...studentDetails({ ...student, classNames: [result.className] }, locale),
    [t('pdf.test'), isolate(result.title)],
    [t('common.date'), date(result.date)],
  ];
  const figures = scoreCells(result, locale).map((cell, index) => [
    t(SCORE_TITLES[index]),
    cell,
    MAIN,
  ]);
  return markup`${detailsGrid(facts)}<h3>${t('templates.kinds.result')}</h3>${figureBoxes(figures)}`;
}

function testsOfPeriod({ student, results }, pdfContext) {
  const { locale } = pdfContext;
  const { t, isolate, date } = locale;
  const columns = [
    { title: t('pdf.test') },
    { title: t('classes.one'), width: 18 },
    { title: t('common.date'), width: 20 },
    ...SCORE_TITLES.map((title) => ({ title: t(title), width: 14, figure: true })),
  ];
  const rows = results.map((result) => ({
    cells: [
      isolate(result.title),
      isolate(result.className),
      date(result.date),
      ...scoreCells(result, locale),
    ],
  }));
  const taken = results.filter(({ absent }) => !absent);
  if (taken.length > 1) {
    const sum = (key) => sumBy(taken, (result) => result[key]);
    const score = scoreCells({ marks: sum('marks'), maxMarks: sum('maxMarks') }, locale);
    rows.push({ kind: 'total', cells: [t('pdf.total'), '', '', ...score] });
  }
  const someLeftOut = taken.length > 1 && taken.length < results.length;
  return markup`
    ${detailsGrid(studentDetails(student, locale))}
    ${pdfTable(pdfContext, columns, rows)}
    ${someLeftOut && markup`<p class="aside">${t('pdf.missedTests')}</p>`}`;
}

function recentAttendance(counts, { t, percent }) {
  const figures = [
    ...ATTENDANCE_MARKS.map((mark) => [t(`attendance.${mark}`), counts[mark]]),
    [t('more.attendance'), percent(attendancePercent(counts)), MAIN],
  ];
  return markup`<div class="whole"><h3>${t('pdf.recentAttendance')}</h3>${figureBoxes(figures)}</div>`;
}

function roomForRemarks({ t }) {
  const blank = markup`<div class="blank"></div>`;
  return markup`<div class="whole"><h3>${t('pdf.remarks')}</h3>${[blank, blank]}</div>`;
}

/** Takes what `readResultCards` gives. */
export function resultCardsPdf({ cards, period }, pdfContext) {
  const { locale } = pdfContext;
  const { t, isolate, date } = locale;
  const [{ student, results }] = cards;
  const marksOf = period ? testsOfPeriod : oneTest;
  return onLetterhead(pdfContext, {
    title: t('pdf.resultCard'),
    reference: period
      ? t('calendar.span', { from: date(period.first), to: date(period.last) })
      : isolate(results[0].title),
    named: [cards.length > 1 ? results[0].className : student.name, !period && results[0].title],
    bodies: cards.map((card) => [
      marksOf(card, pdfContext),
      recentAttendance(card.counts, locale),
      roomForRemarks(locale),
    ]),
    page: period ? A4 : ROOMY_A4,
    signers: ['parent', 'teacher'],
  });
}
