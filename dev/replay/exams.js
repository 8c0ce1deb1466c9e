// The `examPaper` step of a written history, and its `exams` report.
import { readExamResults } from '../../src/data/exams/examResults.js';
import { addExamTest, createExam, readExam } from '../../src/data/exams/exams.js';
import { readTest, saveTestMarks, updateTest } from '../../src/data/exams/tests.js';
import { defineWrite } from '../../src/db/jobs.js';
import { subjectKey } from '../../src/rules/exams.js';
import { WAS_ABSENT, marksOutOf } from '../../src/rules/marks.js';
import { requireRecord } from '../../src/rules/refusal.js';

async function findIdByName(db, table, name) {
  return (await db.first(`SELECT id FROM ${table} WHERE name = ?`, [name]))?.id;
}

/** The subject's test in that class, set first if the exam or the subject is new. */
async function findOrSetTest(db, step) {
  const classId = requireRecord(await findIdByName(db, 'ClassGroup', step.class));
  const subject = { title: step.subject, date: db.today, maxMarks: step.max };
  const examId =
    (await findIdByName(db, 'Exam', step.exam)) ??
    (await createExam(db, { name: step.exam, classIds: [classId], subjects: [subject] }));
  const { tests } = await readExam(db, examId);
  const set = tests.find(
    (test) => test.classId === classId && subjectKey(test) === subjectKey(subject),
  );
  return set ?? readTest(db, await addExamTest(db, examId, classId, subject));
}

const saveExamPaper = defineWrite('owner', async (db, step) => {
  const test = await findOrSetTest(db, step);
  const typed = {};
  for (const [name, marks] of Object.entries(step.marks ?? {}))
    typed[requireRecord(await findIdByName(db, 'Student', name))] =
      marks === 'absent' ? WAS_ABSENT : String(marks ?? '');
  // A maximum is raised before its marks are entered, and lowered after.
  await updateTest(db, test.id, { ...test, maxMarks: Math.max(test.maxMarks, step.max) });
  await saveTestMarks(db, test.id, typed);
  await updateTest(db, test.id, { ...test, maxMarks: step.max });
});

export function playExamPaper(gate, step) {
  return gate.write(saveExamPaper, step);
}

export async function describeExams(db) {
  const exams = {};
  for (const { id, name } of await db.all('SELECT id, name FROM Exam ORDER BY id')) {
    const { students } = await readExamResults(db, { examId: id });
    exams[name] = Object.fromEntries(
      students.map(({ result, ...student }) => [
        student.name,
        {
          total: marksOutOf(result.marks, result.maxMarks),
          grade: result.grade,
          inClass: result.position,
          overall: result.overall,
        },
      ]),
    );
  }
  return exams;
}
