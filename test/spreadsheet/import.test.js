// Reading the lists that academies keep, however they were typed and saved.
import fs from 'node:fs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { previewImportFile } from '../../dev/import/preview.js';
import { meaningOf } from '../../src/spreadsheet/import/headings.js';
import {
  IMPORT_CASES,
  csvFile,
  importCase,
  longCsvFile,
  pickedFile,
  xlsxFile,
} from '../support/spreadsheets.js';

const twinOf = (name) => JSON.parse(importCase(name.replace(/\w+$/, 'json')).bytes);
const previewOf = (...lines) => previewImportFile(csvFile(...lines), '2027-01-08');
const classLists = ({ students }) =>
  students.map(({ name, classes }) => `${name}: ${classes.join(' + ')}`);
const oneCell = (heading, cell) => previewOf(`Name\t${heading}`, `Ali\t${cell}`);

describe('the worked examples', () => {
  test.each(fs.readdirSync(IMPORT_CASES).filter((name) => /\.(csv|xlsx)$/.test(name)))(
    '%s',
    async (name) => {
      const { students, problems, questions } = await previewImportFile(importCase(name));
      expect({ students, questions, problems: problems.map(({ row }) => ({ row })) }).toEqual(
        twinOf(name),
      );
    },
  );

  const clean = String(importCase('clean.csv').bytes);
  test.each(
    Object.entries({
      'semicolons under a title with commas': `Roshni Academy, Lahore, 2026\n\n${clean.replaceAll(',', ';')}`,
      'a sep= line': `sep=|\r\n${clean.replaceAll(',', '|')}`,
      'Excel’s Unicode text': Buffer.from(`\uFEFF${clean.replaceAll(',', '\t')}`, 'utf16le'),
      'old Mac line endings': clean.replaceAll('\n', '\r'),
      'mixed line endings': clean.replace('\n', '\r\n'),
      'its header repeated': clean.replace('Omar', `${clean.split('\n')[0].toUpperCase()}\nOmar`),
      'protected numbers': clean.replace('012', '="012"').replace('0300', "'0300"),
      'an unlabelled total and a footnote': `${clean},,,,,,14000\nPrepared by: Office`,
    }),
  )('the same students come from a file with %s', async (_, saved) => {
    const preview = await previewImportFile(pickedFile('list.csv', Buffer.from(saved)));
    expect(preview).toMatchObject(twinOf('clean.csv'));
  });
});

describe('headings', () => {
  test.each(
    Object.entries({
      name: 'Student’s Name|Name of the Student|Student|Full Name|Naam|Name with Parentage|نام طالب علم|طالبہ کا نام|بچے کا نام',
      father: 'F.Name|S/O|S/D/O|S/O, D/O|Father/Guardian|Parent Name|والد کا نام|ولديت',
      phone: 'Cell #|Ph. No|WhatsApp|Father’s Mobile|Parent No|Contact 2|موبائل نمبر|رابطہ نمبر',
      roll: 'Roll #|R.No|Reg. No|Admission No|Student ID|داخلہ نمبر',
      classes: 'Class/Subject|Grade|Batch|Class Name|Std|کلاس',
      subjects: 'Subjects|Course|مضمون',
      joined:
        'D.O.J|DOA|Joining Date|Adm. Date|Enrolled on|Date of Admission (dd/mm/yyyy)|داخلے کی تاریخ',
      fee: 'Fees|Tuition Fee|Fee (Rs.)|Fee per month|Fee/Month|فیس',
      discount: 'Concession|Disc.|Fee discount|رعایت',
      balance: 'Previous Dues|Pending Fee|Outstanding (Rs)|Bal.|Baqaya|بقایا جات|واجبات',
      serial: 'S.No|Sr #|نمبر شمار',
      paid: 'Fee Paid|Arrears Received|وصول شدہ',
      unused: 'Mother Name|Father CNIC|Date of Birth|Receipt No',
    }),
  )('%s', (meaning, headings) => {
    expect(headings.split('|').filter((heading) => meaningOf(heading) !== meaning)).toEqual([]);
  });
});

describe('cells', () => {
  test.each([
    [
      'Balance',
      { owes: 1500 },
      'Rs1500|PKR 1,500.00|1500/=|1 500|1.500,00|1.5k|۱۵۰۰ روپے|1500 Rs.|1500/- Rs',
    ],
    ['Balance', { owes: 0 }, 'NIL|Paid|Clear|-|Rs -|N/A'],
    ['Fee', { fee: 0 }, 'Free|معاف|0'],
    ['Fee', { fee: 2000 }, '2,000/month|2000/- p.m'],
    [
      'Phone',
      { phone: '+923000000001' },
      '3000000001.0|0092 300 0000001|(0300) 000-0001|9.23000000001E+11|0300-0000001 / 0321-0000002|03000000001 03210000002|03000000001 (father)',
    ],
    [
      'Joined',
      { joined: '2026-04-03' },
      '3.4.26|03-04-2026|3rd April 2026|Apr 3, 2026|Friday, 3 April 2026|2026/4/3|2026-04-03T00:00:00|3/4/2026 12:00 AM|20260403|46115|۳ اپریل ۲۰۲۶ء',
    ],
    ['Status', { left: true }, 'Struck off|INACTIVE|Dropped|چھوڑ گیا|خارج'],
    ['Subjects', { classes: ['Maths', 'Physics'] }, 'Maths, Physics|Maths + Physics|Maths/Physics'],
    ['Class', { classes: ['O/A Level'] }, 'O/A Level'],
  ])('%s reads as %j', async (heading, expected, cells) => {
    for (const cell of cells.split('|')) {
      expect({ cell, ...(await oneCell(heading, cell)) }).toMatchObject({
        cell,
        students: [expected],
      });
    }
  });

  test.each([
    ['Balance', '(500)', /negative/],
    ['Balance', 'Rs. -500', /negative/],
    ['Balance', '1.500', /not a whole amount/],
    ['Balance', '1500 500', /not a whole amount/],
    ['Balance', '1500+500', /not a whole amount/],
    ['Balance', '#N/A', /Excel left the error/],
    ['Balance', '10000001', /at most/],

    ['Discount', '120%', /100/],
  ])('%s “%s” is reported, not guessed', async (heading, cell, cause) => {
    const problems = [{ row: 2, message: expect.stringMatching(cause) }];
    expect(await oneCell(heading, cell)).toMatchObject({ students: [], problems });
  });

  test.each([
    ['Phone', '9.23001E+11', /digits are lost/],
    ['Phone', '923000000000', /digits are lost/],
    ['Phone', '0300-12345', /not a full phone number/],
    ['Joined', '29/02/2026', /not a full, real date/],
    ['Joined', 'April 2026', /not a full, real date/],
    ['Father', '???? ???', /lost in saving/],
    ['Father', 'T\uFFFDriq', /lost in saving/],
    ['Fee day', '31', /28/],
  ])('%s “%s” holds no one back, and is listed to mend', async (heading, cell, cause) => {
    expect(await oneCell(heading, cell)).toMatchObject({
      students: [{ name: 'Ali', father: null, phone: null, joined: null }],
      problems: [],
      remarks: [expect.stringMatching(cause)],
    });
  });

  test('a name whose letters were lost is reported, even alone on its row', async () => {
    expect((await previewOf('Name,Class', '????,', '?,IX', 'Ali,IX')).problems).toMatchObject([
      { row: 2 },
      { row: 3 },
    ]);
  });

  test('a row with a class and no name is reported, even if it looks like a total', async () => {
    const { problems } = await previewOf(
      'Name,Class,Dues',
      'Ali,IX,500',
      'Sana,IX,0',
      ',IX,500',
      ',IX,0',
    );
    expect(problems).toMatchObject([{ row: 4 }, { row: 5 }]);
  });

  test('dates that could go either way are read day first, and the preview says so', async () => {
    expect((await oneCell('Joined', '04/03/2026')).remarks.join()).toMatch(/day first/);
  });

  test('a column that can only be month first is read so, and says so', async () => {
    const { students, remarks } = await previewOf('Name,Joined', 'Ali,4/3/2026', 'Sana,11/24/2025');
    expect(students.map(({ joined }) => joined)).toEqual(['2026-04-03', '2025-11-24']);
    expect(remarks.join()).toMatch(/month first/);
  });

  test('a sheet whose dates could go either way follows the other sheets', async () => {
    const list = (name, joined) => [
      ['Name', 'Joined'],
      [name, joined],
    ];
    const file = await xlsxFile({ IX: list('Ali', '04/03/2026'), X: list('Sana', '11/24/2025') });
    expect((await previewImportFile(file)).students[0].joined).toBe('2026-04-03');
  });

  test('a column with dates in both orders is asked about', async () => {
    const preview = await previewOf(
      'Name,Joined',
      'Ali,3/4/2026',
      'Sana,24/11/2025',
      'Omar,11/24/2025',
    );
    expect(preview).toMatchObject({
      students: [{ joined: '2026-04-03' }, {}, { joined: null }],
      questions: [{ choices: ['Join date', 'Join date, month first'] }],
    });
  });

  test('a discount comes off the fee, rounded half up', async () => {
    const { students } = await previewOf(
      'Name,Fee,Discount',
      'A,1050,55%',
      'B,2000,500',
      'C,2000,100',
      'D,2000,0.1',
      'E,2000,Half',
    );
    expect(students.map(({ fee }) => fee)).toEqual([473, 1500, 1900, 1800, 1000]);
  });

  test.each(['Name,Balance\nAli,1,500', 'Name,Balance,Notes\nAli,1,500,'])(
    'an unquoted 1,500 is not read as 1',
    async (text) => {
      expect(await previewOf(text)).toMatchObject({ students: [], problems: [{ row: 2 }] });
    },
  );

  test('a failed formula in a workbook is not read as nothing owed', async () => {
    const parts = unzipSync(
      (
        await xlsxFile({
          IX: [
            ['Name', 'Balance'],
            ['Ali', 777],
          ],
        })
      ).bytes,
    );
    const sheet = 'xl/worksheets/sheet1.xml';
    parts[sheet] = strToU8(strFromU8(parts[sheet]).replace('><v>777', ' t="e"><v>#REF!'));
    const { problems } = await previewImportFile(pickedFile('list.xlsx', zipSync(parts)));
    expect(problems).toEqual([{ row: 2, message: expect.stringContaining('#REF!') }]);
  });
});

describe('the shape of a register', () => {
  const twoClasses = ['Ali: Class 9', 'Sana: Class 9', 'Omar: Class 10'];

  test.each(
    Object.entries({
      'a line over each class': [
        'Sr,Name,Dues',
        'Class 9',
        '1,Ali,0',
        '2,Sana,0',
        ',Total,0',
        'Class 10',
        '1,Omar,0',
        '2,,',
      ],
      'a table for each class': [
        'Class 9',
        'Name,Dues',
        'Ali,0',
        'Sana,0',
        '',
        'Class 10',
        'Dues,Name',
        '0,Omar',
      ],
      'ditto marks': ['Name,Class', 'Ali,Class 9', 'Sana,-do-', 'Omar,Class 10'],
      'two lists side by side': [
        'Name,Class,,Name,Class',
        'Ali,Class 9,,Omar,Class 10',
        'Sana,class-9,,,',
      ],
      'headings on two rows': [
        'Student,Father,Class',
        'Name,Name,',
        'Ali,,Class 9',
        'Sana,,Class 9',
        'Omar,,Class 10',
      ],
    }),
  )('%s', async (_, lines) => {
    const preview = await previewOf(...lines);
    expect([classLists(preview), preview.problems]).toEqual([twoClasses, []]);
  });

  test('a class in a merged cell is that of its whole group', async () => {
    const preview = await previewOf('Class,Name', 'IX,A', ',B', ',C', 'X,D', ',E');
    expect(classLists(preview)).toEqual(['A: IX', 'B: IX', 'C: IX', 'D: X', 'E: X']);
  });

  test('lines that part the list are not students', async () => {
    const preview = await previewOf(
      'Name,Dues',
      'نہم',
      'Ali',
      'FSc Part 1',
      'Girls',
      'Sana',
      'Left students',
      'Hira',
      'Checked by,Date',
    );
    expect(classLists(preview)).toEqual(['Ali: نہم', 'Sana: FSc Part 1', 'Hira: FSc Part 1']);
    expect(preview).toMatchObject({ students: [{}, {}, { left: true }], problems: [] });
  });

  test('a sheet of students with no name heading is reported', async () => {
    const file = await xlsxFile({ IX: [['Father', 'Phone']], X: [['Name'], ['Sana']] });
    expect((await previewImportFile(file)).remarks).toContain('Sheets not read: IX.');
  });

  test('the father is taken from “s/o”', async () => {
    expect((await previewOf('Name', 'Ali Raza s/o Tariq Raza')).students).toMatchObject([
      { name: 'Ali Raza', father: 'Tariq Raza' },
    ]);
  });

  test('“Sheet1” is no class, staff are no students, and a sheet of leavers has left', async () => {
    const list = (name) => [
      ['Name', 'Dues'],
      [name, 0],
    ];
    const sheets = {
      Sheet1: list('Ali'),
      'FSc Physics': list('Sana'),
      Staff: list('Sir Asif'),
      Left: list('Omar'),
    };
    const preview = await previewImportFile(await xlsxFile(sheets));
    expect(classLists(preview)).toEqual(['Ali: ', 'Sana: FSc Physics', 'Omar: ']);
    expect(preview.students[2].left).toBe(true);
    expect(preview.remarks).toContain('Sheets not read: Staff.');
  });
});

describe('a child on several rows', () => {
  const header = 'Name,Father,Phone,Subject,Fee,Status,Balance';
  const maths = 'Muhammad Ali,Tariq,03000000001,Maths,2000,,500';

  test.each(['M. Ali,Tariq,,Physics,1500,,0', 'MUHAMMAD ALI,,+92 300 0000001,Physics,1500,,'])(
    'is one student by the father or the phone: %s',
    async (physics) => {
      const { students } = await previewOf(header, maths, physics);
      expect(students).toMatchObject([{ classes: ['Maths', 'Physics'], fee: 3500, owes: 500 }]);
    },
  );

  test.each([
    'Muhammad Ali,,,Physics',
    'Muhammad Ali,Tariq,03000000002,Physics',
    'Muhammad Ali,Javed,03000000001,Physics',
  ])('is asked about when in doubt: %s', async (physics) => {
    const { students, questions } = await previewOf(header, maths, physics);
    expect(students).toHaveLength(2);
    expect(questions[0].message).toMatch(/same child/);
  });

  test.each([
    ['Muhammad Ali,Tariq,,Physics,1500,,500', /add up/],
    ['Muhammad Ali,Tariq,,Maths,2000,,0', /add up/],
    ['Muhammad Ali,Tariq,,Maths,2500,,', /different fee/],
  ])('has no amount assumed for %s', async (second, question) => {
    const { questions } = await previewOf(header, maths, second);
    expect(questions[0].message).toMatch(question);
  });

  test('pays once for a class that is listed twice, and not for one they left', async () => {
    const { students } = await previewOf(
      header,
      maths,
      'M Ali,Tariq,,maths,2000,,',
      'M Ali,Tariq,,Physics,1500,Left,',
    );
    expect(students).toMatchObject([{ classes: ['Maths'], fee: 2000 }]);
    expect(students[0].left).toBeUndefined();
  });
});

describe('files that are refused', () => {
  const oldContainer = [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1];

  function unpackingTo(size) {
    const bytes = Buffer.from(
      zipSync({ 'xl/sharedStrings.xml': new Uint8Array(100) }, { level: 0 }),
    );
    const UNPACKED_SIZE_AT = 24;
    bytes.writeUInt32LE(size, bytes.indexOf('PK\x01\x02') + UNPACKED_SIZE_AT);
    return pickedFile('list.xlsx', bytes);
  }

  test.each([
    ['notASpreadsheet', pickedFile('list.xls', oldContainer)],
    [
      'lockedWorkbook',
      pickedFile('list.xlsx', [...oldContainer, ...Buffer.from('EncryptedPackage', 'utf16le')]),
    ],
    ['oldEncoding', pickedFile('list.csv', Buffer.from('Name,Class\n\xDA\xE1\xED,IX', 'latin1'))],
    ['contactsFile', csvFile('BEGIN:VCARD', 'VERSION:3.0', 'FN:Ali', 'END:VCARD')],
    ['contactsFile', csvFile('Name,Phone 1 - Type,Phone 1 - Value', 'Ali,Mobile,03000000001')],
    ['importEmpty', csvFile('\n'.repeat(10e6))],
    ['importTooLong', csvFile('Name', '\n'.repeat(10e6), 'Ali')],
    ['importTooLong', csvFile('Name', `${','.repeat(10e6)}Ali`)],
    [
      'notASpreadsheet',
      pickedFile('list.xlsx', importCase('sheet-per-class.xlsx').bytes.subarray(0, 900)),
    ],
    ['notASpreadsheet', pickedFile('photo.png', fs.readFileSync('assets/favicon.png'))],
    ['noNameColumn', csvFile('Father Name,Phone', 'Tariq,03000000001')],
    ['noNameColumn', csvFile('Ali,Tariq,03000000001')],
    ['importLettersLost', csvFile('???,?????', '??? ???,???? ???')],
    ['importEmpty', csvFile('')],
    ['importEmpty', csvFile('Name,Class')],
    ['strayQuote', csvFile('Name,Class', '"Ali,IX', 'Sana,X')],
    ['importTooLong', longCsvFile(10_001)],
    ['importTooLarge', { name: 'film.mp4', size: 1e9 }],
    ['importTooLarge', unpackingTo(1e9)],
  ])('%s', (code, file) => expect(previewImportFile(file)).rejects.toMatchObject({ code }));
});
