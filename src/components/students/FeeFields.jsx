// The student form's classes, discount and join date, and what they will bill.
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { FormAmount, FormDay, FormNumber, FormOptions } from '@/components/common/formFields.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { monthOf, monthsFrom, shiftMonth } from '@/rules/days.js';
import { studentPrice } from '@/rules/fees.js';
import { parseInput, tryParse } from '@/rules/inputs.js';
import { DISCOUNT_TYPES, studentSchema } from '@/rules/students.js';
import { useToday } from '@/state/database.js';
import { HStack, Notice, showDialog } from '@/ui/index.js';

const PRICED_BY = ['classIds', 'discountType', 'discountValue', 'joinDate'];

/** The monthly fee: null with no active class, and undefined while a field cannot be read. */
function feeFor(typed, classes) {
  const priced = Object.fromEntries(PRICED_BY.map((name) => [name, typed[name]]));
  const { value: entry } = tryParse(() => parseInput(studentSchema, { ...priced, name: '?' }));
  return (
    entry &&
    studentPrice(
      entry,
      classes.filter(({ id }) => entry.classIds.includes(id)),
    ).amount
  );
}

function billedFrom(month, fee, today, { t, money }) {
  const { length: count } = monthsFrom(month, monthOf(today));
  return t('admission.months', { count, amount: money(fee * count) });
}

/**
 * The month that billing starts in. If the join month is past it asks which is meant, and gives
 * undefined when the owner backs out.
 */
export async function askFirstMonth(typed, classes, today, locale) {
  const { t, month } = locale;
  const [joined, current] = [monthOf(typed.joinDate), monthOf(today)];
  const fee = feeFor(typed, classes);
  if (joined >= current || fee === null) return joined;
  const choice = (value, bill) => ({
    value,
    kind: 'outline',
    title: t('admission.from', { month: month(value), bill }),
  });
  return showDialog({
    title: t('admission.firstMonth'),
    body: t('admission.firstMonthHint'),
    choices: [
      ...[joined, current].map((first) => choice(first, billedFrom(first, fee, today, locale))),
      choice(shiftMonth(current, 1), t('admission.nothingNow')),
    ],
  });
}

export function FeeFields({ form, classes, admitting }) {
  const { t, money, joinDetails } = useLocale();
  const [classIds, discountType, discountValue, joinDate] = useWatch({
    control: form.control,
    name: PRICED_BY,
  });
  const fee = feeFor({ classIds, discountType, discountValue, joinDate }, classes);
  const options = classes
    .filter(({ id, active }) => active || form.formState.defaultValues.classIds.includes(id))
    .map(({ id, name, active }) => ({
      value: id,
      label: joinDetails(name, !active && t('classes.inactive')),
    }));
  return (
    <>
      {options.length > 0 ? (
        <FormOptions
          several
          form={form}
          name="classIds"
          label={t('tabs.classes')}
          options={options}
        />
      ) : (
        <Notice action={{ title: t('classes.add'), onPress: () => router.push('/class/form') }}>
          {t('admission.noClasses')}
        </Notice>
      )}
      <FormOptions
        form={form}
        name="discountType"
        label={t('student.discount')}
        options={DISCOUNT_TYPES.map((value) => ({ value, label: t(`student.discounts.${value}`) }))}
        onChange={(type) => {
          form.setValue('discountType', type, { shouldDirty: true });
          if (type === 'none') form.setValue('discountValue', '', { shouldValidate: true });
        }}
      />
      {discountType === 'flat' && (
        <FormAmount form={form} name="discountValue" label={t('student.flatOff')} />
      )}
      {discountType === 'percent' && (
        <FormNumber form={form} name="discountValue" label={t('student.percentOff')} />
      )}
      <HStack even>
        <FormDay anyDay form={form} name="joinDate" label={t('student.joinDate')} />
        {admitting && <FormAmount form={form} name="admissionFee" label={t('admission.fee')} />}
      </HStack>
      {fee === null && options.length > 0 && <Notice tone="warn">{t('fees.needsClass')}</Notice>}
      {typeof fee === 'number' && (
        <Notice>
          {t('admission.monthlyFee', { amount: money(fee) })}{' '}
          {admitting && <FirstBill fee={fee} joinDate={joinDate} />}
        </Notice>
      )}
    </>
  );
}

function FirstBill({ fee, joinDate }) {
  const locale = useLocale();
  const today = useToday();
  const joined = monthOf(joinDate);
  if (joined > monthOf(today)) return locale.t('fees.startsIn', { month: locale.month(joined) });
  return locale.t('admission.willBill', { bill: billedFrom(joined, fee, today, locale) });
}
