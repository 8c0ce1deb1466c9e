// Offers last month's regular expenses. Each starts ticked, and its amount can be changed.
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { confirmWithUndo } from '@/components/common/actions.js';
import { FormDay, SubmitButton, useFormField } from '@/components/common/formFields.jsx';
import { useSchemaForm } from '@/components/common/useSchemaForm.js';
import { deleteExpenses, repeatExpenses } from '@/data/expenses/expenses.js';
import { useLocale } from '@/i18n/useLocale.js';
import { sumBy } from '@/lib/lists.js';
import { repeatSchema } from '@/rules/expenses.js';
import { tryParse } from '@/rules/inputs.js';
import { formatAmount, parseAmount } from '@/rules/money.js';
import { runWrite, useToday } from '@/state/database.js';
import {
  AppIcon,
  AppText,
  GAP,
  HStack,
  InputBox,
  ListGroup,
  ListItem,
  SheetFrame,
  Touchable,
  VStack,
  closeSheet,
  openSheet,
} from '@/ui/index.js';

export function RepeatOffer(props) {
  const { t, list } = useLocale();
  if (props.expenses.length === 0) return null;
  const categories = new Set(props.expenses.map(({ category }) => t(`expenses.kinds.${category}`)));
  return (
    <ListGroup>
      <ListItem
        icon="repeat"
        title={t('expenses.repeat')}
        detail={list([...categories])}
        onPress={() => openSheet(RepeatSheet, props)}
      />
    </ListGroup>
  );
}

function RepeatSheet({ expenses, date, onSaved }) {
  const { t, money } = useLocale();
  const form = useSchemaForm({
    schema: repeatSchema(useToday()),
    initial: {
      date,
      expenses: expenses.map(({ id, amount }) => ({
        id,
        ticked: true,
        amount: formatAmount(amount),
      })),
    },
    save: (typed) => runWrite(repeatExpenses, typed),
    after(ids, values) {
      closeSheet();
      confirmWithUndo(t('expenses.repeated', { count: ids.length }), () =>
        runWrite(deleteExpenses, ids),
      );
      onSaved(values);
    },
  });
  const chosen = useWatch({ control: form.control, name: 'expenses' }).filter(
    ({ ticked }) => ticked,
  );
  const total = sumBy(chosen, ({ amount }) => tryParse(() => parseAmount(amount)).value ?? 0);
  return (
    <SheetFrame
      title={t('expenses.repeat')}
      unsaved={form.unsaved}
      footer={
        <SubmitButton
          form={form}
          title={t('expenses.repeatSave', { amount: money(total) })}
          disabled={chosen.length === 0}
        />
      }
    >
      <ListGroup>
        {expenses.map((expense, index) => (
          <RepeatRow key={expense.id} form={form} name={`expenses.${index}`} expense={expense} />
        ))}
      </ListGroup>
      <FormDay form={form} />
    </SheetFrame>
  );
}

function RepeatRow({ form, name, expense }) {
  const { t, method, joinDetails } = useLocale();
  const [ticked] = useFormField({ form, name: `${name}.ticked` });
  const [{ error, ...amount }, ref] = useFormField({ form, name: `${name}.amount` });
  const category = t(`expenses.kinds.${expense.category}`);
  const invalid = ticked.value && Boolean(error);
  return (
    <>
      <HStack gap="none">
        <Touchable
          role="checkbox"
          aria-checked={ticked.value}
          onPress={() => ticked.onChange(!ticked.value)}
          style={styles.tick}
        >
          <HStack gap="md">
            <AppIcon
              name={ticked.value ? 'checkbox' : 'square-outline'}
              size={24}
              tone={ticked.value ? 'brand' : 'secondary'}
            />
            <VStack grow>
              <AppText kind="strong">{category}</AppText>
              <AppText kind="secondary">
                {joinDetails(expense.note, method(expense.method))}
              </AppText>
            </VStack>
          </HStack>
        </Touchable>
        {ticked.value && (
          <InputBox
            ref={ref}
            digits
            selectTextOnFocus
            inputMode="numeric"
            label={t('expenses.amountOf', { name: expense.note ?? category })}
            invalid={invalid}
            style={styles.amount}
            {...amount}
          />
        )}
      </HStack>
      {invalid && (
        <AppText kind="secondary" tone="bad" role="alert" style={styles.error}>
          {error}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tick: { flex: 1, padding: GAP.md },
  amount: { width: 116, marginEnd: GAP.sm },
  error: { paddingHorizontal: GAP.md, paddingBottom: GAP.sm },
});
