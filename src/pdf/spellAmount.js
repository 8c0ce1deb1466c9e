// An amount written out in words, in lakhs and crores, as on a cheque.
import { toWords as en } from 'to-words/en-PK';
import { toWords as ur } from 'to-words/ur-PK';
import { MINOR } from '../rules/money.js';

const SPELLERS = { en, ur };
const RUPEE_LABEL = /^(rs\.?|pkr|inr|₨|₹|روپے)$/i;

export function spellAmount(amount, currency, { t, isolate, language }) {
  return t('pdf.inWords', {
    number: SPELLERS[language](amount / MINOR),
    currency: RUPEE_LABEL.test(currency) ? t('pdf.rupees') : isolate(currency),
  });
}
