// The kit's inputs, joined to a form. Each takes the `form`, the field's `name` and a `label`.
import { memo } from 'react';
import { useController } from 'react-hook-form';
import { shallow } from 'zustand/shallow';
import { useLocale } from '@/i18n/useLocale.js';
import { issueToRefusal } from '@/rules/inputs.js';
import { PAYMENT_METHODS } from '@/rules/payments.js';
import { useAcademy, useToday } from '@/state/database.js';
import {
  AppButton,
  AppText,
  ChipGroup,
  DateTimeField,
  FieldFrame,
  HStack,
  PickerField,
  SegmentedButtons,
  TextField,
} from '@/ui/index.js';

/** The field's `value`, `onChange` and translated `error`, and the `ref` that takes the focus. */
export function useFormField({ form, name, ...props }) {
  const { errorText } = useLocale();
  const { field, fieldState } = useController({ control: form.control, name });
  const error = fieldState.error && errorText(issueToRefusal(fieldState.error.message));
  return [{ value: field.value, onChange: field.onChange, error, ...props }, field.ref];
}

/** For fields that use only their form's `control`. They follow their own values, so the form's redraws pass them by. */
export function memoFields(Fields) {
  const compared = ({ form, ...props }) => ({ control: form.control, ...props });
  return memo(Fields, (before, after) => shallow(compared(before), compared(after)));
}

export const FormText = memoFields(function FormText(props) {
  const [field, ref] = useFormField(props);
  return <TextField ref={ref} {...field} />;
});

export function FormNumber(props) {
  return <FormText digits inputMode="numeric" {...props} />;
}

export const FormAmount = memoFields(function FormAmount(props) {
  const { t } = useLocale();
  const currency = <AppText tone="secondary">{useAcademy().currency}</AppText>;
  return (
    <FormNumber
      name="amount"
      label={t('common.amount')}
      lead={currency}
      selectTextOnFocus
      {...props}
    />
  );
});

export function FormPicker(props) {
  return <PickerField {...useFormField(props)[0]} />;
}

/** Today or earlier, unless `anyDay`. A blank is today, even if midnight passes before Save. */
export const FormDay = memoFields(function FormDay({ anyDay, ...props }) {
  const { t, shortDay } = useLocale();
  const today = useToday();
  const [field] = useFormField({ name: 'date', label: t('common.date'), ...props });
  const day = field.value || today;
  return (
    <DateTimeField
      {...field}
      value={day}
      shown={shortDay(day)}
      latest={anyDay ? undefined : today}
    />
  );
});

export function FormTime(props) {
  const [field] = useFormField(props);
  return <DateTimeField mode="time" shown={useLocale().time(field.value)} {...field} />;
}

/** Segments, or with `several`, chips. */
export function FormOptions({ several, ...props }) {
  const [{ error, hint, ...choice }] = useFormField(props);
  const Options = several ? ChipGroup : SegmentedButtons;
  return (
    <FieldFrame label={choice.label} error={error} hint={hint}>
      <Options {...choice} />
    </FieldFrame>
  );
}

export function FormReason({ form }) {
  return <FormText form={form} name="reason" label={useLocale().t('common.reason')} />;
}

function FormNote({ form }) {
  return <FormText form={form} name="note" label={useLocale().t('common.note')} />;
}

/** How and when money changed hands: the method, the date and a note. */
export function FormPaymentDetails({ form }) {
  const { t, method } = useLocale();
  const options = PAYMENT_METHODS.map((value) => ({ value, label: method(value) }));
  return (
    <>
      <HStack even>
        <FormPicker form={form} name="method" label={t('payments.method')} options={options} />
        <FormDay form={form} />
      </HStack>
      <FormNote form={form} />
    </>
  );
}

export function SubmitButton({ form, ...button }) {
  return (
    <AppButton
      title={useLocale().t('common.save')}
      busy={form.saving}
      onPress={form.submit}
      {...button}
    />
  );
}
