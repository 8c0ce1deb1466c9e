// Numbers, marks, phones and dates as people type them.
import { attendancePercent } from '../../src/rules/attendance.js';
import { parseDay, weeksOf } from '../../src/rules/days.js';
import { tryParse } from '../../src/rules/inputs.js';
import { marksPercent, parseMarks } from '../../src/rules/marks.js';
import { formatAmount, parseAmount } from '../../src/rules/money.js';
import { internationalPhone } from '../../src/rules/phones.js';

function outcomeOf(read) {
  const { value, refusal } = tryParse(read);
  return refusal ? refusal.code : value;
}

test.each([
  ['1500', 150_000],
  [' 1 500 ', 150_000],
  ['1,500', 150_000],
  ['۱٬۵۰۰', 150_000],
  ['١٥٠٠', 150_000],
  ['1500.00', 150_000],
  ['1,50,000', 15_000_000],
  ['10,000,000', 1_000_000_000],
  ['10,000,001', 'amountTooLarge'],
  ['9'.repeat(400), 'amountTooLarge'],
  ['', 'numberMissing'],
  ['0', 'amountZero'],
  ['-5', 'negative'],
  ['10.5', 'notWhole'],
  ['1.000', 'notWhole'],
  ['10,5', 'notWhole'],
  ['1e3', 'notNumber'],
  ['0x10', 'notNumber'],
  ['five', 'notNumber'],
])('the amount %j reads as %j', (typed, outcome) => {
  expect(outcomeOf(() => parseAmount(typed))).toBe(outcome);
});

test('amounts are written in threes', () => {
  expect([0, 99_900, 150_000, 1_000_000_000].map(formatAmount)).toEqual([
    '0',
    '999',
    '1,500',
    '10,000,000',
  ]);
});

test.each([
  ['0', 0],
  ['50', 5000],
  ['19.99', 1999],
  ['40,5', 4050],
  ['۴۰٫۲۵', 4025],
  ['.5', 50],
  ['40.', 4000],
  [' ', null],
  ['50.01', 'outOfRange'],
  ['-1', 'outOfRange'],
  ['1.234', 'twoDecimals'],
  ['A', 'notNumber'],
  ['1e1', 'notNumber'],
])('the marks %j out of 50 read as %j', (typed, outcome) => {
  expect(outcomeOf(() => parseMarks(typed, 50))).toBe(outcome);
});

test('percentages round half up, and leave alone gives none', () => {
  expect(attendancePercent({ present: 1, absent: 7 })).toBe(13);
  expect(attendancePercent({ present: 0, absent: 0, leave: 3 })).toBeNull();
  expect(marksPercent(2900, 200)).toBe(15);
});

test.each([
  '0300-0000001',
  '3000000001',
  '+92 0300 0000001',
  '0092 300 0000001',
  '۰۳۰۰۰۰۰۰۰۰۱',
  '\u202A+92 300 0000001\u202C',
])('%s is +923000000001', (typed) => expect(internationalPhone(typed, 'PK')).toBe('+923000000001'));

test.each([null, '', '123', '0300000001', '030000000011'])(
  '%j is no number to message',
  (typed) => {
    expect(internationalPhone(typed, 'PK')).toBeNull();
  },
);

test.each(['2027-02-29', '2027-3-1', '0027-03-01', 'Invalid Date', undefined])(
  '%j is not a date',
  (day) => {
    expect(outcomeOf(() => parseDay(day))).toBe('badDate');
  },
);

test('a calendar starts its weeks on Monday', () => {
  const weeks = weeksOf('2027-01');
  expect(weeks[0]).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
  expect(weeks.at(-1).at(-1)).toBe('2027-01-31');
});
