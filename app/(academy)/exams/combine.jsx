// Makes an exam out of single tests. Each test that is ticked is given its subject.
import { StyleSheet, View } from 'react-native';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { FormText, SubmitButton } from '@/components/common/formFields.jsx';
import { useSchemaForm } from '@/components/common/useSchemaForm.js';
import { useFormRows } from '@/components/exams/formRows.jsx';
import { openNewExam } from '@/components/exams/testRoutes.js';
import { combineTests } from '@/data/exams/combineTests.js';
import { readTests } from '@/data/exams/tests.js';
import { useLocale } from '@/i18n/useLocale.js';
import { combinedTestsSchema } from '@/rules/exams.js';
import { runWrite } from '@/state/database.js';
import { usePagedRead } from '@/state/useRead.js';
import { AppText, EmptyMessage, FieldFrame, GAP, ListItem, PageFrame } from '@/ui/index.js';

export default function CombineTestsScreen() {
  const { t, joinDetails, shortDay } = useLocale();
  const form = useSchemaForm({
    schema: combinedTestsSchema,
    initial: { name: '', tests: [] },
    save: (typed) => runWrite(combineTests, typed),
    after: openNewExam,
  });
  const { fields, append, remove, error } = useFormRows(form, 'tests');
  return (
    <PageFrame
      title={t('exams.combineTitle')}
      unsaved={form.unsaved}
      pinned={<FormText form={form} name="name" label={t('exams.name')} />}
      footer={
        <FieldFrame error={error}>
          <SubmitButton form={form} />
        </FieldFrame>
      }
    >
      <ReadList
        result={usePagedRead(readTests, {})}
        header={<AppText kind="secondary">{t('exams.combineHint')}</AppText>}
        empty={<EmptyMessage icon="school-outline" title={t('tests.none')} />}
        renderRow={({ id, title, className, date, maxMarks }) => {
          const index = fields.findIndex(({ testId }) => testId === id);
          const ticked = index !== -1;
          return (
            <>
              <ListItem
                title={title}
                detail={joinDetails(className, shortDay(date), t('tests.outOf', { maxMarks }))}
                ticked={ticked}
                onPress={() =>
                  ticked ? remove(index) : append({ testId: id, title }, { shouldFocus: false })
                }
              />
              {ticked && (
                <View style={styles.subject}>
                  <FormText form={form} name={`tests.${index}.title`} label={t('exams.subject')} />
                </View>
              )}
            </>
          );
        }}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({ subject: { padding: GAP.md, paddingTop: 0 } });
