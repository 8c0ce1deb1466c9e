// Collection's totals in words, for the screen and for a message.
import { plainMoney } from './plainMoney.js';

/** Pairs of a label and an amount, leaving out those with nothing to say. */
export function collectionLines({ byMethod, cash }, { t, method }) {
  const { received, refunded, spent, inHand } = cash;
  const working = refunded || spent ? { received, refunded: -refunded, spent: -spent } : {};
  const filled = (amounts) => Object.entries(amounts).filter(([, amount]) => amount !== 0);
  const cashLines = received || refunded || spent ? [...filled(working), ['inHand', inHand]] : [];
  return {
    methods: filled(byMethod).map(([name, amount]) => [method(name), amount]),
    cash: cashLines.map(([name, amount]) => [t(`collection.cash.${name}`), amount]),
  };
}

export function collectionMessage({ academy, first, last, totals }, locale) {
  const { t, date } = locale;
  const { methods, cash } = collectionLines(totals, locale);
  const days =
    first === last ? date(first) : t('calendar.span', { from: date(first), to: date(last) });
  const paragraph = (lines) =>
    lines.map(([label, amount]) => `${label}: ${plainMoney(amount, locale)}`).join('\n');
  return [
    `${academy.name}\n${t('tabs.collection')}: ${days}`,
    paragraph([[t('collection.total'), totals.total], ...methods]),
    paragraph(cash),
  ]
    .filter(Boolean)
    .join('\n\n');
}
