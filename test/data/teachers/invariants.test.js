// What holds of teachers' pay and the classes' figures after any history at all.
import * as fc from 'fast-check';
import { playHistory } from '../../../dev/replay/history.js';
import { describeTeachers } from '../../../dev/replay/teachers.js';
import { readClassFees } from '../../../src/data/reports/classFees.js';
import { readMonthReport } from '../../../src/data/reports/monthReport.js';
import { sumBy } from '../../../src/lib/lists.js';
import { seededRuns } from '../../support/histories.js';
import { historiesWithTeachers, referenceTeachers } from '../../support/teachers.js';

const FIGURES = ['due', 'paid', 'outstanding'];

async function payIsAsOnPaper({ steps }, { gate, refused }) {
  const feesPaid = await gate.connection.all(
    `SELECT month, c.name AS className, sum(paid) / 100 AS paid
     FROM ClassFee JOIN ClassGroup c ON c.id = classId GROUP BY month, classId`,
  );
  expect({
    teachers: await gate.read(describeTeachers),
    refused: refused.filter((number) => steps[number - 1].teacher),
  }).toEqual(referenceTeachers(steps, feesPaid));
}

async function classesAddUpToTheAcademy({ gate }) {
  for (const { month } of await gate.connection.all('SELECT DISTINCT month FROM FeeMonth')) {
    const { figures, feesByClass } = await gate.read(readMonthReport, month);
    for (const name of FIGURES)
      expect(sumBy(feesByClass, (line) => line[name])).toBe(figures[name]);
    for (const line of feesByClass) {
      const { totals } = await gate.read(readClassFees, { classId: line.classId, month });
      expect(line).toMatchObject(totals);
    }
  }
}

test('teachers earn what a clerk would work out, and the classes add up to the academy in every month', () =>
  fc.assert(
    fc.asyncProperty(historiesWithTeachers(), async (history) => {
      const played = await playHistory(history);
      await payIsAsOnPaper(history, played);
      await classesAddUpToTheAcademy(played);
      await played.gate.close();
    }),
    seededRuns(60),
  ));
