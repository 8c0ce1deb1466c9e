// Sets an exam, or with `id` changes or deletes one.
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { useAction } from '@/components/common/actions.js';
import { FormText, SubmitButton } from '@/components/common/formFields.jsx';
import { NOT_SAVED, useSchemaForm } from '@/components/common/useSchemaForm.js';
import { SubjectFields } from '@/components/exams/SubjectFields.jsx';
import {
  TestClassesField,
  offeredClasses,
  startingClassIds,
} from '@/components/exams/classChoice.jsx';
import { marksLostWith } from '@/components/exams/examQuestions.jsx';
import { openNewExam } from '@/components/exams/testRoutes.js';
import { useLeaveDeleted } from '@/components/exams/useLeaveDeleted.js';
import { createExam, deleteExam, readExamForm, updateExam } from '@/data/exams/exams.js';
import { useLocale } from '@/i18n/useLocale.js';
import { examFormValues, examSchema, repeatedExam } from '@/rules/exams.js';
import { previewWrite, runWrite, useToday } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  DeleteButton,
  PageFrame,
  ScrollBody,
  showDialog,
  showSnackbar,
} from '@/ui/index.js';

export default function ExamFormScreen() {
  const { t } = useLocale();
  const { id, classId } = useLocalSearchParams();
  const leave = useLeaveDeleted();
  return (
    <ReadPage
      result={useRead(readExamForm, Number(id) || null)}
      title={t(id ? 'exams.edit' : 'exams.add')}
    >
      {(records) =>
        records.exam ? (
          <ExamChanges {...records} leave={leave} />
        ) : (
          <NewExam {...records} classId={Number(classId)} />
        )
      }
    </ReadPage>
  );
}

function NewExam({ classes, classId, last, canCombine }) {
  const { t, isolate } = useLocale();
  const today = useToday();
  const options = offeredClasses(classes);
  const [repeated, setRepeated] = useState(false);
  const form = useSchemaForm({
    schema: examSchema,
    initial: {
      name: '',
      classIds: startingClassIds(options, classId),
      subjects: [{ title: '', date: today, maxMarks: '100' }],
    },
    save: (typed) => runWrite(createExam, typed),
    after: openNewExam,
  });

  function startFromLast() {
    const { name, classIds, subjects } = repeatedExam(last, today);
    const offered = classIds.filter((id) => options.some(({ value }) => value === id));
    form.reset(
      { name: form.getValues('name') || name, classIds: offered, subjects },
      { keepDefaultValues: true },
    );
    setRepeated(true);
  }

  return (
    <PageFrame title={t('exams.add')} unsaved={form.unsaved} footer={<SubmitButton form={form} />}>
      <ScrollBody>
        {last && !repeated && (
          <AppButton
            kind="outline"
            icon="copy-outline"
            title={t('exams.startFrom', { name: isolate(last.name) })}
            onPress={startFromLast}
          />
        )}
        <ExamFields form={form} options={options} />
        {canCombine && !repeated && (
          <AppButton
            kind="quiet"
            icon="git-merge-outline"
            title={t('exams.combine')}
            onPress={() => router.replace('/exams/combine')}
          />
        )}
      </ScrollBody>
    </PageFrame>
  );
}

function ExamChanges({ classes, exam, leave }) {
  const { t, isolate } = useLocale();
  const yesDelete = { title: t('common.yesDelete'), value: 'delete', kind: 'danger' };
  const form = useSchemaForm({
    schema: examSchema,
    initial: examFormValues(exam),
    async save(typed) {
      const lost = marksLostWith(await previewWrite(updateExam, exam.id, typed));
      const agreed =
        !lost ||
        (await showDialog({ ...lost, title: t('exams.removeTitle'), choices: [yesDelete] }));
      return agreed ? runWrite(updateExam, exam.id, typed) : NOT_SAVED;
    },
    async after(tests) {
      await leave({ tests });
      showSnackbar(t('common.saved'));
    },
  });

  const [remove] = useAction(async () => {
    const lost = marksLostWith(exam.tests);
    const keep = { title: t('exams.keepTests'), value: 'keep', kind: 'outline' };
    const choice = await showDialog({
      ...lost,
      title: t('common.deleteNamed', { name: isolate(exam.name) }),
      choices: lost ? [yesDelete, keep] : [yesDelete],
    });
    if (!choice) return;
    const tests = await runWrite(deleteExam, exam.id, { keepTests: choice === keep.value });
    form.reset();
    await leave({ tests, examId: exam.id });
    showSnackbar(t('common.deleted'));
  });

  return (
    <PageFrame title={t('exams.edit')} unsaved={form.unsaved} footer={<SubmitButton form={form} />}>
      <ScrollBody>
        <ExamFields form={form} options={offeredClasses(classes, exam.tests)} />
        <DeleteButton title={t('exams.delete')} onPress={remove} />
      </ScrollBody>
    </PageFrame>
  );
}

function ExamFields({ form, options }) {
  const { t } = useLocale();
  return (
    <>
      <FormText form={form} name="name" label={t('exams.name')} />
      <TestClassesField form={form} options={options} />
      <SubjectFields form={form} />
    </>
  );
}
