// The kit's inputs, joined to a form. Each takes the `form`, the field's `name` and a `label`.
import { useController } from 'react-hook-form';
import { refusalIn } from '@/rules/inputs.js';
import { PAYMENT_METHODS } from '@/rules/payments.js';
import { useAcademy, useToday } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import {
  Across,
  ChipSet,
  ChoiceEntry,
  Ink,
  Labelled,
  MomentEntry,
  PushButton,
  Segments,
  TextEntry,
} from '@/ui/index.js';

/** The field's `value`, `onChange` and translated `error`, and the `ref` that takes the focus. */
export function useBound({ form, name, ...props }) {
  const { problem } = useWords();
  const { field, fieldState } = useController({ control: form.control, name });
  const error = fieldState.error && problem(refusalIn(fieldState.error.message));
  return [{ value: field.value, onChange: field.onChange, error, ...props }, field.ref];
}

export function BoundText(props) {
  const [entry, ref] = useBound(props);
  return <TextEntry ref={ref} {...entry} />;
}

export function BoundNumber(props) {
  return <BoundText digits inputMode="numeric" {...props} />;
}

export function BoundAmount(props) {
  const { t } = useWords();
  const currency = <Ink tone="secondary">{useAcademy().currency}</Ink>;
  return (
    <BoundNumber
      name="amount"
      label={t('common.amount')}
      lead={currency}
      selectTextOnFocus
      {...props}
    />
  );
}

export function BoundChoice(props) {
  return <ChoiceEntry {...useBound(props)[0]} />;
}

/** Today or earlier, unless `anyDay`. A blank is today, even if midnight passes before Save. */
export function BoundDay({ anyDay, ...props }) {
  const { t, nearDay } = useWords();
  const today = useToday();
  const [entry] = useBound({ name: 'date', label: t('common.date'), ...props });
  const day = entry.value || today;
  return (
    <MomentEntry {...entry} value={day} shown={nearDay(day)} latest={anyDay ? undefined : today} />
  );
}

export function BoundTime(props) {
  const [entry] = useBound(props);
  return <MomentEntry mode="time" shown={useWords().time(entry.value)} {...entry} />;
}

/** Segments, or with `several`, chips. */
export function BoundOptions({ several, ...props }) {
  const [{ error, hint, ...choice }] = useBound(props);
  const Options = several ? ChipSet : Segments;
  return (
    <Labelled label={choice.label} error={error} hint={hint}>
      <Options {...choice} />
    </Labelled>
  );
}

export function BoundReason({ form }) {
  return <BoundText form={form} name="reason" label={useWords().t('common.reason')} />;
}

export function BoundNote({ form }) {
  return <BoundText form={form} name="note" label={useWords().t('common.note')} />;
}

/** How and when money changed hands: the method, the date and a note. */
export function BoundMoneyDetails({ form }) {
  const { t, method } = useWords();
  const options = PAYMENT_METHODS.map((value) => ({ value, label: method(value) }));
  return (
    <>
      <Across even>
        <BoundChoice form={form} name="method" label={t('payment.method')} options={options} />
        <BoundDay form={form} />
      </Across>
      <BoundNote form={form} />
    </>
  );
}

export function SubmitButton({ form, ...button }) {
  return (
    <PushButton
      title={useWords().t('common.save')}
      busy={form.saving}
      onPress={form.submit}
      {...button}
    />
  );
}
