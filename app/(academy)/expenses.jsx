// A month's expenses, and what is left of its collection after them.
import { router } from 'expo-router';
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { MonthStepper } from '@/components/common/MonthStepper.jsx';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { confirmDeletion } from '@/components/common/actions.js';
import { BoundAmount, BoundChoice, BoundDay, BoundNote } from '@/components/common/formFields.jsx';
import { useRouteMonth } from '@/components/common/useRouteMonth.js';
import { keepExpense, readExpenses, removeExpense } from '@/data/expenses/expenses.js';
import { monthOf, monthSpan } from '@/rules/days.js';
import { EXPENSE_KINDS, expenseEntry } from '@/rules/expenses.js';
import { groupedAmount } from '@/rules/money.js';
import { useToday, writeBooks } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import {
  Across,
  DeleteButton,
  Down,
  FloatingAdd,
  Hairline,
  Ink,
  ListLine,
  NothingYet,
  PageFrame,
  PushButton,
  Slab,
  TallyLine,
  lowerSheet,
  raiseSheet,
} from '@/ui/index.js';

const ICONS = {
  rent: 'business-outline',
  salary: 'people-outline',
  bills: 'flash-outline',
  other: 'pricetag-outline',
};

export default function MonthExpenses() {
  const { t, money, nearDay, dotted } = useWords();
  const today = useToday();
  const [month, setMonth] = useRouteMonth();
  const reading = useRead(readExpenses, month);
  const onSaved = ({ date }) => setMonth(monthOf(date || today));
  const blank = {
    category: 'rent',
    amount: '',
    date: month === monthOf(today) ? '' : monthSpan(month)[1],
    note: '',
  };
  const addExpense = () => raiseSheet(ExpenseSheet, { initial: blank, onSaved });

  function editExpense({ id, category, amount, date, note }) {
    raiseSheet(ExpenseSheet, {
      id,
      initial: { category, amount: groupedAmount(amount), date, note: note ?? '' },
      onSaved,
    });
  }

  return (
    <PageFrame
      title={t('figures.expenses')}
      pinned={<MonthStepper value={month} onChange={setMonth} />}
    >
      <ReadList
        floating
        reading={reading}
        itemsOf={({ expenses }) => expenses}
        header={reading.data && <NetSum figures={reading.data.figures} />}
        empty={
          <NothingYet
            icon="receipt-outline"
            title={t('expenses.none')}
            detail={t('expenses.noneHint')}
          >
            <PushButton icon="add" title={t('expenses.add')} onPress={addExpense} />
          </NothingYet>
        }
        renderLine={(expense) => (
          <ListLine
            icon={ICONS[expense.category]}
            title={t(`expenses.kinds.${expense.category}`)}
            detail={dotted(nearDay(expense.date), expense.note)}
            trail={<Ink kind="strong">{money(expense.amount)}</Ink>}
            onPress={() => editExpense(expense)}
          />
        )}
      />
      <FloatingAdd title={t('common.add')} onPress={addExpense} />
    </PageFrame>
  );
}

function NetSum({ figures }) {
  const { t, money } = useWords();
  return (
    <Slab>
      <Down>
        <TallyLine
          label={t('figures.collected')}
          value={money(figures.collected)}
          onPress={() => router.push(`/collected?month=${figures.month}`)}
        />
        <TallyLine label={t('expenses.less')} value={money(figures.expenses)} />
      </Down>
      <Hairline />
      <TallyLine
        kind="figure"
        label={t('figures.net')}
        value={money(figures.net)}
        tone={figures.net < 0 ? 'bad' : 'good'}
      />
    </Slab>
  );
}

function ExpenseSheet({ id, initial, onSaved }) {
  const { t } = useWords();
  const kinds = EXPENSE_KINDS.map((value) => ({ value, label: t(`expenses.kinds.${value}`) }));
  const remove = () =>
    confirmDeletion({ title: t('expenses.deleteTitle') }, () =>
      writeBooks(removeExpense, id).then(lowerSheet),
    );
  return (
    <FormSheet
      title={t(id ? 'expenses.edit' : 'expenses.add')}
      schema={expenseEntry(useToday())}
      initial={initial}
      save={(typed) => writeBooks(keepExpense, typed, id)}
      onSaved={onSaved}
    >
      {(form) => (
        <>
          <BoundAmount form={form} large />
          <Across even>
            <BoundChoice
              form={form}
              name="category"
              label={t('expenses.category')}
              options={kinds}
            />
            <BoundDay form={form} />
          </Across>
          <BoundNote form={form} />
          {id ? <DeleteButton title={t('common.delete')} onPress={remove} /> : null}
        </>
      )}
    </FormSheet>
  );
}
