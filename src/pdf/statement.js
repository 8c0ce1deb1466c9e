// The fee statement: every due, waiver, payment and refund, with a running balance.
import { accountLines } from '../i18n/accountLines.js';
import { sumBy } from '../lib/lists.js';
import { MAIN, detailsGrid, figureBoxes, pdfTable, studentDetails } from './blocks.js';
import { DENSE_A4, onLetterhead } from './letterhead.js';
import { markup } from './markup.js';

function describeLine({ kind, due, payment }, { t, joinDetails, dueName, method }) {
  if (kind === 'waiver') return joinDetails(t('status.waived'), dueName(due));
  if (kind === 'refund') return joinDetails(t('refund.one'), method(payment.method));
  if (kind === 'payment')
    return joinDetails(
      t('payments.receipt', { number: payment.receiptNo }),
      method(payment.method),
    );
  return joinDetails(
    due.name || due.carried ? dueName(due) : t('pdf.feeFor', { month: dueName(due) }),
  );
}

function whereToPay({ academy, locale }) {
  const { t, isolate } = locale;
  const accounts = accountLines(academy, locale).map(({ label, value }) => [
    isolate(label),
    isolate(value),
  ]);
  return (
    accounts.length > 0 &&
    markup`<div class="whole"><h3>${t('accounts.title')}</h3>${detailsGrid(accounts)}</div>`
  );
}

/** Takes what `readStatement` gives. */
export function statementPdf({ student, lines }, pdfContext) {
  const { locale, today } = pdfContext;
  const { t, money, date } = locale;
  const { owes, overdue, credit } = student;
  const running = (balance) =>
    balance < 0 ? t('fees.hasAdvance', { amount: money(-balance) }) : money(balance);
  const billed = money(sumBy(lines, (line) => line.billed));
  const paid = money(sumBy(lines, (line) => line.paid));
  const figures = [
    [t('pdf.billed'), billed],
    [t('status.paid'), paid],
    [t('status.overdue'), money(overdue)],
    [t(credit > 0 ? 'status.advance' : 'pdf.balance'), money(credit || owes), MAIN],
  ];
  const columns = [
    { title: t('common.date'), width: 20 },
    { title: t('pdf.details') },
    { title: t('pdf.billed'), width: 16, figure: true },
    { title: t('status.paid'), width: 16, figure: true },
    { title: t('pdf.balance'), width: 20, figure: true },
  ];
  const rows = lines.map((line) => ({
    cells: [
      line.kind !== 'waiver' && date(line.date),
      describeLine(line, locale),
      line.due && money(line.billed),
      line.payment && money(line.paid),
      running(line.balance),
    ],
  }));
  const total = {
    kind: 'total',
    cells: [t('pdf.total'), '', billed, paid, running(owes - credit)],
  };
  const body = markup`
    ${detailsGrid(studentDetails(student, locale))}
    ${figureBoxes(figures)}
    ${whereToPay(pdfContext)}
    ${pdfTable(pdfContext, columns, [...rows, total], { caption: locale.isolate(student.name) })}`;
  return onLetterhead(pdfContext, {
    title: t('pdf.statement'),
    reference: t('pdf.upTo', { date: date(today) }),
    named: [student.name, date(today)],
    bodies: [body],
    page: DENSE_A4,
    numbered: true,
  });
}
