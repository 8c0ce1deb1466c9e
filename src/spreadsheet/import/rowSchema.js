// What one row of a spreadsheet may say. The same schema reads the file and checks a correction.
import * as v from 'valibot';
import {
  FULL_PRICE,
  parseBalanceCell,
  parseDiscountCell,
  parseFeeCell,
} from '../../rules/import/amounts.js';
import { exactly, hasLostLetters, holding, squashed } from '../../rules/import/spelling.js';
import {
  LONGEST_NAME,
  checkLength,
  crossFieldRule,
  issueToRefusal,
  parsedBy,
} from '../../rules/inputs.js';
import { Refusal } from '../../rules/refusal.js';
import { studentSchema } from '../../rules/students.js';
import { cleanText } from '../../rules/text.js';
import { splitClasses } from './classNames.js';
import { parseDateCell } from './dates.js';
import { parsePhoneCell } from './phoneCells.js';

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
    !cell ||
    /^[-–—_.۔\s]*$/.test(cleanText(cell)) ||
    (cell[0] !== '#' && NOT_GIVEN.test(squashed(cell)))
  );
}

function legible(typed) {
  const value = cleanText(typed);
  if (/^#(#+|[A-Z/0]+[!?]|N\/A)$/.test(value)) throw new Refusal('formulaFailed', { value });
  if (hasLostLetters(value)) throw new Refusal('lettersLost', { value });
  return value;
}

function plainCell(read, blank) {
  return parsedBy((typed) => (isBlank(typed) ? blank : read(legible(typed))));
}

/** Outside the money columns, "Nil" and 0 are blanks too. */
function detailCell(read, blank = null) {
  return parsedBy((typed) =>
    isBlank(typed) || NONE.test(squashed(typed)) ? blank : read(legible(typed), typed),
  );
}

function parseNameCell(value) {
  if (!/[^\d%]/.test(squashed(value)) && !value.startsWith('='))
    throw new Refusal('notAName', { value });
  return checkLength(value, LONGEST_NAME);
}

function parseStatusCell(value) {
  if (LEFT.test(squashed(value))) return true;
  if (STUDYING.test(squashed(value))) return false;
  throw new Refusal('statusUnclear', { value });
}

/** `exported` rows come from the app's own workbook, whose names are taken exactly as they are. */
export function importRowSchema({ country, currency, classes }, { monthFirst, exported }) {
  const known = new Set(classes.map(({ name }) => squashed(name)));
  const nameIn = exported ? (value) => checkLength(value, LONGEST_NAME) : parseNameCell;
  function classesIn(value, typed) {
    if (known.has(squashed(value))) return [value];
    const names = exported ? typed.split('\n').map(cleanText) : splitClasses(typed);
    return names.filter(squashed).map((name) => checkLength(name, LONGEST_NAME));
  }
  const fee = plainCell((value) => parseFeeCell(value, currency), null);
  const balance = plainCell((value) => parseBalanceCell(value, currency), 0);
  return v.pipe(
    v.object({
      name: parsedBy((typed) => {
        if (exported ? !cleanText(typed) : isBlank(typed)) throw new Refusal('rowNameMissing');
        return nameIn(legible(typed));
      }),
      father: detailCell(nameIn),
      phone: detailCell((value) => parsePhoneCell(value, country, exported), {}),
      roll: v.pipe(
        detailCell((value) => value.replace(/^(\d+)\.0$/, '$1')),
        studentSchema.entries.rollNo,
      ),
      classes: detailCell(classesIn, []),
      joined: detailCell((value) => parseDateCell(value, monthFirst)),
      fee,
      netFee: fee,
      discount: plainCell((value) => parseDiscountCell(value, currency), FULL_PRICE),
      status: plainCell(parseStatusCell, false),
      balance,
      advance: balance,
      notes: studentSchema.entries.notes,
    }),
    crossFieldRule(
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
    refusal: issueToRefusal(message),
  }));
  return { ...row, says: success ? output : null, faults };
}
