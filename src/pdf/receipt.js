// The fee receipt, for one student or a family, with the lines and balance it was issued with.
import { spelledAmount } from './amountInWords.js';
import { factGrid, ruledTable, studentFacts } from './blocks.js';
import { A5, onLetterhead } from './letterhead.js';
import { markup } from './markup.js';

// Past this many rows, smaller type keeps a family's receipt on one sheet.
const ROOMY_ROWS = 7;
const TIGHT_A5 = { ...A5, margin: 20, fontSize: 8 };

function paidRows({ lines, advance }, { t, own, money, dueName }) {
  const rows = lines.map((line) => [
    own(dueName(line)),
    line.left ? t('papers.remaining', { amount: money(line.left) }) : t('status.paid'),
    money(line.amount),
  ]);
  if (advance > 0) rows.push([t('payment.forLater'), t('status.advance'), money(advance)]);
  return rows.map((cells) => ({ cells }));
}

function childRows(part, words) {
  const { student, balance: owes, credit, amount } = part;
  const who = markup`${words.own(student.name)} <span class="aside">${words.list(student.classNames)}</span>`;
  const cells = [who, words.balance({ owes, credit }), words.money(amount)];
  return [{ kind: 'lead', cells }, ...paidRows(part, words)];
}

function familyFacts(students, { t, own }) {
  const father = students.find(({ fatherName }) => fatherName)?.fatherName;
  return [
    [t('student.father'), father && own(father)],
    [t('tabs.students'), students.length],
  ];
}

function closingRows({ balance, credit }, { t, money }) {
  const closing = (label, amount) => ({ kind: 'total', cells: [t(label), '', money(amount)] });
  return [
    (balance > 0 || credit === 0) && closing('papers.balanceAfter', balance),
    credit > 0 && closing('papers.advanceHeld', credit),
  ].filter(Boolean);
}

/** `receipt` comes from `readReceipt`. */
export function receiptPaper(receipt, stationery) {
  const { words, academy } = stationery;
  const { t, own, money } = words;
  const { receiptNo, parts, amount, note } = receipt;
  const students = parts.map((part) => part.student);
  const family = parts.length > 1;
  const facts = [
    [t('common.date'), words.date(receipt.date)],
    [t('payment.method'), own(words.method(receipt.method))],
    ...(family ? familyFacts(students, words) : studentFacts(students[0], words)),
  ];
  const columns = [
    { title: t('papers.paidFor') },
    { title: t('papers.standing'), width: 30 },
    { title: t('common.amount'), width: 22, figure: true },
  ];
  const rows = parts.flatMap((part) => (family ? childRows : paidRows)(part, words));
  const body = markup`
    ${factGrid(facts)}
    <div class="sum">
      <div>
        <div class="aside">${t('papers.received')}</div>
        <b>${spelledAmount(amount, academy.currency, words)}</b>
      </div>
      <strong>${money(amount)}</strong>
    </div>
    ${ruledTable(stationery, columns, [...rows, ...closingRows(receipt, words)])}
    ${note && markup`<p class="aside">${t('papers.note', { note: own(note) })}</p>`}`;
  return onLetterhead(stationery, {
    title: t('papers.receipt'),
    reference: t('papers.number', { number: receiptNo }),
    named: [receiptNo, students.map(({ name }) => name).join(t('common.comma'))],
    bodies: [body],
    page: rows.length > ROOMY_ROWS ? TIGHT_A5 : A5,
  });
}
