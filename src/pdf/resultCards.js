// Result cards, each student's on a sheet of its own.
import { sumOf } from '../lib/lists.js';
import { ATTENDANCE_MARKS, presenceRate } from '../rules/attendance.js';
import { marksOutOf, marksPercent } from '../rules/marks.js';
import { MAIN, factGrid, figureBoxes, ruledTable, studentFacts } from './blocks.js';
import { A4, onLetterhead } from './letterhead.js';
import { markup } from './markup.js';

// One test leaves room for larger type.
const ROOMY_A4 = { ...A4, fontSize: 13 };
const SCORE_TITLES = ['tests.marks', 'papers.percentage', 'papers.rank'];

/** The marks, the percentage and the rank. */
function scoreCells({ marks, maxMarks, rank, sat }, { t, ltr, percent }) {
  if (marks === null) return [t('register.absent'), percent(null), percent(null)];
  return [
    ltr(marksOutOf(marks, maxMarks)),
    percent(marksPercent(marks, maxMarks)),
    rank && t('papers.rankAmong', { rank, sat }),
  ];
}

function oneTest({ student, results: [result] }, { words }) {
  const { t, own, date } = words;
  const facts = [
    ...studentFacts({ ...student, classNames: [result.className] }, words),
    [t('papers.test'), own(result.title)],
    [t('common.date'), date(result.date)],
  ];
  const figures = scoreCells(result, words).map((cell, index) => [
    t(SCORE_TITLES[index]),
    cell,
    MAIN,
  ]);
  return markup`${factGrid(facts)}<h3>${t('wording.kinds.result')}</h3>${figureBoxes(figures)}`;
}

function testsOfPeriod({ student, results }, stationery) {
  const { words } = stationery;
  const { t, own, date } = words;
  const columns = [
    { title: t('papers.test') },
    { title: t('classes.one'), width: 18 },
    { title: t('common.date'), width: 20 },
    ...SCORE_TITLES.map((title) => ({ title: t(title), width: 14, figure: true })),
  ];
  const rows = results.map((result) => ({
    cells: [
      own(result.title),
      own(result.className),
      date(result.date),
      ...scoreCells(result, words),
    ],
  }));
  const taken = results.filter(({ absent }) => !absent);
  if (taken.length > 1) {
    const sum = (key) => sumOf(taken, (result) => result[key]);
    const score = scoreCells({ marks: sum('marks'), maxMarks: sum('maxMarks') }, words);
    rows.push({ kind: 'total', cells: [t('papers.total'), '', '', ...score] });
  }
  const someLeftOut = taken.length > 1 && taken.length < results.length;
  return markup`
    ${factGrid(studentFacts(student, words))}
    ${ruledTable(stationery, columns, rows)}
    ${someLeftOut && markup`<p class="aside">${t('papers.missedTests')}</p>`}`;
}

function recentAttendance(counts, { t, percent }) {
  const figures = [
    ...ATTENDANCE_MARKS.map((mark) => [t(`register.${mark}`), counts[mark]]),
    [t('more.attendance'), percent(presenceRate(counts)), MAIN],
  ];
  return markup`<div class="whole"><h3>${t('papers.recentAttendance')}</h3>${figureBoxes(figures)}</div>`;
}

function roomForRemarks({ t }) {
  const blank = markup`<div class="blank"></div>`;
  return markup`<div class="whole"><h3>${t('papers.remarks')}</h3>${[blank, blank]}</div>`;
}

/** Takes what `readResultCards` gives. */
export function resultCardsPaper({ cards, period }, stationery) {
  const { words } = stationery;
  const { t, own, date } = words;
  const [{ student, results }] = cards;
  const marksOf = period ? testsOfPeriod : oneTest;
  return onLetterhead(stationery, {
    title: t('papers.resultCard'),
    reference: period
      ? t('calendar.span', { from: date(period.first), to: date(period.last) })
      : own(results[0].title),
    named: [cards.length > 1 ? results[0].className : student.name, !period && results[0].title],
    bodies: cards.map((card) => [
      marksOf(card, stationery),
      recentAttendance(card.counts, words),
      roomForRemarks(words),
    ]),
    page: period ? A4 : ROOMY_A4,
    signers: ['parent', 'teacher'],
  });
}
