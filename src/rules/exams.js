// An exam is a named set of tests, one for each subject and class. A test's title is its subject.
import dayjs from 'dayjs';
import * as v from 'valibot';
import { groupBy } from '../lib/lists.js';
import { shiftDay } from './days.js';
import { LONGEST_NAME, optionalText, refusalToIssue, requiredText } from './inputs.js';
import { findRepeat, rowRule, someIds } from './listInputs.js';
import { testSchema } from './marks.js';
import { normalizeText, westernDigits } from './text.js';

/** As many as a result sheet can print side by side. */
export const MOST_SUBJECTS = 15;

const subjectField = requiredText(LONGEST_NAME, 'subjectMissing');

/** What makes two tests the same subject. */
export function subjectKey({ title }) {
  return normalizeText(title);
}

function findSubjectTwice(subjects) {
  const index = findRepeat(subjects.map(subjectKey));
  return index === -1 ? null : { index, field: 'title', code: 'subjectTwice' };
}

export const subjectSchema = v.object({
  title: subjectField,
  date: testSchema.entries.date,
  maxMarks: testSchema.entries.maxMarks,
});

/** A subject that the exam has already keeps its `key`, so that it can be renamed. */
export const examSchema = v.object({
  name: requiredText(LONGEST_NAME),
  classIds: someIds('classesMissing'),
  subjects: v.pipe(
    v.array(v.object({ ...subjectSchema.entries, key: v.nullish(v.string()) })),
    v.minLength(1, refusalToIssue({ code: 'subjectsMissing' })),
    rowRule(findSubjectTwice),
  ),
});

/** Single tests that become an exam, each under the `title` of its subject. */
export const combinedTestsSchema = v.object({
  name: examSchema.entries.name,
  tests: v.pipe(
    v.array(v.object({ testId: v.number(), title: subjectField })),
    v.minLength(2, refusalToIssue({ code: 'testsMissing' })),
  ),
});

export const remarkSchema = v.object({ text: optionalText(200) });

/** The subjects of these tests, each with the title, date and maximum of its first test. */
export function subjectsOf(tests) {
  return [...groupBy(tests, subjectKey)].map(([key, [{ title, date, maxMarks }]]) => ({
    key,
    title,
    date,
    maxMarks,
  }));
}

/** The classes of these tests, in the order they were made. */
export function classesOf(tests) {
  return [...groupBy(tests, (test) => test.classId)]
    .map(([id, [{ className }]]) => ({ id, name: className }))
    .sort((one, other) => one.id - other.id);
}

export function examFormValues({ name, tests }) {
  return {
    name,
    classIds: classesOf(tests).map(({ id }) => id),
    subjects: subjectsOf(tests).map((subject) => ({
      ...subject,
      maxMarks: String(subject.maxMarks),
    })),
  };
}

/** "Round 2" after "Round 1". A name that does not end in a count suggests none. */
function followingName(name) {
  const [, stem, count] = westernDigits(name).match(/^(.*\D)(\d{1,2})$/) ?? [];
  return stem ? `${stem}${Number(count) + 1}` : '';
}

/** The form of an exam like this one, starting `today`, with its subjects as many days apart. */
export function repeatedExam(exam, today) {
  const { name, classIds, subjects } = examFormValues(exam);
  const days = dayjs(today).diff(exam.firstDate, 'day');
  return {
    name: followingName(name),
    classIds,
    subjects: subjects.map(({ title, maxMarks, date }) => ({
      title,
      maxMarks,
      date: shiftDay(date, days),
    })),
  };
}

/** The tests whose marks are still to enter, class by class. A class with no students has none. */
export function testsToMark(tests) {
  return tests
    .filter(({ entered, students }) => entered === 0 && students > 0)
    .sort((one, other) => one.classId - other.classId);
}

/** An exam's tests in one class, or with no `classId` all of them. */
export function testsOfClass({ tests }, classId) {
  return tests.filter((test) => !classId || test.classId === classId);
}
