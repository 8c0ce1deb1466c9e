// Adds a named charge for one student or for several.
import { useWatch } from 'react-hook-form';
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { BoundAmount, BoundDay, BoundText } from '@/components/common/formFields.jsx';
import { addCharge } from '@/data/fees/dues.js';
import { chargeEntry } from '@/rules/dues.js';
import { tryReading } from '@/rules/inputs.js';
import { readAmount } from '@/rules/money.js';
import { useToday, writeBooks } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { Across, Advice, ChipLine } from '@/ui/index.js';

const USUAL_CHARGES = ['admission', 'notes', 'testSeries'];

export function ChargeSheet({ students, onSaved }) {
  const { t, who } = useWords();
  return (
    <FormSheet
      title={t('charge.add')}
      detail={who(students)}
      schema={chargeEntry(useToday())}
      initial={{ name: '', amount: '', date: '' }}
      save={(typed) =>
        writeBooks(
          addCharge,
          students.map(({ id }) => id),
          typed,
        )
      }
      onSaved={onSaved}
    >
      {(form) => <ChargeFields form={form} count={students.length} />}
    </FormSheet>
  );
}

function ChargeFields({ form, count }) {
  const { t, money } = useWords();
  const [name, typedAmount] = useWatch({ control: form.control, name: ['name', 'amount'] });
  const { value: amount } = tryReading(() => readAmount(typedAmount));
  const usual = USUAL_CHARGES.map((kind) => t(`charge.${kind}`)).map((label) => ({
    label,
    value: label,
  }));
  return (
    <>
      <ChipLine
        label={t('charge.usual')}
        options={usual}
        value={name}
        onChange={(chosen) => form.setValue('name', chosen, { shouldValidate: true })}
      />
      <BoundText form={form} name="name" label={t('charge.name')} />
      <Across even>
        <BoundAmount form={form} />
        <BoundDay form={form} />
      </Across>
      {amount && count > 1 ? (
        <Advice>
          {t('charge.effect', {
            students: count,
            each: money(amount),
            total: money(amount * count),
          })}
        </Advice>
      ) : null}
    </>
  );
}
