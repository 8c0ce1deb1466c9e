// Sets a test for one class or several, or with `id` changes or deletes one.
import { router, useLocalSearchParams } from 'expo-router';
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { confirmDeletion } from '@/components/common/actions.js';
import { FormPicker, FormText, SubmitButton } from '@/components/common/formFields.jsx';
import { useSchemaForm } from '@/components/common/useSchemaForm.js';
import { DateAndMaximum } from '@/components/exams/SubjectFields.jsx';
import {
  TestClassesField,
  offeredClasses,
  startingClassIds,
} from '@/components/exams/classChoice.jsx';
import { useLeaveDeleted } from '@/components/exams/useLeaveDeleted.js';
import { createTests, deleteTest, readTestForm, updateTest } from '@/data/exams/tests.js';
import { useLocale } from '@/i18n/useLocale.js';
import { fullTestTitle, newTestsSchema, testSchema } from '@/rules/marks.js';
import { runWrite, useToday } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import { DeleteButton, PageFrame, ScrollBody, goBack, showSnackbar } from '@/ui/index.js';

export default function TestFormScreen() {
  const { t } = useLocale();
  const { id, classId } = useLocalSearchParams();
  const leave = useLeaveDeleted();
  return (
    <ReadPage
      result={useRead(readTestForm, Number(id) || null)}
      title={t(id ? 'tests.edit' : 'tests.add')}
    >
      {(records) =>
        records.test ? (
          <TestChanges {...records} leave={leave} />
        ) : (
          <NewTest {...records} classId={Number(classId)} />
        )
      }
    </ReadPage>
  );
}

function NewTest({ classes, classId, lastMaxMarks }) {
  const { t } = useLocale();
  const options = offeredClasses(classes);
  const form = useSchemaForm({
    schema: newTestsSchema,
    initial: {
      title: '',
      classIds: startingClassIds(options, classId),
      date: useToday(),
      maxMarks: String(lastMaxMarks ?? ''),
    },
    save: (typed) => runWrite(createTests, typed),
    after([id, ...others]) {
      showSnackbar(t('common.saved'));
      router.replace({ pathname: '/tests/marks', params: { id, others: others.join('-') } });
    },
  });
  return (
    <PageFrame title={t('tests.add')} unsaved={form.unsaved} footer={<SubmitButton form={form} />}>
      <ScrollBody>
        <FormText form={form} name="title" label={t('tests.title')} autoFocus />
        <TestClassesField form={form} options={options} />
        <DateAndMaximum form={form} />
      </ScrollBody>
    </PageFrame>
  );
}

function TestChanges({ classes, test, leave }) {
  const { t, isolate, joinDetails } = useLocale();
  const { id, title, classId, date, maxMarks, examId, entered } = test;
  const form = useSchemaForm({
    schema: testSchema,
    initial: { title, classId, date, maxMarks: String(maxMarks) },
    save: (typed) => runWrite(updateTest, id, typed),
    after() {
      showSnackbar(t('common.saved'));
      goBack();
    },
  });

  const remove = () =>
    confirmDeletion(
      {
        title: t('common.deleteNamed', { name: isolate(fullTestTitle(test)) }),
        body: entered > 0 ? t('tests.deleteEffect', { count: entered }) : undefined,
      },
      async () => {
        const deleted = await runWrite(deleteTest, id);
        form.reset();
        await leave(deleted);
      },
    );

  return (
    <PageFrame
      title={t('tests.edit')}
      detail={examId && joinDetails(fullTestTitle(test), test.className)}
      unsaved={form.unsaved}
      footer={<SubmitButton form={form} />}
    >
      <ScrollBody>
        {!examId && (
          <>
            <FormText form={form} name="title" label={t('tests.title')} />
            <FormPicker
              form={form}
              name="classId"
              label={t('classes.one')}
              options={offeredClasses(classes, [test])}
            />
          </>
        )}
        <DateAndMaximum form={form} />
        <DeleteButton title={t('tests.delete')} onPress={remove} />
      </ScrollBody>
    </PageFrame>
  );
}
