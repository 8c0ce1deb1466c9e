// The fee receipt, for one student or a family, with the lines and balance it was issued with.
import { detailsGrid, pdfTable, studentDetails } from './blocks.js';
import { A5, onLetterhead } from './letterhead.js';
import { markup } from './markup.js';
import { spellAmount } from './spellAmount.js';

// Past this many rows, smaller type keeps a family's receipt on one sheet.
const ROOMY_ROWS = 7;
const TIGHT_A5 = { ...A5, margin: 20, fontSize: 8 };

function paidRows({ lines, advance }, { t, isolate, money, dueName }) {
  const rows = lines.map((line) => [
    isolate(dueName(line)),
    line.left ? t('pdf.remaining', { amount: money(line.left) }) : t('status.paid'),
    money(line.amount),
  ]);
  if (advance > 0) rows.push([t('payments.forLater'), t('status.advance'), money(advance)]);
  return rows.map((cells) => ({ cells }));
}

function childRows(part, locale) {
  const { student, balance: owes, credit, amount } = part;
  const who = markup`${locale.isolate(student.name)} <span class="aside">${locale.list(student.classNames)}</span>`;
  const cells = [who, locale.balance({ owes, credit }), locale.money(amount)];
  return [{ kind: 'lead', cells }, ...paidRows(part, locale)];
}

function familyDetails(students, { t, isolate }) {
  const father = students.find(({ fatherName }) => fatherName)?.fatherName;
  return [
    [t('student.father'), father && isolate(father)],
    [t('tabs.students'), students.length],
  ];
}

function closingRows({ balance, credit }, { t, money }) {
  const closing = (label, amount) => ({ kind: 'total', cells: [t(label), '', money(amount)] });
  return [
    (balance > 0 || credit === 0) && closing('pdf.balanceAfter', balance),
    credit > 0 && closing('pdf.advanceHeld', credit),
  ].filter(Boolean);
}

/** `receipt` comes from `readReceipt`. */
export function receiptPdf(receipt, pdfContext) {
  const { locale, academy } = pdfContext;
  const { t, isolate, money, list, joinDetails } = locale;
  const { receiptNo, transactionNo, amount, note } = receipt;
  const parts = receipt.parts.filter((part) => part.amount > 0);
  const students = parts.map((part) => part.student);
  const family = parts.length > 1;
  const facts = [
    [t('common.date'), locale.date(receipt.date)],
    [t('payments.method'), isolate(locale.method(receipt.method))],
    ...(family ? familyDetails(students, locale) : studentDetails(students[0], locale)),
    [t('pdf.transactionNo'), transactionNo && isolate(transactionNo)],
  ];
  const columns = [
    { title: t('pdf.paidFor') },
    { title: t('pdf.status'), width: 30 },
    { title: t('common.amount'), width: 22, figure: true },
  ];
  const rows = parts.flatMap((part) => (family ? childRows : paidRows)(part, locale));
  const caption = joinDetails(
    t('payments.receipt', { number: receiptNo }),
    list(students.map(({ name }) => name)),
  );
  // The table comes last, so that a second sheet always has its caption.
  const body = markup`
    ${detailsGrid(facts)}
    <div class="sum">
      <div>
        <div class="aside">${t('pdf.received')}</div>
        <b>${spellAmount(amount, academy.currency, locale)}</b>
      </div>
      <strong>${money(amount)}</strong>
    </div>
    ${note && markup`<p class="aside">${t('pdf.note', { note: isolate(note) })}</p>`}
    ${pdfTable(pdfContext, columns, [...rows, ...closingRows(receipt, locale)], { caption })}`;
  return onLetterhead(pdfContext, {
    title: t('pdf.receipt'),
    reference: t('pdf.number', { number: receiptNo }),
    named: [receiptNo, students.map(({ name }) => name).join(t('common.comma'))],
    bodies: [body],
    page: rows.length > ROOMY_ROWS ? TIGHT_A5 : A5,
  });
}
