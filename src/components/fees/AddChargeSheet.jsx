// Adds a named charge for one student or for several.
import { useWatch } from 'react-hook-form';
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { FormAmount, FormDay, FormText } from '@/components/common/formFields.jsx';
import { createCharge } from '@/data/fees/dues.js';
import { useLocale } from '@/i18n/useLocale.js';
import { chargeSchema } from '@/rules/dues.js';
import { tryParse } from '@/rules/inputs.js';
import { parseAmount } from '@/rules/money.js';
import { runWrite, useToday } from '@/state/database.js';
import { ChipRow, HStack, Notice } from '@/ui/index.js';

const USUAL_CHARGES = ['admission', 'notes', 'testSeries'];

export function AddChargeSheet({ students, onSaved }) {
  const { t, who } = useLocale();
  return (
    <FormSheet
      title={t('charge.add')}
      detail={who(students)}
      schema={chargeSchema(useToday())}
      initial={{ name: '', amount: '', date: '' }}
      save={(typed) =>
        runWrite(
          createCharge,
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
  const { t, money } = useLocale();
  const [name, typedAmount] = useWatch({ control: form.control, name: ['name', 'amount'] });
  const { value: amount } = tryParse(() => parseAmount(typedAmount));
  const usual = USUAL_CHARGES.map((kind) => t(`charge.${kind}`)).map((label) => ({
    label,
    value: label,
  }));
  return (
    <>
      <ChipRow
        label={t('charge.usual')}
        options={usual}
        value={name}
        onChange={(chosen) => form.setValue('name', chosen, { shouldValidate: true })}
      />
      <FormText form={form} name="name" label={t('charge.name')} />
      <HStack even>
        <FormAmount form={form} />
        <FormDay form={form} />
      </HStack>
      {amount && count > 1 ? (
        <Notice>
          {t('charge.effect', {
            students: count,
            each: money(amount),
            total: money(amount * count),
          })}
        </Notice>
      ) : null}
    </>
  );
}
