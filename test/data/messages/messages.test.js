// What each placeholder says in each kind of message, and the log of openings.
import { keepMarks, setTest } from '../../../src/data/exams/tests.js';
import { readMessageFacts } from '../../../src/data/messages/messageData.js';
import {
  noteOpening,
  readLatestOpening,
  readOpenedIds,
  readOverdueToRemind,
} from '../../../src/data/messages/messageLog.js';
import { keepWording, readOwnWording, resetWording } from '../../../src/data/messages/templates.js';
import { amendAcademy, readAcademy } from '../../../src/data/settings/academy.js';
import { wordsFor } from '../../../src/i18n/locale.js';
import { messageText, standardWording } from '../../../src/i18n/messageText.js';
import { WAS_ABSENT } from '../../../src/rules/marks.js';
import { FILLED_IN, MESSAGE_KINDS } from '../../../src/rules/templates.js';
import { TODAY, aPayment } from '../../support/academy.js';
import { siblingBooks } from '../../support/messages.js';

const EVERYTHING = '{student}|{amount}|{balance}|{month}|{date}|{class}|{marks}|{test}';

async function said(books, subject, { body = EVERYTHING, language = 'en' } = {}) {
  const academy = await books.read(readAcademy);
  const facts = await books.read(readMessageFacts, { studentIds: [1], ...subject });
  return messageText(body, facts, { academy, words: wordsFor(language, academy) });
}

test('a reminder asks for what is overdue, and gives the whole balance', async () => {
  expect(await said(await siblingBooks(), { kind: 'reminder' })).toBe(
    'Ali|Rs 1500|Rs 3000|February 2027|10 March 2027|A||',
  );
});

test('with nothing overdue a reminder asks for all that is owed, and names a charge', async () => {
  const books = await siblingBooks([
    aPayment('Ali', 2000),
    { do: 'charge', student: 'Ali', name: 'Notes', amount: 300 },
  ]);
  expect(await said(books, { kind: 'reminder' })).toBe(
    'Ali|Rs 1300|Rs 1300|March 2027, Notes|10 March 2027|A||',
  );
});

test('a family’s reminder adds up the children, and leaves out one who has paid', async () => {
  const family = { kind: 'reminder', studentIds: [1, 2] };
  expect(await said(await siblingBooks(), family)).toMatch(
    'Ali, Sara|Rs 3000|Rs 6000|February 2027|',
  );
  const books = await siblingBooks([aPayment('Ali', 3000)]);
  expect(await said(books, family)).toMatch(/^Sara\|Rs 1500\|Rs 3000\|/);
  await expect(said(books, { kind: 'reminder' })).rejects.toThrow('nothingToRemind');
});

test('a receipt’s message keeps the balance it was issued with, and says when it is an advance', async () => {
  const books = await siblingBooks([
    aPayment('Ali', 2000, { date: '2027-03-08' }),
    aPayment('Ali', 1000),
    aPayment('Ali', 500),
  ]);
  expect(await said(books, { kind: 'receipt', receiptNo: 1 })).toBe(
    'Ali|Rs 2000|Rs 1000|February 2027, March 2027|8 March 2027|A||',
  );
  expect(await said(books, { kind: 'receipt', receiptNo: 3 })).toMatch('Ali|Rs 500|Rs 0|advance|');
});

test('an absence notice gives the register’s day and class', async () => {
  expect(
    await said(await siblingBooks(), { kind: 'absence', classId: 1, date: '2027-02-26' }),
  ).toBe('Ali||Rs 3000|February 2027|26 February 2027|A||');
});

test('a result gives the marks, and tells a zero from an absence', async () => {
  const books = await siblingBooks();
  const testId = await books.write(setTest, {
    title: 'Algebra',
    classId: 1,
    date: '2027-03-02',
    maxMarks: 50,
  });
  await books.write(keepMarks, testId, { 1: '0', 2: WAS_ABSENT });
  expect(await said(books, { kind: 'result', testId })).toBe(
    'Ali||Rs 3000|March 2027|2 March 2027|A|0/50|Algebra',
  );
  expect(await said(books, { kind: 'result', testId, studentIds: [2] })).toMatch('|absent|Algebra');
});

test('an Urdu message has Western digits, no separators and no invisible marks', async () => {
  const books = await siblingBooks();
  const inUrdu = () =>
    said(books, { kind: 'reminder' }, { body: '{amount}|{month}', language: 'ur' });
  expect(await inUrdu()).toBe('Rs 1500|فروری 2027');
  await books.write(amendAcademy, { currency: 'روپے' });
  expect(await inUrdu()).toBe('1500 روپے|فروری 2027');
});

test.each(['en', 'ur'])(
  'the standard wording in %s uses only placeholders that get filled',
  (language) => {
    for (const kind of MESSAGE_KINDS) {
      const used = standardWording(kind, wordsFor(language)).match(/(?<=\{)[^}]*/g);
      expect(FILLED_IN[kind]).toEqual(expect.arrayContaining(used));
      expect(used).toEqual(expect.arrayContaining(['student', 'academy']));
    }
  },
);

test('the owner’s wording is kept for one language, until it is reset', async () => {
  const books = await siblingBooks();
  const template = { kind: 'absence', language: 'ur' };
  await books.write(keepWording, template, { body: 'first' });
  await books.write(keepWording, template, { body: ' {student}\n{date} ' });
  await expect(books.write(keepWording, template, { body: '{day}' })).rejects.toThrow(
    'unknownPlaceholder',
  );
  expect(await books.read(readOwnWording, 'ur')).toEqual({ absence: '{student}\n{date}' });
  expect(await books.read(readOwnWording, 'en')).toEqual({});
  await books.write(resetWording, template);
  expect(await books.read(readOwnWording, 'ur')).toEqual({});
});

test('the log tells one day’s notice from another’s, and when each was last reminded', async () => {
  const books = await siblingBooks();
  const notice = { kind: 'absence', classId: 1, date: TODAY, studentIds: [1, 2] };
  await books.write(noteOpening, { kind: 'reminder', studentIds: [1] }, 'messaging_app', '09:00');
  await books.write(noteOpening, notice, 'sms', '16:30');
  expect(await books.read(readOpenedIds, notice)).toEqual([1, 2]);
  expect(await books.read(readOpenedIds, { ...notice, date: '2027-03-09' })).toEqual([]);
  expect(await books.read(readLatestOpening, 1)).toEqual({
    kind: 'absence',
    channel: 'sms',
    day: TODAY,
  });
  expect(await books.read(readOverdueToRemind)).toMatchObject([
    { remindedOn: TODAY },
    { remindedOn: null },
  ]);
});
