// The choice of classes in the form of a test or an exam.
import { FormOptions } from '@/components/common/formFields.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { NO_CLASS_ID } from '@/rules/classes.js';
import { classesOf } from '@/rules/exams.js';
import { getLocale } from '@/state/locale.js';

/** A tutor's students are under a class that has no name. */
export function classLabel({ name }) {
  return name || getLocale().t('classes.noClass');
}

/** The active classes, and those of its `tests`, which can outlive their class. */
export function offeredClasses(classes, tests = []) {
  const offered = [...classes.filter(({ active }) => active), ...classesOf(tests)];
  return [...new Map(offered.map((classGroup) => [classGroup.id, classLabel(classGroup)]))].map(
    ([value, label]) => ({
      value,
      label,
    }),
  );
}

/** A new form starts with the class that it was opened from, or with the only one there is. */
export function startingClassIds(options, classId) {
  return options.map(({ value }) => value).filter((id) => id === classId || options.length === 1);
}

/** A tutor who has no classes has nothing to choose. */
export function TestClassesField({ form, options }) {
  const { t } = useLocale();
  if (options.length === 1 && options[0].value === NO_CLASS_ID) return null;
  return (
    <FormOptions several form={form} name="classIds" label={t('tests.classes')} options={options} />
  );
}
