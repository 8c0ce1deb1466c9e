// An amount as a message carries it: "Rs 1500", with no separators or direction marks.
import { cleanText } from '../rules/text.js';

export function plainMoney(amount, { money }) {
  return cleanText(money(amount)).replace(/,(?=\d{3})/g, '');
}
