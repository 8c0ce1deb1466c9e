// The sample academy's teachers: some on a share, some on a salary, and some on both.
import { createPayout, readTeacherAccounts } from '../../src/data/teachers/accounts.js';
import { createTeacher } from '../../src/data/teachers/teachers.js';
import { monthOf } from '../../src/rules/days.js';
import { MINOR } from '../../src/rules/money.js';
import { FATHERS, GIRLS, SURNAMES } from './names.js';

const TERMS = [
  { classCount: 1, percent: 40 },
  { classCount: 1, salary: 22_000 },
  { classCount: 2, salary: 8000, percent: 25 },
];

function teacherName(index, language) {
  const firstNames = index % 2 ? GIRLS : FATHERS;
  const first = firstNames.at(-1 - (Math.floor(index / 2) % firstNames.length));
  return `${first[language]} ${SURNAMES[(index * 3 + 6) % SURNAMES.length][language]}`;
}

/** Gives every class a teacher. */
export async function createSampleTeachers({ gate, classes, language }) {
  const untaught = [...classes];
  for (let index = 0; untaught.length > 0; index += 1) {
    const { classCount, salary, percent } = TERMS[index % TERMS.length];
    const shares = untaught.splice(0, classCount).map(({ id }) => ({ classId: id, percent }));
    await createTeacher(gate, { name: teacherName(index, language), salary, shares });
  }
}

/** Pays each teacher what remains of the months before this one. */
export async function paySampleTeachers({ gate }) {
  for (const { id, months, remaining } of await readTeacherAccounts(gate)) {
    const running = months.find(({ month }) => month === monthOf(gate.today))?.earned ?? 0;
    const amount = (remaining - running) / MINOR;
    if (amount > 0) await createPayout(gate, id, { amount, method: id % 3 ? 'bank' : 'wallet_a' });
  }
}
