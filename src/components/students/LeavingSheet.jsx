// Marks students left, offering to waive this month and to give back an advance.
import { useState } from 'react';
import { useAction } from '@/components/common/actions.js';
import { RefundSheet } from '@/components/payments/RefundSheet.jsx';
import { markLeft, readUnpaidThisMonth } from '@/data/students/leaving.js';
import { useLocale } from '@/i18n/useLocale.js';
import { sumBy } from '@/lib/lists.js';
import { runWrite, useToday } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  AppText,
  FigureRow,
  ListGroup,
  ListItem,
  Notice,
  SheetFrame,
  closeSheet,
  openSheet,
  showDialog,
  showSnackbar,
} from '@/ui/index.js';

/** Offers each of these leavers their advance back, one after another. */
async function offerRefunds([student, ...others], locale) {
  if (!student) return;
  const { t, money, isolate } = locale;
  const agreed = await showDialog({
    title: t('refund.offerTitle'),
    body: t('refund.offerBody', { name: isolate(student.name), amount: money(student.credit) }),
    choices: [{ title: t('refund.give'), value: true }],
    dismiss: t('common.notNow'),
  });
  const next = () => offerRefunds(others, locale);
  if (agreed) openSheet(RefundSheet, { student, onSaved: next });
  else await next();
}

export function LeavingSheet({ students, onSaved }) {
  const locale = useLocale();
  const { t, money } = locale;
  const month = locale.monthName(useToday());
  const ids = students.map(({ id }) => id);
  const [forgiveThisMonth, setForgive] = useState(false);
  const unpaid = sumBy(useRead(readUnpaidThisMonth, ids).data ?? [], (due) => due.unpaid);
  const stillOwed = sumBy(students, (student) => student.owes) - (forgiveThisMonth ? unpaid : 0);
  const inCredit = students.filter((student) => student.credit > 0);

  const [mark, busy] = useAction(async () => {
    await runWrite(markLeft, ids, { forgiveThisMonth });
    closeSheet();
    showSnackbar(t('leaving.marked'));
    onSaved?.();
    await offerRefunds(inCredit, locale);
  });

  return (
    <SheetFrame
      title={t('leaving.title')}
      detail={locale.who(students)}
      footer={<AppButton title={t('leaving.confirm')} busy={busy} onPress={mark} />}
    >
      <AppText>{t('leaving.effect')}</AppText>
      {unpaid > 0 && (
        <ListGroup>
          <ListItem
            title={t('leaving.waive', { month, amount: money(unpaid) })}
            ticked={forgiveThisMonth}
            onPress={() => setForgive(!forgiveThisMonth)}
          />
        </ListGroup>
      )}
      <FigureRow
        label={t('payments.stillOwed')}
        value={money(stillOwed)}
        tone={stillOwed ? 'bad' : 'good'}
      />
      {inCredit.length > 0 && (
        <Notice>
          {t('leaving.advance', { amount: money(sumBy(inCredit, (student) => student.credit)) })}
        </Notice>
      )}
    </SheetFrame>
  );
}
