// Sets a test, or with `id` changes or deletes one.
import { router, useLocalSearchParams } from 'expo-router';
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { confirmDeletion } from '@/components/common/actions.js';
import {
  FormDay,
  FormNumber,
  FormPicker,
  FormText,
  SubmitButton,
} from '@/components/common/formFields.jsx';
import { useSchemaForm } from '@/components/common/useSchemaForm.js';
import { createTest, deleteTest, readTestForm, updateTest } from '@/data/exams/tests.js';
import { useLocale } from '@/i18n/useLocale.js';
import { testSchema } from '@/rules/marks.js';
import { runWrite, useToday } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import { DeleteButton, HStack, PageFrame, ScrollBody, goBack, showSnackbar } from '@/ui/index.js';

export default function TestFormScreen() {
  const { t } = useLocale();
  const { id, classId } = useLocalSearchParams();
  const title = t(id ? 'tests.edit' : 'tests.add');
  return (
    <ReadPage result={useRead(readTestForm, Number(id) || null)} title={title}>
      {(records) => <TestFields title={title} classId={Number(classId)} {...records} />}
    </ReadPage>
  );
}

function TestFields({ title, test, classes, classId }) {
  const { t, isolate } = useLocale();
  const today = useToday();
  // A test can outlive its class, which is then no longer in the list.
  const names = new Map(classes.map(({ id, name }) => [id, name]));
  if (test) names.set(test.classId, test.className);

  const form = useSchemaForm({
    schema: testSchema,
    initial: test
      ? {
          title: test.title,
          classId: test.classId,
          date: test.date,
          maxMarks: String(test.maxMarks),
        }
      : {
          title: '',
          classId: names.has(classId) ? classId : classes[0]?.id,
          date: today,
          maxMarks: '',
        },
    save: (typed) => (test ? runWrite(updateTest, test.id, typed) : runWrite(createTest, typed)),
    after(newId) {
      showSnackbar(t('common.saved'));
      if (test) goBack();
      else router.replace(`/tests/marks?id=${newId}`);
    },
  });

  const remove = () =>
    confirmDeletion(
      {
        title: t('common.deleteNamed', { name: isolate(test.title) }),
        body: t('tests.deleteEffect'),
      },
      async () => {
        await runWrite(deleteTest, test.id);
        form.reset();
        router.dismissAll();
        router.push('/tests');
      },
    );

  return (
    <PageFrame title={title} unsaved={form.unsaved} footer={<SubmitButton form={form} />}>
      <ScrollBody>
        <FormText form={form} name="title" label={t('tests.title')} />
        <FormPicker
          form={form}
          name="classId"
          label={t('classes.one')}
          options={[...names].map(([value, label]) => ({ value, label }))}
        />
        <HStack even>
          <FormDay anyDay form={form} />
          <FormNumber form={form} name="maxMarks" label={t('tests.maxMarks')} />
        </HStack>
        {test ? <DeleteButton title={t('tests.delete')} onPress={remove} /> : null}
      </ScrollBody>
    </PageFrame>
  );
}
