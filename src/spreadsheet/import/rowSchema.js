// What one row of a roster may say. The same schema reads the file and checks a correction.
import * as v from 'valibot';
import {
  FULL_PRICE,
  readTypedBalance,
  readTypedDiscount,
  readTypedFee,
} from '../../rules/import/amounts.js';
import { exactly, hasLostLetters, holding, squashed } from '../../rules/import/spelling.js';
import { LONGEST_NAME, limited, readBy, refusalIn, together } from '../../rules/inputs.js';
import { Refusal } from '../../rules/refusal.js';
import { studentEntry } from '../../rules/students.js';
import { tidy } from '../../rules/text.js';
import { splitClasses } from './classNames.js';
import { readTypedDate } from './dates.js';
import { readTypedPhone } from './phoneCells.js';

const NOT_GIVEN = exactly('na notavailable notgiven ندارد');
const NONE = exactly('nill? null nan none no(phone|number)? unknown 0 نہیں کوئینہیں نامعلوم');
const LEFT =
  holding(`^(left|inactive|notactive|drop|struck|withdraw|discontinu|quit|pass(ed)?out|expelled)
  ^(no|n|false)$ ^(نام)?خارج ^چھوڑ ^فارغ ^غیرفعال`);
// A Status column often tells whether the fee is in, which only those still studying are asked for.
const STUDYING = exactly(`active present regular current enrolled studying continued? continuing new
  yes y true (un|not)?paid partial(ly)?(paid)? pending due overdue clear(ed)? defaulter
  جاری فعال حاضر موجود زیرتعلیم داخل ہاں ایکٹو ادا(شدہ)? باقی بقایا`);

/** Empty, or a dash or "N/A" that stands for empty. */
export function isBlank(cell) {
  return (
    !cell || /^[-–—_.۔\s]*$/.test(tidy(cell)) || (cell[0] !== '#' && NOT_GIVEN.test(squashed(cell)))
  );
}

function legible(typed) {
  const value = tidy(typed);
  if (/^#(#+|[A-Z/0]+[!?]|N\/A)$/.test(value)) throw new Refusal('formulaFailed', { value });
  if (hasLostLetters(value)) throw new Refusal('lettersLost', { value });
  return value;
}

function plainCell(read, blank) {
  return readBy((typed) => (isBlank(typed) ? blank : read(legible(typed))));
}

/** Outside the money columns, "Nil" and 0 are blanks too. */
function detailCell(read, blank = null) {
  return readBy((typed) =>
    isBlank(typed) || NONE.test(squashed(typed)) ? blank : read(legible(typed), typed),
  );
}

function readName(value) {
  if (!/[^\d%]/.test(squashed(value)) && !value.startsWith('='))
    throw new Refusal('notAName', { value });
  return limited(value, LONGEST_NAME);
}

function readStatus(value) {
  if (LEFT.test(squashed(value))) return true;
  if (STUDYING.test(squashed(value))) return false;
  throw new Refusal('statusUnclear', { value });
}

/** `exported` rows come from the app's own workbook, whose names are taken exactly as they are. */
export function rosterRowEntry({ country, currency, classes }, { monthFirst, exported }) {
  const known = new Set(classes.map(({ name }) => squashed(name)));
  const nameIn = exported ? (value) => limited(value, LONGEST_NAME) : readName;
  function classesIn(value, typed) {
    if (known.has(squashed(value))) return [value];
    const names = exported ? typed.split('\n').map(tidy) : splitClasses(typed);
    return names.filter(squashed).map((name) => limited(name, LONGEST_NAME));
  }
  const fee = plainCell((value) => readTypedFee(value, currency), null);
  const balance = plainCell((value) => readTypedBalance(value, currency), 0);
  return v.pipe(
    v.object({
      name: readBy((typed) => {
        if (exported ? !tidy(typed) : isBlank(typed)) throw new Refusal('rowNameMissing');
        return nameIn(legible(typed));
      }),
      father: detailCell(nameIn),
      phone: detailCell((value) => readTypedPhone(value, country, exported), {}),
      roll: v.pipe(
        detailCell((value) => value.replace(/^(\d+)\.0$/, '$1')),
        studentEntry.entries.rollNo,
      ),
      classes: detailCell(classesIn, []),
      joined: detailCell((value) => readTypedDate(value, monthFirst)),
      fee,
      netFee: fee,
      discount: plainCell((value) => readTypedDiscount(value, currency), FULL_PRICE),
      status: plainCell(readStatus, false),
      balance,
      advance: balance,
      notes: studentEntry.entries.notes,
    }),
    together(
      ['fee', 'discount'],
      (row) => exported || !row.fee || row.discount.discountValue <= row.fee,
      'discountAboveFee',
    ),
  );
}

/** The row with what its `typed` cells `say`, or with its `faults`, each `{ field, refusal }`. */
export function checkedRow(row, schema) {
  const { success, output, issues = [] } = v.safeParse(schema, row.typed, { abortPipeEarly: true });
  const faults = issues.map(({ path, message }) => ({
    field: path[0].key,
    refusal: refusalIn(message),
  }));
  return { ...row, says: success ? output : null, faults };
}
