// Both languages say everything, and the code asks for nothing that they do not say.
import fs from 'node:fs';
import path from 'node:path';
import { i18n } from '../../src/i18n/i18n.js';
import { createLocale } from '../../src/i18n/locale.js';

const ROOT = path.join(__dirname, '../..');

function flattened(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattened(value, `${prefix}${key}.`),
  );
}

const [english, urdu] = ['en', 'ur'].map(
  (language) => new Map(flattened(i18n.getResourceBundle(language, 'translation'))),
);

const code = ['app', 'src']
  .flatMap((folder) =>
    fs
      .readdirSync(path.join(ROOT, folder), { recursive: true })
      .map((file) => path.join(ROOT, folder, file)),
  )
  .filter((file) => /\.jsx?$/.test(file))
  .map((file) => fs.readFileSync(file, 'utf8'))
  .join('\n');

test('every text is in both languages, with the same blanks to fill', () => {
  const blanks = (texts) =>
    Object.fromEntries(
      [...texts].map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]),
    );
  expect(blanks(urdu)).toEqual(blanks(english));
});

test('the Urdu has no English in it but what the owner must type or look for', () => {
  const kept = /{+\w+}+|DELETE|CSV|UTF-8|\.?xlsx?/g;
  expect([...urdu].filter(([, text]) => /[a-z]/i.test(text.replace(kept, '')))).toEqual([]);
});

test('every key and refusal named in the code has its wording', () => {
  const keys = [
    ...[...code.matchAll(/\bt\(\s*'([\w.]+)'/g)].map((match) => match[1]),
    ...[...code.matchAll(/new Refusal\(\s*'(\w+)'/g)].map((match) => `refused.${match[1]}`),
  ];
  expect(keys.length).toBeGreaterThan(300);
  expect(keys.filter((key) => !english.has(key) && !english.has(`${key}_other`))).toEqual([]);
});

test('plurals work on Hermes, which has no Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    const { t } = createLocale('en');
    expect([0, 1, 2].map((count) => t('students.count', { count }))).toEqual([
      '0 students',
      '1 student',
      '2 students',
    ]);
  } finally {
    Intl.PluralRules = PluralRules;
  }
});

test('Urdu writes Western digits, and keeps an amount in its order', () => {
  const { money, date, timeSpan } = createLocale('ur', { currency: 'Rs' });
  expect(money(-150_000)).toBe('\u2066−Rs\u00A01,500\u2069');
  expect(date('2027-01-07')).toBe('7 جنوری 2027');
  expect(timeSpan('16:00', '17:30')).toBe('شام 4:00 تا 5:30');
});

test.each([
  ['GUIDE.md', english],
  ['GUIDE.ur.md', urdu],
])('%s names only labels that the app has', (file, texts) => {
  const guide = fs.readFileSync(path.join(ROOT, 'docs', file), 'utf8');
  const labels = [...guide.slice(guide.indexOf('## ')).matchAll(/\*\*(.+?)\*\*/g)].flatMap(
    ([, steps]) => steps.split(/ [→←] /),
  );
  const known = new Set(texts.values());
  expect(labels.length).toBeGreaterThan(50);
  expect(labels.filter((label) => !known.has(label))).toEqual([]);
});

test('a span of days gives its month and year once', () => {
  const { daySpan } = createLocale('en', { today: '2027-03-10' });
  expect(daySpan('2026-12-23', '2026-12-28')).toBe('23 – 28 December 2026');
  expect(daySpan('2027-02-26', '2027-03-02')).toBe('26 February – 2 March');
  expect(daySpan('2027-03-10', '2027-03-10')).toBe('Today');
});
