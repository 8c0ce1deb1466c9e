// One line of a table, gathered from its columns into the fields that a row has.
import { groupBy } from '../../lib/lists.js';
import { exactly, squashed } from '../../rules/import/spelling.js';
import { cleanText, westernDigits } from '../../rules/text.js';
import { splitClasses } from './classNames.js';
import { isStudentsOwn } from './headings.js';
import { isBlank } from './rowSchema.js';

const DITTO = /^(["“”〃]{1,2}|''|,,|\/\/|-+ ?do ?-+|do|ditto|same( as above)?|ایضاً?)$/i;
const CHILD_OF = /^(.+?)[ ,]+(?:[sd] ?[/\\] ?o\.?|son of|daughter of|ولد|دختر) (.+)$/i;
const NOT_LEFT = exactly('no n false 0 active نہیں');
const REMARK_OF_LEAVING = exactly('left struckoff خارج چھوڑ(گیا|گئی|گئے|دیا)');

/** The table's lines, with each ditto mark replaced by the cell above it. */
export function withoutDittos(lines) {
  let above = [];
  return lines.map(({ row, cells }) => {
    const previous = above;
    above = cells.map((cell, column) => (DITTO.test(cell) ? (previous[column] ?? '') : cell));
    return { row, cells: above };
  });
}

function given(cell) {
  return isBlank(cell) ? '' : cell;
}

/** Class "9" with subjects "Maths, Physics" is "9 Maths, 9 Physics". */
function classesOf(level, subjects) {
  if (!level || !subjects) return level || subjects;
  return splitClasses(subjects)
    .map((subject) => `${level} ${subject}`)
    .join(', ');
}

function numberIn(cell) {
  return Number(westernDigits(cell));
}

/** Gives a function from a line's cells to its fields, as text that the owner could correct. */
export function fieldParser({ headings, meanings }, lines) {
  const columnsOf = groupBy([...meanings.keys()], (column) => meanings[column]);
  columnsOf
    .get('phone')
    ?.sort((one, other) => isStudentsOwn(headings[one]) - isStudentsOwn(headings[other]));
  const allOf = (cells, meaning) =>
    (columnsOf.get(meaning) ?? []).map((at) => cells[at]).filter(given);
  const oneOf = (cells, meaning) => given(cells[columnsOf.get(meaning)?.[0]]);
  const anyAbove = (meaning, least) =>
    lines.some(({ cells }) => numberIn(oneOf(cells, meaning)) > least);
  const [inRupees, wholePercents] = [anyAbove('discount', 100), anyAbove('percentOff', 1)];

  /** A bare number takes its unit from the heading, or from the rest of its column. */
  function discountIn(cells) {
    const [percent, flat, either] = ['percentOff', 'flatOff', 'discount'].map((kind) =>
      oneOf(cells, kind),
    );
    if (numberIn(percent) === 1 && !wholePercents) return '100%';
    if (numberIn(percent) >= 1) return `${percent}%`;
    if (numberIn(flat) > 0) return `Rs ${flat}`;
    return inRupees && numberIn(either) >= 50 ? `Rs ${either}` : either || flat || percent;
  }

  function statusIn(cells, notes) {
    const mark = oneOf(cells, 'leftMark');
    if (mark && !NOT_LEFT.test(squashed(mark))) return 'Left';
    return oneOf(cells, 'status') || (REMARK_OF_LEAVING.test(squashed(notes)) ? notes : '');
  }

  return function fieldsOf(cells) {
    const cell = (meaning) => oneOf(cells, meaning);
    const fullName = cleanText(`${cell('name')} ${cell('name') && cell('surname')}`);
    const [, name = fullName, father = ''] = CHILD_OF.exec(fullName) ?? [];
    const notes = allOf(cells, 'notes').join('\n');
    return {
      name,
      father: cell('father') || father,
      phone: [...new Set(allOf(cells, 'phone'))].join(' / '),
      roll: cell('roll'),
      classes: classesOf(cell('classes'), cell('subject')),
      joined: cell('joined'),
      fee: cell('fee'),
      netFee: cell('netFee'),
      discount: discountIn(cells),
      status: statusIn(cells, notes),
      balance: cell('balance'),
      advance: cell('advance'),
      notes,
      ref: cell('ref'),
    };
  };
}
