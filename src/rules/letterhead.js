// What the letterhead accepts. Every part of it may be left out.
import * as v from 'valibot';
import { checkLength, optionalText, parsedBy } from './inputs.js';
import { cleanText, westernDigits } from './text.js';

export const letterheadSchema = v.object({
  logoUri: v.nullish(v.string(), null),
  address: optionalText(120),
  // Free text, since an academy may print two numbers or a landline.
  phone: parsedBy((typed) => checkLength(westernDigits(cleanText(typed)), 50) || null),
  footLine: optionalText(140),
});
