// A home tutor's documents say nothing of a class.
import { readExamResults } from '../../src/data/exams/examResults.js';
import { createExam } from '../../src/data/exams/exams.js';
import { readExamCards, readResultCards } from '../../src/data/exams/resultCards.js';
import { createTest, readRanking, saveTestMarks } from '../../src/data/exams/tests.js';
import { readStatement } from '../../src/data/fees/statement.js';
import { readReceipt } from '../../src/data/payments/receipts.js';
import { readDuesList } from '../../src/data/reports/duesList.js';
import { readMonthReport } from '../../src/data/reports/monthReport.js';
import { readAcademy } from '../../src/data/settings/academy.js';
import { saveLesson } from '../../src/data/students/lessons.js';
import { createLocale } from '../../src/i18n/locale.js';
import { duesListPdf } from '../../src/pdf/duesList.js';
import { examCardsPdf } from '../../src/pdf/examCards.js';
import { monthReportPdf } from '../../src/pdf/monthReport.js';
import { rankingPdf } from '../../src/pdf/ranking.js';
import { receiptPdf } from '../../src/pdf/receipt.js';
import { resultCardsPdf } from '../../src/pdf/resultCards.js';
import { resultSheetPdf } from '../../src/pdf/resultSheet.js';
import { statementPdf } from '../../src/pdf/statement.js';
import { NO_CLASS_ID } from '../../src/rules/classes.js';
import { TODAY, aPayment } from '../support/academy.js';
import { aTutoredStudent, tutorDatabase } from '../support/tutor.js';

const TEST = { title: 'Fractions', classId: NO_CLASS_ID, date: TODAY, maxMarks: '20' };

async function taughtDatabase() {
  const gate = await tutorDatabase([
    aTutoredStudent('Ayesha'),
    aTutoredStudent('Bilal'),
    aPayment('Ayesha', 1000),
  ]);
  await gate.write(saveLesson, 1, TODAY, 'present');
  await gate.write(createTest, TEST);
  await gate.write(createExam, { name: 'Mid term', classIds: [NO_CLASS_ID], subjects: [TEST] });
  for (const testId of [1, 2]) await gate.write(saveTestMarks, testId, { 1: '18', 2: '12' });
  return gate;
}

test.each([
  ['receipt', readReceipt, receiptPdf, 1],
  ['statement', readStatement, statementPdf, 1],
  ['dues list', readDuesList, duesListPdf, {}],
  ['ranking', readRanking, rankingPdf, 1],
  [
    'card for a period',
    readResultCards,
    resultCardsPdf,
    { studentIds: [1], first: TODAY, last: TODAY },
  ],
  ['exam card', readExamCards, examCardsPdf, { examId: 1 }],
  ['result sheet', readExamResults, resultSheetPdf, { examId: 1 }],
  ['monthly report', readMonthReport, monthReportPdf, '2027-03'],
])('the %s', async (title, read, render, which) => {
  const gate = await taughtDatabase();
  const academy = await gate.read(readAcademy);
  const locale = createLocale('en', { ...academy, today: TODAY });
  const { html, name } = render(await gate.read(read, which), {
    locale,
    academy,
    today: TODAY,
    colour: '#1B3A6B',
    photos: {},
  });
  const text = `${name} ${html.replace(/<style>[^]*?<\/style>|<[^>]*>/g, ' ')}`.replace(
    /\s+/g,
    ' ',
  );
  expect(text).toContain(academy.name);
  expect(text.match(/.{0,30}(class|undefined|null).{0,30}/gi)).toBeNull();
});
