// Sets a test, or with `id` changes or deletes one.
import { router, useLocalSearchParams } from 'expo-router';
import { PageWhenRead } from '@/components/common/ReadResult.jsx';
import { confirmDeletion } from '@/components/common/actions.js';
import {
  BoundChoice,
  BoundDay,
  BoundNumber,
  BoundText,
  SubmitButton,
} from '@/components/common/formFields.jsx';
import { useEntryForm } from '@/components/common/useSchemaForm.js';
import { readClasses } from '@/data/classes/classes.js';
import { amendTest, readTest, removeTest, setTest } from '@/data/exams/tests.js';
import { testEntry } from '@/rules/marks.js';
import { useToday, writeBooks } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { Across, DeleteButton, PageFrame, Scrolling, flash, leavePage } from '@/ui/index.js';

async function readTestAndClasses(db, testId) {
  return { classes: await readClasses(db), test: testId && (await readTest(db, testId)) };
}

export default function TestDetailsPage() {
  const { t } = useWords();
  const { id, classId } = useLocalSearchParams();
  const title = t(id ? 'tests.edit' : 'tests.add');
  return (
    <PageWhenRead reading={useRead(readTestAndClasses, Number(id) || null)} title={title}>
      {(records) => <TestFields title={title} classId={Number(classId)} {...records} />}
    </PageWhenRead>
  );
}

function TestFields({ title, test, classes, classId }) {
  const { t, own } = useWords();
  const today = useToday();
  // A test can outlive its class, which is then no longer in the list.
  const names = new Map(classes.map(({ id, name }) => [id, name]));
  if (test) names.set(test.classId, test.className);

  const form = useEntryForm({
    schema: testEntry,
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
    save: (typed) => (test ? writeBooks(amendTest, test.id, typed) : writeBooks(setTest, typed)),
    after(newId) {
      flash(t('common.saved'));
      if (test) leavePage();
      else router.replace(`/tests/marks?id=${newId}`);
    },
  });

  const remove = () =>
    confirmDeletion(
      { title: t('common.deleteNamed', { name: own(test.title) }), body: t('tests.deleteEffect') },
      async () => {
        await writeBooks(removeTest, test.id);
        form.reset();
        router.dismissAll();
        router.push('/tests');
      },
    );

  return (
    <PageFrame title={title} unsaved={form.unsaved} footer={<SubmitButton form={form} />}>
      <Scrolling>
        <BoundText form={form} name="title" label={t('tests.title')} />
        <BoundChoice
          form={form}
          name="classId"
          label={t('classes.one')}
          options={[...names].map(([value, label]) => ({ value, label }))}
        />
        <Across even>
          <BoundDay anyDay form={form} />
          <BoundNumber form={form} name="maxMarks" label={t('tests.maxMarks')} />
        </Across>
        {test ? <DeleteButton title={t('tests.delete')} onPress={remove} /> : null}
      </Scrolling>
    </PageFrame>
  );
}
