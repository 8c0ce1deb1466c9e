// Money that a lowered or waived due gave up comes back to it when that is undone.
import { updateDueAmount } from '../../../src/data/fees/dues.js';
import { aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';
import { linesOf } from '../../support/ledgers.js';

const ALI = [aClass(), aStudent('Ali')];
const editMarch = (amount) => ({ do: 'editMonth', student: 'Ali', month: '2027-03', amount });

describe('with December paid and January open', () => {
  const DECEMBER = { student: 'Ali', month: '2026-12' };
  const START = [
    { on: '2026-12-01', do: 'open' },
    ...ALI,
    aPayment('Ali', 2000),
    { on: '2027-01-08', do: 'open' },
  ];

  test.each([
    ['waiving December whole and undoing it', { do: 'waive', whole: true }, { do: 'unwaive' }],
    [
      'editing December down and back',
      { do: 'editMonth', amount: 500 },
      { do: 'editMonth', amount: 2000 },
    ],
  ])('%s leaves both as they were', async (title, ...steps) => {
    const gate = await databaseAfter([
      ...START,
      ...steps.map((step) => ({ ...step, ...DECEMBER })),
    ]);
    expect(await linesOf(gate)).toEqual(['2026-12 2000/2000 paid', '2027-01 0/2000 pending']);
  });

  test('December takes nothing from a waived month, and remembers what it could not take', async () => {
    const gate = await databaseAfter([
      ...START,
      { do: 'editMonth', ...DECEMBER, amount: 500 },
      { do: 'waive', student: 'Ali', month: '2027-01' },
      { do: 'editMonth', ...DECEMBER, amount: 1000 },
      { do: 'unwaive', student: 'Ali', month: '2027-01' },
      { do: 'editMonth', ...DECEMBER, amount: 1000 },
    ]);
    expect(await linesOf(gate)).toEqual(['2026-12 500/1000 partial', '2027-01 1500/2000 partial']);
    await gate.write(updateDueAmount, 1, { amount: 1800 });
    expect(await linesOf(gate)).toEqual(['2026-12 1800/1800 paid', '2027-01 200/2000 partial']);
  });
});

test('a fee takes its money back from its own month’s charges', async () => {
  const notes = { do: 'charge', student: 'Ali', name: 'Notes', amount: 600 };
  const gate = await databaseAfter([
    ...ALI,
    aPayment('Ali', 2000),
    notes,
    ...[1000, 2000].map(editMarch),
  ]);
  expect(await linesOf(gate)).toEqual(['2027-03 2000/2000 paid', '2027-03 Notes 0/600 pending']);
});

test('the highest receipt is released first, and the lowest taken back first', async () => {
  const payments = [700, 700, 600].map((amount) => aPayment('Ali', amount));
  const gate = await databaseAfter([...ALI, ...payments, ...[500, 1000].map(editMarch)]);
  expect(await gate.connection.all('SELECT paymentId, amount FROM Allocation')).toEqual([
    { paymentId: 1, amount: 70_000 },
    { paymentId: 2, amount: 30_000 },
  ]);
});

test('what has been taken back is not taken a second time', async () => {
  const gate = await databaseAfter([
    ...ALI,
    aPayment('Ali', 3000, { on: '2027-04-02' }),
    ...[1500, 2000, 2500].map(editMarch),
  ]);
  expect(await linesOf(gate)).toEqual(['2027-03 2000/2500 partial', '2027-04 1000/2000 partial']);
});
