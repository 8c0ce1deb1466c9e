// What each placeholder says in each kind of message, and the log of openings.
import path from 'node:path';
import { withStartFile } from '../../../dev/replay/start.js';
import { STEPS } from '../../../dev/replay/steps.js';
import { createTest, saveTestMarks } from '../../../src/data/exams/tests.js';
import { updateAccounts } from '../../../src/data/messages/accounts.js';
import { updateFamilyLanguage } from '../../../src/data/messages/familyLanguage.js';
import {
  logOpenedMessage,
  readLastMessage,
  readOpenedIds,
} from '../../../src/data/messages/messageLog.js';
import { readStudentsToRemind } from '../../../src/data/messages/recipients.js';
import { readNewRound, readRound } from '../../../src/data/messages/rounds.js';
import {
  deleteCustomTemplate,
  readCustomTemplates,
  saveCustomTemplate,
  updateMessageLanguage,
} from '../../../src/data/messages/templates.js';
import { updateAcademy } from '../../../src/data/settings/academy.js';
import { upgradeSchema } from '../../../src/db/migrate.js';
import { createLocale } from '../../../src/i18n/locale.js';
import { defaultTemplate } from '../../../src/i18n/messageText.js';
import { WAS_ABSENT } from '../../../src/rules/marks.js';
import {
  MESSAGE_KINDS,
  MESSAGE_LANGUAGES,
  PLACEHOLDERS_BY_KIND,
} from '../../../src/rules/templates.js';
import { TODAY, aClass, aPayment, databaseAfter } from '../../support/academy.js';
import {
  REMINDER_FOR_ALI,
  aSibling,
  messageFor,
  overdueDatabase,
  siblingDatabase,
} from '../../support/messages.js';

const EVERYTHING = '{student}|{amount}|{balance}|{month}|{date}|{class}|{marks}|{test}';

function said(ledgers, subject, options) {
  return messageFor(ledgers, subject, { body: EVERYTHING, ...options });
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

test('a payment of 9,000 on a fee of 3,000 is for the month and an advance', async () => {
  const ledgers = await databaseAfter([
    { ...aClass('A', 3000), on: '2027-01-07' },
    aSibling('Ali', 1),
    aPayment('Ali', 9000),
  ]);
  expect(await messageFor(ledgers, { kind: 'receipt', receiptNo: 1 })).toContain(
    'We received Rs 9000 for Ali (January 2027, advance)',
  );
});

test('a family’s reminder names only the child who is overdue', async () => {
  const ledgers = await siblingDatabase([aPayment('Ali', 1500)]);
  expect(await said(ledgers, { kind: 'reminder', studentIds: [1, 2] })).toMatch(
    /^Sara\|Rs 1500\|Rs 4500\|February 2027\|/,
  );
});

test('a short family receipt names only the child whom it paid for', async () => {
  const ledgers = await siblingDatabase([aPayment('Sara', 1000, { family: true })]);
  expect(await said(ledgers, { kind: 'receipt', receiptNo: 1, studentIds: [2, 1] })).toMatch(
    /^Ali\|Rs 1000\|Rs 5000\|/,
  );
});

test('the standard reminder gives the balance only where it differs from the amount', async () => {
  expect(await messageFor(await overdueDatabase(), { kind: 'reminder' })).toBe(REMINDER_FOR_ALI);
  for (const language of MESSAGE_LANGUAGES) {
    const amountsIn = async (ledgers) =>
      (await messageFor(ledgers, { kind: 'reminder' }, { language })).match(/Rs \d+/g);
    expect(await amountsIn(await overdueDatabase())).toEqual(['Rs 1500']);
    expect(await amountsIn(await siblingDatabase())).toEqual(['Rs 1500', 'Rs 3000']);
  }
});

test('an edited template keeps every word of the owner’s, and its only amount', async () => {
  const ledgers = await overdueDatabase();
  const inOwnWords = (body) => messageFor(ledgers, { kind: 'reminder' }, { body });
  expect(
    await inOwnWords('Dear {father}\n[{amount}] is due. The total balance is {balance}.'),
  ).toBe('Dear \n[Rs 1500] is due. The total balance is Rs 1500.');
  expect(await inOwnWords('Salam.\nThe total balance is {balance}.')).toContain('Rs 1500');
});

test('once it is set, the reminder says where to pay, in numbers that can be copied', async () => {
  const ledgers = await overdueDatabase();
  await ledgers.write(updateAccounts, { accountName: 'Tariq Mehmood' });
  expect(await messageFor(ledgers, { kind: 'reminder' })).toBe(REMINDER_FOR_ALI);
  await ledgers.write(updateAccounts, {
    walletBNumber: '۰۳۰۰-0000009',
    bankNumber: 'PK00 TEST 0000 0001',
  });
  expect(await messageFor(ledgers, { kind: 'reminder' })).toContain(
    'You can also pay into:\nEasypaisa: 03000000009\nBank: PK00TEST00000001\nAccount name: Tariq Mehmood\nThank you',
  );
  await expect(ledgers.write(updateAccounts, { walletANumber: '0300 (طارق)' })).rejects.toThrow(
    'badAccountNumber',
  );
});

test('a family’s own language holds for a sibling admitted later, and for no one else', async () => {
  const ledgers = await siblingDatabase([aSibling('Omar', 2)]);
  await ledgers.write(updateMessageLanguage, 'ur');
  await ledgers.write(updateFamilyLanguage, 2, 'roman');
  await STEPS.addStudent(ledgers, aSibling('Zoya', 1));
  const reminderFor = (id) => messageFor(ledgers, { kind: 'reminder', studentIds: [id] });
  for (const id of [1, 2, 4]) expect(await reminderFor(id)).toContain('abhi baqi hain');
  expect(await reminderFor(3)).toContain('ابھی باقی ہیں');
  await ledgers.write(updateFamilyLanguage, 4, null);
  expect(await reminderFor(2)).toContain('ابھی باقی ہیں');
});

test.each([
  ['en', 'Ali was absent on 10 March 2027.', 'Here is the result for Ali.\nTest'],
  ['ur', '10 مارچ 2027 کو Ali کی غیر حاضری', 'پیش ہے۔\nٹیسٹ'],
  ['roman', '10 March 2027 ko Ali ki ghair haziri', 'Ali ka result yeh hai.\nTest'],
])('a home tutor’s messages in %s name no class', async (language, absence, result) => {
  const ledgers = await siblingDatabase();
  const testId = await ledgers.write(createTest, {
    title: 'Algebra',
    classId: 1,
    date: TODAY,
    maxMarks: 50,
  });
  await ledgers.write(saveTestMarks, testId, { 1: '40', 2: '30' });
  await ledgers.connection.run(`UPDATE ClassGroup SET name = ''`);
  expect(
    await messageFor(ledgers, { kind: 'absence', classId: 1, date: TODAY }, { language }),
  ).toContain(absence);
  expect(await messageFor(ledgers, { kind: 'result', testId }, { language })).toContain(result);
  expect(await said(ledgers, { kind: 'result', testId }, { body: '{position}' })).toBe('');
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

test('an exam’s result gives the total, the position and each subject', async () => {
  const paper = (subject, marks) => ({
    do: 'examPaper',
    exam: 'First term',
    class: 'A',
    subject,
    max: 100,
    marks,
  });
  const ledgers = await siblingDatabase([
    paper('Maths', { Ali: 80, Sara: 70 }),
    paper('Biology', { Ali: 'absent', Sara: 60 }),
  ]);
  expect(await messageFor(ledgers, { kind: 'result', examId: 1 })).toContain(
    'Test: First term\nDate: 10 March 2027\nMarks: 80/200\nPosition: 2 of 2\nBy subject:\nMaths: 80/100\nBiology: absent\n',
  );
  await ledgers.write(
    logOpenedMessage,
    { kind: 'result', testId: 1, studentIds: [1] },
    'sms',
    '09:00',
  );
  const round = await ledgers.read(readNewRound, { kind: 'result', examId: 1 }, [2, 1]);
  expect(await ledgers.read(readRound, round, 'en')).toMatchObject({
    opened: 0,
    parents: [{ id: 2 }, { id: 1 }],
  });
});

test('an Urdu message has Western digits, no separators and no invisible marks', async () => {
  const ledgers = await siblingDatabase();
  const inUrdu = () =>
    said(ledgers, { kind: 'reminder' }, { body: '{amount}|{month}', language: 'ur' });
  expect(await inUrdu()).toBe('Rs 1500|فروری 2027');
  await ledgers.write(updateAcademy, { currency: 'روپے' });
  expect(await inUrdu()).toBe('1500 روپے|فروری 2027');
});

test.each(MESSAGE_LANGUAGES)(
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
  expect(await ledgers.read(readStudentsToRemind)).toMatchObject([
    { remindedOn: TODAY },
    { remindedOn: null },
  ]);
});

test('an upgrade from 1.0.0 keeps the owner’s wording, language and log', () =>
  withStartFile(path.join(__dirname, '../../cases/released/schema-1.db'), async (connection) => {
    await connection.run(`UPDATE Academy SET messageLanguage = 'ur'`);
    const stored = () =>
      Promise.all(
        ['messageLanguage FROM Academy', '* FROM Template', '* FROM MessageLog'].map((rows) =>
          connection.all(`SELECT ${rows}`),
        ),
      );
    const before = await stored();
    expect(before).not.toContainEqual([]);
    await upgradeSchema(connection);
    expect(await stored()).toEqual(before);
    await connection.close();
  }));
