// Exams for tests to start from.
import { aClass, aStudent, databaseAfter, manyStudents } from './academy.js';

export const aPaper = (className, subject, marks, more) => ({
  do: 'examPaper',
  exam: 'Round 1',
  class: className,
  subject,
  max: 100,
  marks,
  ...more,
});

/** Boys are students 1 to 3, and Girls 4 and 5. */
export const BOYS_AND_GIRLS = [
  aClass('Boys'),
  aClass('Girls'),
  ...['Ali', 'Omar', 'Zia', 'Sana', 'Hira'].map((name, index) =>
    aStudent(name, { classes: [index < 3 ? 'Boys' : 'Girls'], phone: `0300-000000${index + 1}` }),
  ),
];

/** Round 1, with tests 1 to 4 all marked. Hira is first, Ali and Sana second, and Zia sat nothing. */
export function examDatabase(steps = []) {
  return databaseAfter([
    ...BOYS_AND_GIRLS,
    aPaper('Boys', 'Maths', { Ali: 70, Omar: 80, Zia: 'absent' }),
    aPaper('Boys', 'Biology', { Ali: 80, Omar: 'absent', Zia: 'absent' }),
    aPaper('Girls', 'Maths', { Sana: 75, Hira: 90 }),
    aPaper('Girls', 'Biology', { Hira: 69.5 }),
    ...steps,
  ]);
}

const SUBJECTS =
  'Mathematics, Physics, Chemistry, Biology, English, Urdu, Islamiat, Pakistan Studies, Computer Science, Economics, Statistics, Civics, Arabic, History, Geography'.split(
    ', ',
  );

/** One class of `size` in which each student has a quarter of a mark less than the one before. */
export function largeExamDatabase(size, subjects, rounds = ['Round 1']) {
  const students = manyStudents(size);
  const marks = Object.fromEntries(
    students.map(({ student }, index) => [student, 99.75 - index / 4]),
  );
  return databaseAfter([
    aClass(),
    ...students,
    ...rounds.flatMap((exam) =>
      SUBJECTS.slice(0, subjects).map((subject) => aPaper('A', subject, marks, { exam })),
    ),
  ]);
}
