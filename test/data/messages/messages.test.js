// What each placeholder says in each kind of message, and the log of openings.
import { createTest, saveTestMarks } from '../../../src/data/exams/tests.js';
import { readMessageData } from '../../../src/data/messages/messageData.js';
import {
  logOpenedMessage,
  readLastMessage,
  readOpenedIds,
  readOverdueToRemind,
} from '../../../src/data/messages/messageLog.js';
import {
  deleteCustomTemplate,
  readCustomTemplates,
  saveCustomTemplate,
} from '../../../src/data/messages/templates.js';
import { readAcademy, updateAcademy } from '../../../src/data/settings/academy.js';
import { createLocale } from '../../../src/i18n/locale.js';
import { defaultTemplate, messageText } from '../../../src/i18n/messageText.js';
import { WAS_ABSENT } from '../../../src/rules/marks.js';
import { MESSAGE_KINDS, PLACEHOLDERS_BY_KIND } from '../../../src/rules/templates.js';
import { TODAY, aPayment } from '../../support/academy.js';
import { siblingDatabase } from '../../support/messages.js';

const EVERYTHING = '{student}|{amount}|{balance}|{month}|{date}|{class}|{marks}|{test}';

async function said(ledgers, subject, { body = EVERYTHING, language = 'en' } = {}) {
  const academy = await ledgers.read(readAcademy);
  const facts = await ledgers.read(readMessageData, { studentIds: [1], ...subject });
  return messageText(body, facts, { academy, locale: createLocale(language, academy) });
}

test('a reminder asks for what is overdue, and gives the whole balance', async () => {
  expect(await said(await siblingDatabase(), { kind: 'reminder' })).toBe(
    'Ali|Rs 1500|Rs 3000|February 2027|10 March 2027|A||',
  );
});

test('with nothing overdue a reminder asks for all that is owed, and names a charge', async () => {
  const ledgers = await siblingDatabase([
    aPayment('Ali', 2000),
    { do: 'charge', student: 'Ali', name: 'Notes', amount: 300 },
  ]);
  expect(await said(ledgers, { kind: 'reminder' })).toBe(
    'Ali|Rs 1300|Rs 1300|March 2027, Notes|10 March 2027|A||',
  );
});

test('a family’s reminder adds up the children, and leaves out one who has paid', async () => {
  const family = { kind: 'reminder', studentIds: [1, 2] };
  expect(await said(await siblingDatabase(), family)).toMatch(
    'Ali, Sara|Rs 3000|Rs 6000|February 2027|',
  );
  const ledgers = await siblingDatabase([aPayment('Ali', 3000)]);
  expect(await said(ledgers, family)).toMatch(/^Sara\|Rs 1500\|Rs 3000\|/);
  await expect(said(ledgers, { kind: 'reminder' })).rejects.toThrow('nothingToRemind');
});

test('a receipt’s message keeps the balance it was issued with, and says when it is an advance', async () => {
  const ledgers = await siblingDatabase([
    aPayment('Ali', 2000, { date: '2027-03-08' }),
    aPayment('Ali', 1000),
    aPayment('Ali', 500),
  ]);
  expect(await said(ledgers, { kind: 'receipt', receiptNo: 1 })).toBe(
    'Ali|Rs 2000|Rs 1000|February 2027, March 2027|8 March 2027|A||',
  );
  expect(await said(ledgers, { kind: 'receipt', receiptNo: 3 })).toMatch(
    'Ali|Rs 500|Rs 0|advance|',
  );
});

test('an absence notice gives the register’s day and class', async () => {
  expect(
    await said(await siblingDatabase(), { kind: 'absence', classId: 1, date: '2027-02-26' }),
  ).toBe('Ali||Rs 3000|February 2027|26 February 2027|A||');
});

test('a result gives the marks, and tells a zero from an absence', async () => {
  const ledgers = await siblingDatabase();
  const testId = await ledgers.write(createTest, {
    title: 'Algebra',
    classId: 1,
    date: '2027-03-02',
    maxMarks: 50,
  });
  await ledgers.write(saveTestMarks, testId, { 1: '0', 2: WAS_ABSENT });
  expect(await said(ledgers, { kind: 'result', testId })).toBe(
    'Ali||Rs 3000|March 2027|2 March 2027|A|0/50|Algebra',
  );
  expect(await said(ledgers, { kind: 'result', testId, studentIds: [2] })).toMatch(
    '|absent|Algebra',
  );
});

test('an Urdu message has Western digits, no separators and no invisible marks', async () => {
  const ledgers = await siblingDatabase();
  const inUrdu = () =>
    said(ledgers, { kind: 'reminder' }, { body: '{amount}|{month}', language: 'ur' });
  expect(await inUrdu()).toBe('Rs 1500|فروری 2027');
  await ledgers.write(updateAcademy, { currency: 'روپے' });
  expect(await inUrdu()).toBe('1500 روپے|فروری 2027');
});

test.each(['en', 'ur'])(
  'the standard wording in %s uses only placeholders that get filled',
  (language) => {
    for (const kind of MESSAGE_KINDS) {
      const used = defaultTemplate(kind, createLocale(language)).match(/(?<=\{)[^}]*/g);
      expect(PLACEHOLDERS_BY_KIND[kind]).toEqual(expect.arrayContaining(used));
      expect(used).toEqual(expect.arrayContaining(['student', 'academy']));
    }
  },
);

test('the owner’s wording is kept for one language, until it is reset', async () => {
  const ledgers = await siblingDatabase();
  const template = { kind: 'absence', language: 'ur' };
  await ledgers.write(saveCustomTemplate, template, { body: 'first' });
  await ledgers.write(saveCustomTemplate, template, { body: ' {student}\n{date} ' });
  await expect(ledgers.write(saveCustomTemplate, template, { body: '{day}' })).rejects.toThrow(
    'unknownPlaceholder',
  );
  expect(await ledgers.read(readCustomTemplates, 'ur')).toEqual({ absence: '{student}\n{date}' });
  expect(await ledgers.read(readCustomTemplates, 'en')).toEqual({});
  await ledgers.write(deleteCustomTemplate, template);
  expect(await ledgers.read(readCustomTemplates, 'ur')).toEqual({});
});

test('the log tells one day’s notice from another’s, and when each was last reminded', async () => {
  const ledgers = await siblingDatabase();
  const notice = { kind: 'absence', classId: 1, date: TODAY, studentIds: [1, 2] };
  await ledgers.write(
    logOpenedMessage,
    { kind: 'reminder', studentIds: [1] },
    'messaging_app',
    '09:00',
  );
  await ledgers.write(logOpenedMessage, notice, 'sms', '16:30');
  expect(await ledgers.read(readOpenedIds, notice)).toEqual([1, 2]);
  expect(await ledgers.read(readOpenedIds, { ...notice, date: '2027-03-09' })).toEqual([]);
  expect(await ledgers.read(readLastMessage, 1)).toEqual({
    kind: 'absence',
    channel: 'sms',
    day: TODAY,
  });
  expect(await ledgers.read(readOverdueToRemind)).toMatchObject([
    { remindedOn: TODAY },
    { remindedOn: null },
  ]);
});
