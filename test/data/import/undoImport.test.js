// Taking an import back.
import { createCharge } from '../../../src/data/fees/dues.js';
import { readAcademyHistory } from '../../../src/data/history/history.js';
import { readAcademyForImport } from '../../../src/data/import/importStudents.js';
import { readImportFollowUp, undoImport } from '../../../src/data/import/imports.js';
import { deletePayment } from '../../../src/data/payments/corrections.js';
import { createPayment } from '../../../src/data/payments/payments.js';
import { readMonthFigures } from '../../../src/data/reports/figures.js';
import {
  TODAY,
  aClass,
  aPayment,
  aStudent,
  databaseAfter,
  everyRow,
} from '../../support/academy.js';
import { csvFile } from '../../support/spreadsheets.js';
import {
  INCLUDED,
  NOT_INCLUDED,
  PAID_TODAY,
  importedInto,
  previewIn,
} from '../../support/imports.js';

describe('undoing an import', () => {
  const file = csvFile('Name,Class,Fee,Balance,Advance', 'Sana,IX,1500,3000,', 'Omar,A,2000,,2500');

  async function afterImport() {
    const gate = await databaseAfter([aClass(), aStudent('Ali'), aPayment('Ali', 500)]);
    const before = await gate.read(readMonthFigures, '2027-03');
    const { id } = await (await previewIn(gate, file, { ...NOT_INCLUDED, ...PAID_TODAY })).save();
    return { gate, id, before };
  }

  test('takes out its students, money and classes, so that the file can come in again', async () => {
    const { gate, id, before } = await afterImport();
    await gate.write(undoImport, id);
    expect(await gate.read(readMonthFigures, '2027-03')).toEqual(before);
    expect(await gate.read(readAcademyForImport)).toMatchObject({
      students: [{ name: 'Ali' }],
      classes: [{ name: 'A', headcount: 1 }],
    });
    const history = (await gate.read(readAcademyHistory)).flat();
    expect(history).toMatchObject([
      { kind: 'importUndone', count: 2, receipts: [2] },
      { kind: 'imported', count: 2 },
    ]);
    await importedInto(gate, file, { ...INCLUDED, ...PAID_TODAY });
    expect((await gate.read(everyRow)).Receipt.map(({ receiptNo }) => receiptNo)).toEqual([1, 3]);
  });

  test('is still offered after a new month and another student’s payment', async () => {
    const { gate, id } = await afterImport();
    gate.today = '2027-04-02';
    await gate.write(createPayment, [1], { amount: '100' });
    expect((await gate.read(readImportFollowUp)).undoable).toEqual({ id, date: TODAY, count: 2 });
  });

  test.each([
    ['a payment', (gate) => gate.write(createPayment, [2], { amount: '100' })],
    ['a charge', (gate) => gate.write(createCharge, [2], { name: 'Notes', amount: '100' })],
    ['a cancelled advance', (gate) => gate.write(deletePayment, 2)],
    [
      'attendance',
      (gate) => gate.connection.run('INSERT INTO AttendanceRecord VALUES (20270310, 1, 3, 1)'),
    ],
  ])('is refused once one of them has %s', async (_, record) => {
    const { gate, id } = await afterImport();
    await record(gate);
    expect((await gate.read(readImportFollowUp)).undoable).toBeNull();
    await expect(gate.write(undoImport, id)).rejects.toMatchObject({ code: 'importInUse' });
  });
});
