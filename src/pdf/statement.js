// The fee statement: every due, waiver, payment and refund, with a running balance.
import { sumOf } from '../lib/lists.js';
import { MAIN, factGrid, figureBoxes, ruledTable, studentFacts } from './blocks.js';
import { onLetterhead } from './letterhead.js';
import { markup } from './markup.js';

function particulars({ kind, due, move }, { t, dotted, dueName, method }) {
  if (kind === 'waiver') return dotted(t('status.waived'), dueName(due));
  if (kind === 'refund') return dotted(t('refund.one'), method(move.method));
  if (kind === 'payment')
    return dotted(t('payment.receipt', { number: move.receiptNo }), method(move.method));
  return dotted(
    due.name || due.carried ? dueName(due) : t('papers.feeFor', { month: dueName(due) }),
  );
}

/** Takes what `readStatement` gives. */
export function statementPaper({ student, lines }, stationery) {
  const { words, today } = stationery;
  const { t, money, date } = words;
  const { owes, overdue, credit } = student;
  const running = (balance) =>
    balance < 0 ? t('ledger.hasAdvance', { amount: money(-balance) }) : money(balance);
  const billed = money(sumOf(lines, (line) => line.billed));
  const paid = money(sumOf(lines, (line) => line.paid));
  const figures = [
    [t('papers.billed'), billed],
    [t('status.paid'), paid],
    [t('status.overdue'), money(overdue)],
    [t(credit > 0 ? 'status.advance' : 'papers.balance'), money(credit || owes), MAIN],
  ];
  const columns = [
    { title: t('common.date'), width: 20 },
    { title: t('papers.particulars') },
    { title: t('papers.billed'), width: 16, figure: true },
    { title: t('status.paid'), width: 16, figure: true },
    { title: t('papers.balance'), width: 20, figure: true },
  ];
  const rows = lines.map((line) => ({
    cells: [
      line.kind !== 'waiver' && date(line.date),
      particulars(line, words),
      line.due && money(line.billed),
      line.move && money(line.paid),
      running(line.balance),
    ],
  }));
  const total = {
    kind: 'total',
    cells: [t('papers.total'), '', billed, paid, running(owes - credit)],
  };
  const body = markup`
    ${factGrid(studentFacts(student, words))}
    ${figureBoxes(figures)}
    ${ruledTable(stationery, columns, [...rows, total])}`;
  return onLetterhead(stationery, {
    title: t('papers.statement'),
    reference: t('papers.upTo', { date: date(today) }),
    named: [student.name, date(today)],
    bodies: [body],
    numbered: true,
  });
}
