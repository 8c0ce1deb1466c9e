// What set-up and the student form suggest.
import { nextRollNo, partMonth } from '../../src/rules/admission.js';
import { guessCountry, usualCurrency } from '../../src/rules/countries.js';
import { PHONE_COUNTRIES } from '../../src/rules/phones.js';

test.each([
  ['2027-03-01', null],
  ['2027-03-20', { days: 12, amount: 116_100 }],
  ['2027-02-15', { days: 14, amount: 150_000 }],
  ['2028-02-29', { days: 1, amount: 10_300 }],
])('the part month of Rs 3,000 from %s', (joinDate, expected) => {
  expect(partMonth(300_000, joinDate)).toEqual(expected);
});

test.each([
  ['a class with no roll numbers', [], ['1', '2'], ''],
  ['numbers in any order', ['9', '10', '2'], [], '11'],
  ['a pattern', ['9A-07', '9A-09', 'new'], [], '9A-10'],
  ['each class counting from 1', ['1', '2'], ['1', '2', '3'], '3'],
  ['one series for the academy', ['1', '3'], ['2', '4', '5'], '6'],
  ['a block for each class', ['1', '2'], ['101', '102'], '3'],
])('the next roll number with %s', (name, theirs, others, expected) => {
  expect(nextRollNo(theirs, [...theirs, ...others])).toBe(expected);
});

test.each([
  ['Asia/Karachi', 'GB', 'PK'],
  ['Asia/Kolkata', 'US', 'IN'],
  ['America/Toronto', 'US', 'CA'],
  ['America/Chicago', 'PK', 'US'],
  ['UTC', 'BD', 'BD'],
  ['UTC', 'US', 'PK'],
  [null, null, 'PK'],
])('a phone in %s with the region %s starts in %s', (timeZone, region, country) => {
  expect(guessCountry({ timeZone, region })).toBe(country);
});

test('every country on offer has a currency to start from', () => {
  expect(PHONE_COUNTRIES.filter((country) => !usualCurrency(country))).toEqual([]);
});
