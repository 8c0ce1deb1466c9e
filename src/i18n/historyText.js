// An entry of the history as a sentence, with any details under it.

/** What a correction changed of a payment or a refund. */
function changedFields({ before, after }, { t, money, method, date, isolate }) {
  const text = (value) => isolate(value ?? t('history.blank'));
  return Object.entries({ amount: money, method, date, note: text, transactionNo: text })
    .filter(([field]) => before?.[field] !== after?.[field])
    .map(([field, format]) =>
      t('common.fromTo', { from: format(before[field]), to: format(after[field]) }),
    );
}

function movedMoney({ amount, from, to }, { t, money, list, dueName }) {
  const places = list((from ?? to).map((due) => (due ? dueName(due) : t('history.theAdvance'))));
  return t(from ? 'history.cameFrom' : 'history.wentTo', { amount: money(amount), places });
}

/** Every value that a sentence under `history.kinds` may mention. */
function sentenceValues(entry, { money, method, date, isolate, list, dueName }) {
  const { before, after, due, day, toDay, money: payment } = entry;
  const names = ['name', 'className', 'toClassName']
    .filter((key) => entry[key])
    .map((key) => [key, isolate(entry[key])]);
  return {
    ...Object.fromEntries(names),
    ...(typeof before === 'number' && {
      from: money(before),
      to: money(after),
      amount: money(Math.abs(after - before)),
    }),
    ...(payment && { method: method(payment.method), date: date(payment.date) }),
    ...(day && { date: date(day) }),
    ...(toDay && { toDate: date(toDay) }),
    names: entry.names && list(entry.names),
    due: due && isolate(dueName(due)),
    number: entry.receiptNo,
    next: entry.replacedBy,
    count: entry.count,
  };
}

export function describeHistory(entry, locale) {
  const { t, isolate, list, joinDetails } = locale;
  const { kind, className, moved, receipts, expense, reason } = entry;
  return {
    sentence: t(
      `history.kinds.${kind === 'waived' && className ? 'classWaived' : kind}`,
      sentenceValues(entry, locale),
    ),
    details: [
      ...changedFields(entry, locale),
      moved && movedMoney(moved, locale),
      receipts?.length > 0 && t('history.receipts', { numbers: list(receipts.map(String)) }),
      expense && joinDetails(t(`expenses.kinds.${expense.category}`), expense.note),
      reason && t('history.reason', { reason: isolate(reason) }),
    ].filter(Boolean),
  };
}
