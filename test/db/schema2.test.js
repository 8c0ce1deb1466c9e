// The fees of version 1.0.0 get their class parts in the upgrade, and keep every figure.
// Maths 2,000, Physics 1,000, Urdu 1,000, and Art 500, which has closed. Ali joined Physics late in
// February. Sana is in all four and has left. Omar has no class now.
import { openNodeConnection, openNodeDatabase } from '../../dev/nodeDatabase.js';
import { describeLedgers } from '../../dev/replay/history.js';
import { MIGRATIONS, upgradeSchema } from '../../src/db/migrate.js';
import { TODAY } from '../support/academy.js';
import { classPartsOf, openOn } from '../support/ledgers.js';

const OLD_RECORDS = `
INSERT INTO Academy (id, uuid, name, currency, feeDay, graceDays, nextReceiptNo, lastUsedOn)
VALUES (1, 'academy', 'Roshni Academy', 'Rs', 5, 10, 3, '${TODAY}');

INSERT INTO ClassGroup (uuid, name, nameKey, days, startTime, endTime, monthlyFee, active)
SELECT column1, column1, lower(column1), '[1]', '16:00', '17:00', column2 * 100, column3
FROM (VALUES ('Maths', 2000, 1), ('Physics', 1000, 1), ('Urdu', 1000, 1), ('Art', 500, 0));

INSERT INTO Student (uuid, name, nameKey, searchKey, avatarIndex, discountType, discountValue, joinDate, status, leftDate)
SELECT column1, column1, lower(column1), lower(column1), 0, column2, column3, '2027-01-04', column4, column5
FROM (VALUES ('Ali', 'percent', 10, 'active', NULL), ('Sana', 'none', 0, 'left', '2027-02-20'), ('Omar', 'none', 0, 'active', NULL));

INSERT INTO Enrollment VALUES (1, 1, '2027-01-04'), (1, 2, '2027-02-28');
INSERT INTO Enrollment SELECT 2, id, '2027-01-04' FROM ClassGroup;
INSERT INTO FeePlan VALUES (1, 270000, '2027-01', '2027-03'), (2, 400000, '2027-01', NULL), (3, NULL, '2027-01', '2027-03');

INSERT INTO FeeMonth (studentId, month, amount, waived, source, name, place, graceFrom, uuid)
SELECT column1, column2, column3 * 100, column4, column5, column6, column6 NOT NULL, column2 || '-01', random()
FROM (VALUES
  (1, '2026-12', 700, 0, 'past_due', NULL),
  (1, '2027-01', 1500, 0, 'auto', NULL),
  (1, '2027-02', 1000, 0, 'auto', NULL),
  (1, '2027-03', 0, 0, 'auto', NULL),
  (1, '2027-03', 300, 0, 'manual', 'Notes'),
  (2, '2027-01', 4502, 0, 'auto', NULL),
  (2, '2027-02', 4500, 1, 'auto', NULL),
  (3, '2027-01', 2000, 0, 'auto', NULL));

INSERT INTO Receipt VALUES (1, '[]'), (2, '[]');
INSERT INTO Payment (studentId, receiptNo, amount, spare, method, date, uuid)
VALUES (1, 1, 270000, 270000, 'cash', '2027-02-05', 'first'), (2, 2, 550200, 550200, 'bank', '2027-02-06', 'second');
INSERT INTO Allocation VALUES (1, 1, 70000), (1, 2, 150000), (1, 3, 50000), (2, 6, 450200), (2, 7, 100000);`;

let gate;

beforeEach(async () => {
  const connection = openNodeConnection();
  await upgradeSchema(connection, { migrations: MIGRATIONS.slice(0, 1) });
  await connection.script(OLD_RECORDS);
  gate = await openNodeDatabase({ connection, today: TODAY });
});

test('an old fee is split at today’s fees over the active classes joined by its month', async () => {
  expect(await classPartsOf(gate)).toEqual([
    'Ali 2027-01 Maths 1500/1500',
    'Ali 2027-02 Maths 334/667',
    'Ali 2027-02 Physics 166/333',
    'Sana 2027-01 Maths 2251/2251',
    'Sana 2027-01 Physics 1126/1126',
    'Sana 2027-01 Urdu 1125/1125',
    'Sana 2027-02 Maths 500/500',
    'Sana 2027-02 Physics 250/250',
    'Sana 2027-02 Urdu 250/250',
  ]);
  expect(await gate.connection.all('SELECT month, paid FROM ClassPaid WHERE classId = 1')).toEqual([
    { month: '2027-01', paid: 375_100 },
    { month: '2027-02', paid: 83_400 },
  ]);
});

test('every ledger reads as it did', async () => {
  expect(await gate.read(describeLedgers)).toMatchObject({
    students: {
      Ali: {
        lines: [
          '2026-12 700/700 paid',
          '2027-01 1500/1500 paid',
          '2027-02 500/1000 partial',
          '2027-03 0/0 paid',
          '2027-03 Notes 0/300 pending',
        ],
      },
      Sana: { lines: ['2027-01 4502/4502 paid', '2027-02 1000/4500 waived'] },
      Omar: { lines: ['2027-01 0/2000 overdue'] },
    },
    collected: { '2027-02-05 cash': 2700, '2027-02-06 bank': 5502 },
  });
});

test('the next month is billed with its parts', async () => {
  await openOn(gate, '2027-04-01');
  expect((await classPartsOf(gate)).filter((line) => line.includes('2027-04'))).toEqual([
    'Ali 2027-04 Maths 0/1800',
    'Ali 2027-04 Physics 0/900',
  ]);
});
