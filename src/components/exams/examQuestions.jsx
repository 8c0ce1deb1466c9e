// What the owner is told before an exam's results are shared, or its marks deleted.
import { readExam } from '@/data/exams/exams.js';
import { classesOf, testsOfClass, testsToMark } from '@/rules/exams.js';
import { runRead } from '@/state/database.js';
import { getLocale } from '@/state/locale.js';
import { ListGroup, ListItem, showDialog } from '@/ui/index.js';
import { classLabel } from './classChoice.jsx';

/** Tests by class, each as `describe` writes it. */
function testsByClass(tests, describe) {
  const { list } = getLocale();
  return (
    <ListGroup>
      {classesOf(tests).map(({ id, name }) => (
        <ListItem
          key={id}
          title={classLabel({ name })}
          detail={list(tests.filter(({ classId }) => classId === id).map(describe))}
        />
      ))}
    </ListGroup>
  );
}

/** Whether to go on sharing. It asks only while a subject has no marks at all. */
export async function confirmUnmarked({ examId, classId }) {
  const { t } = getLocale();
  const unmarked = testsToMark(testsOfClass(await runRead(readExam, examId), classId));
  if (unmarked.length === 0) return true;
  return showDialog({
    title: t('exams.unmarkedTitle'),
    body: t('exams.unmarkedBody'),
    content: testsByClass(unmarked, ({ title }) => title),
    choices: [{ title: t('exams.shareAnyway'), value: true }],
  });
}

/** A dialog's `body` and `content`, naming the marks that go with these tests. Null if none do. */
export function marksLostWith(tests) {
  const { t, isolate } = getLocale();
  const marked = tests.filter(({ entered }) => entered > 0);
  if (marked.length === 0) return null;
  return {
    body: t('exams.marksGo'),
    content: testsByClass(
      marked,
      ({ title, entered }) => `${isolate(title)} (${t('students.count', { count: entered })})`,
    ),
  };
}
