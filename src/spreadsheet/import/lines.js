// Telling a table's students from its totals, expenses, footnotes and class headings.
import { exactly, squash, wordsOf } from '../../rules/import/spelling.js';
import { isBlank } from './cells.js';
import { announcedClass, isLeaversLabel, isStreamLabel } from './labels.js';

const TOTAL = exactly('(sub|grand|g)?totals? sum average receivable ٹوٹل میزان مجموعہ کل');
const ACCOUNTS = exactly(`expenses? expenditure rent salary salaries staff bills? electricity cash
  net profit income summary اخراجات خرچہ? کرایہ تنخواہ(یں)? بجلی نقد آمدنی? بچت`);
const FOOTNOTE = exactly(`notes? prepared checked printed generated exported signature
  principal page end نوٹ دستخط پرنسپل صفحہ`);
const SENTENCE = /^[#*]|:|_{3}|( \S+){7}/;

const isClass = (cell) => cell && announcedClass(`Class ${cell}`);
const isNumber = (cell) => /^(rs)?\d+$/.test(squash(cell));

/** `meanings` are those of the columns, in their order. */
function shapeOf({ cells }, meanings) {
  const filled = cells.filter((text) => !isBlank(text));
  const cell = (meaning) => filled.find((text) => text === cells[meanings.indexOf(meaning)]) ?? '';
  // An expense's amount may lie in any column.
  const texts = ['father', 'classes', 'subjects'].map(cell).join('');
  const detailed = Boolean(texts.replace(/^[\d,]{3,}$/, '') || cell('joined'));
  const name = cell('name');
  const numbered = name && (isNumber(cell('serial')) || cells[meanings.indexOf('roll')]);
  const hasPhone = /\d{7}/.test(squash(cell('phone')));
  const className = meanings.includes('classes') ? cell('classes') : null;
  return { filled, name, numbered, detailed, hasPhone, className };
}

/** What a line's own words say that it is, if they do. */
function kindByWords({ filled, name, detailed, className }) {
  const words = wordsOf(`${filled.find((cell) => !isNumber(cell))} ${name}`);
  if (words.some((word) => TOTAL.test(word))) return 'total';
  if (words.some((word) => ACCOUNTS.test(word)) && !(name && isClass(className)))
    return detailed ? 'doubtful' : 'accounts';
  if (filled.length <= 3 && FOOTNOTE.test(words[0])) return 'footnote';
  return filled.length === 1 && (SENTENCE.test(name) || isStreamLabel(name)) ? 'footnote' : null;
}

/** `above` is 'student', 'gap', 'total' or 'accounts'. `ending` is set once the table has ended. */
function kindOfLine(shape, above, ending) {
  const { filled, name, numbered, detailed, hasPhone, className } = shape;
  const label = hasPhone ? 'student' : kindByWords(shape);
  if (label) return label;
  if (above === 'total' && detailed && name && className === '') return 'doubtful';
  if (above === 'accounts' && !isClass(className)) return detailed ? 'doubtful' : 'accounts';
  if (detailed || numbered) return 'student';
  if (/^\d{0,3}(,0)*$/.test(filled.join())) return 'empty';
  return (name ? ending?.[above] : ending && 'total') ?? 'student';
}

/** The lines, each with its `className`, and whether it is a `leaver`, `skipped` or `doubtful`. */
export function classifyLines(table, meanings) {
  if (table.exported) return table.lines;
  const shapes = table.lines.map((line) => shapeOf(line, meanings));
  const isStudent = (shape) => (shape.detailed || shape.numbered) && !kindByWords(shape);
  const lastStudent = shapes.findLastIndex((shape) => shape.hasPhone || isStudent(shape));
  const end = lastStudent < 0 ? shapes.map(kindByWords).lastIndexOf('total') : lastStudent;
  // Where students have only names and amounts, an expense has the same shape as they do.
  const ending = lastStudent < 0 ? { total: 'doubtful' } : { total: 'total', gap: 'doubtful' };
  let [className, leaver, above] = [table.className, isLeaversLabel(table.sheet), 'student'];

  return table.lines.flatMap((line, at) => {
    const [alone = ''] = shapes[at].filled.length === 1 ? shapes[at].filled : [];
    if (alone && (announcedClass(alone) || isLeaversLabel(alone))) {
      [className, above] = [announcedClass(alone) || className, 'student'];
      leaver = [alone, table.sheet].some(isLeaversLabel);
      return [];
    }
    if (above === 'student' && line.row > table.lines[at - 1]?.row + 1) above = 'gap';
    const hasEnded = (end >= 0 && at > end) || at === shapes.length - 1;
    const kind = kindOfLine(shapes[at], above, hasEnded ? ending : null);
    if (['student', 'accounts'].includes(kind) || (kind === 'total' && above !== 'accounts'))
      above = kind;
    const [doubtful, skipped] = [kind === 'doubtful', !['student', 'doubtful'].includes(kind)];
    return kind === 'empty' ? [] : { ...line, className, leaver, doubtful, skipped };
  });
}
