// The fields of a teacher's terms: their classes with a share of each, and the month they start.
import { useFieldArray } from 'react-hook-form';
import { FormOptions, useFormField } from '@/components/common/formFields.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { TERMS_STARTS, startMonthOf } from '@/rules/teachers.js';
import { useToday } from '@/state/database.js';
import { AppText, ChipGroup, FieldFrame, TextField } from '@/ui/index.js';

export function SharesField({ form, classes }) {
  const { t, isolate } = useLocale();
  const {
    fields: shares,
    append,
    remove,
  } = useFieldArray({ control: form.control, name: 'shares' });
  const chosenIds = shares.map(({ classId }) => classId);
  const nameOf = (classId) => classes.find(({ id }) => id === classId)?.name;

  function choose(classIds) {
    if (classIds.length > chosenIds.length)
      append({ classId: classIds.at(-1), percent: '' }, { shouldFocus: false });
    else remove(chosenIds.findIndex((id) => !classIds.includes(id)));
  }

  return (
    <>
      <FieldFrame label={t('teachers.classes')}>
        <ChipGroup
          label={t('teachers.classes')}
          options={classes.map(({ id, name }) => ({ value: id, label: name }))}
          value={chosenIds}
          onChange={choose}
        />
      </FieldFrame>
      {shares.map(({ id, classId }, index) => (
        <PercentField
          key={id}
          form={form}
          name={`shares.${index}.percent`}
          label={t('teachers.shareIn', { name: isolate(nameOf(classId)) })}
        />
      ))}
    </>
  );
}

function PercentField(props) {
  const { t } = useLocale();
  const [{ onChange, ...field }, ref] = useFormField(props);
  const { form } = props;

  function change(typed) {
    onChange(typed);
    // A share answers the salary's "Enter a salary, or a share".
    if (form.getFieldState('salary').invalid) form.trigger('salary');
  }

  return (
    <TextField
      ref={ref}
      digits
      selectTextOnFocus
      inputMode="numeric"
      placeholder={t('teachers.noShare')}
      trail={<AppText tone="secondary">%</AppText>}
      onChange={change}
      {...field}
    />
  );
}

export function TermsStartField(field) {
  const { monthName } = useLocale();
  const today = useToday();
  const options = TERMS_STARTS.map((value) => ({
    value,
    label: monthName(startMonthOf(value, today)),
  }));
  return <FormOptions name="start" options={options} {...field} />;
}
