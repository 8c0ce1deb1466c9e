// What a teacher was paid. A payout is corrected or deleted like any expense.
import { ExpenseSheet } from '@/components/expenses/ExpenseSheet.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { AppText, EmptyMessage, ListItem, VirtualList, openSheet } from '@/ui/index.js';

export function PayoutsTab({ teacher, header }) {
  const { t, money, method, shortDay, joinDetails } = useLocale();
  return (
    <VirtualList
      items={teacher.payouts}
      header={header}
      empty={<EmptyMessage icon="cash-outline" title={t('teachers.noPayouts')} />}
      renderRow={(payout) => (
        <ListItem
          title={shortDay(payout.date)}
          detail={joinDetails(method(payout.method), payout.note)}
          trail={<AppText kind="strong">{money(payout.amount)}</AppText>}
          onPress={() => openSheet(ExpenseSheet, { expense: payout })}
        />
      )}
    />
  );
}
