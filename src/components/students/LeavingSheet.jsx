// Marks students left, offering to waive this month and to give back an advance.
import { useState } from 'react';
import { useAttempt } from '@/components/common/actions.js';
import { RefundSheet } from '@/components/payments/RefundSheet.jsx';
import { markLeft, readUnpaidThisMonth } from '@/data/students/leaving.js';
import { sumOf } from '@/lib/lists.js';
import { useToday, writeBooks } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import {
  Advice,
  Ink,
  ListLine,
  PushButton,
  Ruled,
  SheetFrame,
  TallyLine,
  askOwner,
  flash,
  lowerSheet,
  raiseSheet,
} from '@/ui/index.js';

/** Offers each of these leavers their advance back, one after another. */
async function offerRefunds([student, ...others], words) {
  if (!student) return;
  const { t, money, own } = words;
  const agreed = await askOwner({
    title: t('refund.offerTitle'),
    body: t('refund.offerBody', { name: own(student.name), amount: money(student.credit) }),
    choices: [{ title: t('refund.give'), value: true }],
    dismiss: t('common.notNow'),
  });
  const next = () => offerRefunds(others, words);
  if (agreed) raiseSheet(RefundSheet, { student, onSaved: next });
  else await next();
}

export function LeavingSheet({ students, onSaved }) {
  const words = useWords();
  const { t, money } = words;
  const month = words.monthName(useToday());
  const ids = students.map(({ id }) => id);
  const [forgiveThisMonth, setForgive] = useState(false);
  const unpaid = sumOf(useRead(readUnpaidThisMonth, ids).data ?? [], (due) => due.unpaid);
  const stillOwed = sumOf(students, (student) => student.owes) - (forgiveThisMonth ? unpaid : 0);
  const inCredit = students.filter((student) => student.credit > 0);

  const [mark, busy] = useAttempt(async () => {
    await writeBooks(markLeft, ids, { forgiveThisMonth });
    lowerSheet();
    flash(t('leaving.marked'));
    onSaved?.();
    await offerRefunds(inCredit, words);
  });

  return (
    <SheetFrame
      title={t('leaving.title')}
      detail={words.who(students)}
      footer={<PushButton title={t('leaving.confirm')} busy={busy} onPress={mark} />}
    >
      <Ink>{t('leaving.effect')}</Ink>
      {unpaid > 0 && (
        <Ruled>
          <ListLine
            title={t('leaving.waive', { month, amount: money(unpaid) })}
            ticked={forgiveThisMonth}
            onPress={() => setForgive(!forgiveThisMonth)}
          />
        </Ruled>
      )}
      <TallyLine
        label={t('payment.stillOwed')}
        value={money(stillOwed)}
        tone={stillOwed ? 'bad' : 'good'}
      />
      {inCredit.length > 0 && (
        <Advice>
          {t('leaving.advance', { amount: money(sumOf(inCredit, (student) => student.credit)) })}
        </Advice>
      )}
    </SheetFrame>
  );
}
