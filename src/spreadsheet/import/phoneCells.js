// Phone numbers as a spreadsheet leaves them: without the 0, two to a cell, or rounded away.
import { parseInput } from '../../rules/inputs.js';
import { cleanPhone, internationalPhone, looksLikePhone } from '../../rules/phones.js';
import { Refusal } from '../../rules/refusal.js';
import { studentSchema } from '../../rules/students.js';

const SCIENTIFIC = /^\d(?:[.,](\d+))?e\+?(\d+)$/i;
// 9.23E+11, saved again as a plain number.
const ROUNDED = /^92\d{1,4}0{6,}$/;
const BETWEEN_NUMBERS = /[^\d +.-]+| (?=(?:03|\+92)[\d -]{9})/;

/**
 * Gives the first usable number as `{ phone, phoneKey }`, and the cell as `aside` if it says more.
 * A number that the app `exported` is kept even if unusable, as the student form kept it.
 */
export function parsePhoneCell(value, country, exported) {
  if (exported && looksLikePhone(value)) {
    return {
      phone: parseInput(studentSchema.entries.phone, value),
      phoneKey: internationalPhone(value, country),
    };
  }
  let text = cleanPhone(value).replace(/^(\d+)\.00?$/, '$1');
  if (/^\d{1,3}(,\d{3})+$/.test(text)) text = text.replace(/,/g, '');
  const [scientific, decimals = '', power] = SCIENTIFIC.exec(text) ?? [];
  if (scientific) text = String(Number(text.replace(',', '.')));
  if (decimals.length < power || ROUNDED.test(text)) throw new Refusal('phoneRounded', { value });

  for (const piece of [text, ...text.split(BETWEEN_NUMBERS)]) {
    const typed = piece.trim();
    const phoneKey = looksLikePhone(typed) && internationalPhone(typed, country);
    if (phoneKey) {
      const phone = /^[0+].{0,20}$/.test(typed) ? typed : phoneKey;
      return { phone, phoneKey, aside: piece === text ? '' : text };
    }
  }
  throw new Refusal('phoneUnusable', { value });
}
