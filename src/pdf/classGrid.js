// What a class's attendance and fee sheets share: a landscape page with a row for each student.
import { groupBy } from '../lib/lists.js';
import { pdfTable } from './blocks.js';
import { A4_LANDSCAPE, onLetterhead } from './letterhead.js';

/**
 * `columns` follow the roll number and name, and `cellsOf(student)` fills them. `totals` are the
 * closing rows, each `[title, cells]`. `note` stands above the table on every page.
 */
export function classGridPdf(
  pdfContext,
  { title, scope, note, students, columns, cellsOf, totals },
) {
  const { t, isolate, joinDetails } = pdfContext.locale;
  const namesakes = groupBy(students, ({ name }) => name);
  const hasRolls = students.some(({ rollNo }) => rollNo);
  const rowOf = ({ name, fatherName, rollNo, status, ...student }, index) => ({
    cells: [
      hasRolls ? rollNo && isolate(rollNo) : index + 1,
      joinDetails(
        name,
        namesakes.get(name).length > 1 && fatherName,
        status === 'left' && t('status.left'),
      ),
      ...cellsOf(student),
    ],
  });
  const table = pdfTable(
    pdfContext,
    [
      { title: t(hasRolls ? 'grids.roll' : 'pdf.serial'), width: 4, centered: true },
      { title: t('student.name') },
      ...columns,
    ],
    [
      ...students.map(rowOf),
      ...totals.map(([name, cells]) => ({ kind: 'total', cells: ['', name, ...cells] })),
    ],
    { grid: true, caption: joinDetails(...scope, note) },
  );
  return onLetterhead(pdfContext, {
    title,
    reference: joinDetails(...scope),
    named: scope,
    bodies: [table],
    page: { ...A4_LANDSCAPE, fontSize: 8.5 },
    numbered: true,
  });
}
