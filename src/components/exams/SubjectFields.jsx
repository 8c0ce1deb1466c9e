// An exam's subjects in its form, each with a date and maximum marks.
import { FormDay, FormNumber, FormText } from '@/components/common/formFields.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { shiftDay } from '@/rules/days.js';
import { MOST_SUBJECTS } from '@/rules/exams.js';
import { useToday } from '@/state/database.js';
import { AppButton, FieldFrame, HStack, Surface, TitledSection } from '@/ui/index.js';
import { removable, useFormRows } from './formRows.jsx';

export function SubjectFields({ form }) {
  const { t } = useLocale();
  const today = useToday();
  const { fields, append, remove, error } = useFormRows(form, 'subjects');

  function addSubject() {
    const last = form.getValues('subjects').at(-1);
    append(
      { title: '', date: last ? shiftDay(last.date, 1) : today, maxMarks: last?.maxMarks ?? '' },
      { focusName: `subjects.${fields.length}.title` },
    );
  }

  return (
    <TitledSection title={t('exams.subjects')}>
      {fields.map(({ id }, index) => {
        const label = t('exams.subjectNo', { number: index + 1 });

        return (
          <Surface key={id}>
            <FormText
              form={form}
              name={`subjects.${index}.title`}
              label={label}
              {...removable(`${t('exams.remove')}: ${label}`, () => remove(index))}
            />
            <DateAndMaximum form={form} within={`subjects.${index}.`} />
          </Surface>
        );
      })}
      {fields.length < MOST_SUBJECTS && (
        <FieldFrame error={error}>
          <AppButton kind="outline" icon="add" title={t('exams.addSubject')} onPress={addSubject} />
        </FieldFrame>
      )}
    </TitledSection>
  );
}

/** A test's date and maximum marks. `within` leads the names of the two fields. */
export function DateAndMaximum({ form, within = '' }) {
  const { t } = useLocale();
  return (
    <HStack even>
      <FormDay anyDay form={form} name={`${within}date`} />
      <FormNumber
        form={form}
        name={`${within}maxMarks`}
        label={t('tests.maxMarks')}
        selectTextOnFocus
      />
    </HStack>
  );
}
