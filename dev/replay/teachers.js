// The steps of a written history that concern teachers, and its `teachers` report.
import { createPayout, readTeacherAccounts } from '../../src/data/teachers/accounts.js';
import { createTeacher, updateTeacher } from '../../src/data/teachers/teachers.js';
import { MINOR } from '../../src/rules/money.js';
import { idNamed } from './lookups.js';

export const TEACHER_STEPS = {
  async teacher(gate, { teacher: name, salary, shares: percents }) {
    const shares = [];
    for (const [className, percent] of Object.entries(percents ?? {}))
      shares.push({ classId: await idNamed(gate, 'ClassGroup', className), percent });
    const known = await gate.connection.first('SELECT id FROM Teacher WHERE name = ?', [name]);
    const typed = { name, salary, shares };
    return known ? gate.write(updateTeacher, known.id, typed) : gate.write(createTeacher, typed);
  },
  payTeacher: async (gate, step) =>
    gate.write(createPayout, await idNamed(gate, 'Teacher', step.teacher), step),
};

export async function describeTeachers(db) {
  const accounts = (await readTeacherAccounts(db)).sort((one, other) => one.id - other.id);
  return Object.fromEntries(
    accounts.map(({ name, earned, paid }) => [
      name,
      { earned: earned / MINOR, paid: paid / MINOR },
    ]),
  );
}
