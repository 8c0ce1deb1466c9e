// The student form's classes, monthly fee and discount. A fee typed in is an agreed fee, which takes
// the place of the classes' fees and the discount.
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  FormAmount,
  FormNumber,
  FormOptions,
  useFormField,
} from '@/components/common/formFields.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { listPrice } from '@/rules/admission.js';
import { tryParse } from '@/rules/inputs.js';
import { formatAmount, parseAmount } from '@/rules/money.js';
import { DISCOUNT_TYPES } from '@/rules/students.js';
import { useAcademy } from '@/state/database.js';
import { IconOnlyButton } from '@/ui/index.js';
import { ClassesField } from './ClassesField.jsx';
import { FirstMonthField } from './FirstMonthField.jsx';

export function FeeFields({ form, classes, admitting }) {
  const { tutoring } = useAcademy();
  const [classIds, discountType, discountValue, agreedFee] = useWatch({
    control: form.control,
    name: ['classIds', 'discountType', 'discountValue', 'agreedFee'],
  });
  const [enrolledIds] = useState(classIds);
  const offered = classes.filter(({ id, active }) => active || enrolledIds.includes(id));
  const price = listPrice({ classIds, discountType, discountValue }, classes);
  const fee = agreedFee.trim() ? tryParse(() => parseAmount(agreedFee)).value : price;
  return (
    <>
      {(offered.length > 0 || !tutoring) && <ClassesField form={form} classes={offered} />}
      <MonthlyFeeField form={form} price={price} />
      {offered.length > 0 && <DiscountFields form={form} type={discountType} />}
      {admitting && <FirstMonthField form={form} fee={fee} />}
    </>
  );
}

function setDiscountType(form, type) {
  form.setValue('discountType', type, { shouldDirty: true });
  const cleared = type === 'none' ? 'discountValue' : 'agreedFee';
  form.setValue(cleared, '', { shouldDirty: true });
  form.clearErrors(cleared);
}

function MonthlyFeeField({ form, price }) {
  const { t, money } = useLocale();
  const [{ value: agreed, onChange }] = useFormField({ form, name: 'agreedFee' });
  // Once emptied, the field stays empty until it is left, so that another fee can be typed.
  const [emptied, setEmptied] = useState(false);
  const listed = price === null ? '' : formatAmount(price);
  const bargained = agreed !== '' && price !== null;

  function type(text) {
    setEmptied(text === '');
    onChange(text);
    if (text.trim()) setDiscountType(form, 'none');
  }
  return (
    <FormAmount
      form={form}
      name="agreedFee"
      label={t('classes.fee')}
      value={agreed || (emptied ? '' : listed)}
      placeholder={listed}
      hint={bargained && t('admission.agreed', { amount: money(price) })}
      trail={
        bargained && (
          <IconOnlyButton
            icon="close-circle"
            tone="secondary"
            label={t('admission.endAgreed')}
            onPress={() => onChange('')}
          />
        )
      }
      style={bargained && styles.withButton}
      onChange={type}
      onBlur={() => setEmptied(false)}
    />
  );
}

function DiscountFields({ form, type }) {
  const { t } = useLocale();
  return (
    <>
      <FormOptions
        form={form}
        name="discountType"
        label={t('student.discount')}
        options={DISCOUNT_TYPES.map((value) => ({ value, label: t(`student.discounts.${value}`) }))}
        onChange={(chosen) => setDiscountType(form, chosen)}
      />
      {type === 'flat' && (
        <FormAmount form={form} name="discountValue" label={t('student.flatOff')} />
      )}
      {type === 'percent' && (
        <FormNumber form={form} name="discountValue" label={t('student.percentOff')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ withButton: { paddingEnd: 0 } });
