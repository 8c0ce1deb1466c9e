// The grade bands: each grade, and the percentage from which it is given.
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { SubmitButton, useFormField } from '@/components/common/formFields.jsx';
import { useSchemaForm } from '@/components/common/useSchemaForm.js';
import { removable, useFormRows } from '@/components/exams/formRows.jsx';
import { readGradeBands, saveGradeBands } from '@/data/exams/gradeBands.js';
import { useLocale } from '@/i18n/useLocale.js';
import { DEFAULT_GRADE_BANDS, MOST_GRADES, gradeBandsSchema } from '@/rules/grades.js';
import { runWrite } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  AppText,
  FieldFrame,
  HStack,
  InputBox,
  PageFrame,
  ScrollBody,
  VStack,
  goBack,
  showSnackbar,
} from '@/ui/index.js';

function gradeFormValues(bands) {
  return bands.map(({ grade, from }) => ({ grade, from: String(from) }));
}

export default function GradesScreen() {
  const { t } = useLocale();
  return (
    <ReadPage result={useRead(readGradeBands)} title={t('grades.title')}>
      {(bands) => <GradeFields bands={bands} />}
    </ReadPage>
  );
}

function GradeFields({ bands }) {
  const { t } = useLocale();
  const form = useSchemaForm({
    schema: gradeBandsSchema,
    initial: { bands: gradeFormValues(bands) },
    save: (typed) => runWrite(saveGradeBands, typed),
    after() {
      showSnackbar(t('common.saved'));
      goBack();
    },
  });
  const { fields, insert, remove, replace } = useFormRows(form, 'bands');
  const lowest = fields.length - 1;
  return (
    <PageFrame
      title={t('grades.title')}
      unsaved={form.unsaved}
      footer={<SubmitButton form={form} />}
    >
      <ScrollBody>
        <AppText kind="secondary">{t('grades.hint')}</AppText>
        <VStack gap="sm">
          <HStack even>
            <AppText kind="label">{t('exams.grade')}</AppText>
            <AppText kind="label">{t('grades.from')}</AppText>
          </HStack>
          {fields.map(({ id }, index) => {
            const label = t('grades.gradeNo', { number: index + 1 });
            return (
              <HStack key={id} even>
                <GradeInput form={form} name={`bands.${index}.grade`} label={label} />
                {index === lowest ? (
                  <HStack grow>
                    <AppText tone="secondary">{t('grades.below')}</AppText>
                  </HStack>
                ) : (
                  <GradeInput
                    form={form}
                    name={`bands.${index}.from`}
                    label={`${t('grades.from')}: ${label}`}
                    inputMode="numeric"
                    {...removable(`${t('exams.remove')}: ${label}`, () => remove(index))}
                  />
                )}
              </HStack>
            );
          })}
        </VStack>
        {fields.length < MOST_GRADES && (
          <AppButton
            kind="outline"
            icon="add"
            title={t('grades.add')}
            onPress={() => insert(lowest, { grade: '', from: '' })}
          />
        )}
        <AppButton
          kind="quiet"
          title={t('grades.reset')}
          onPress={() => replace(gradeFormValues(DEFAULT_GRADE_BANDS))}
        />
      </ScrollBody>
    </PageFrame>
  );
}

/** A field that its column's heading labels. It runs left to right, or "A+" would read "+A" in Urdu. */
function GradeInput(props) {
  const [{ error, ...input }, ref] = useFormField(props);
  return (
    <FieldFrame error={error}>
      <InputBox digits ref={ref} invalid={Boolean(error)} {...input} />
    </FieldFrame>
  );
}
