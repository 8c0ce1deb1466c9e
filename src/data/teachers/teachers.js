// Teachers and their terms.
import { v4 as uuid } from 'uuid';
import { insertRows, updateRows } from '../../db/bulk.js';
import { defineOwnerRead, defineWrite } from '../../db/jobs.js';
import { groupBy } from '../../lib/lists.js';
import { monthOf } from '../../rules/days.js';
import { parseInput } from '../../rules/inputs.js';
import { Refusal, requireRecord } from '../../rules/refusal.js';
import {
  EMPTY_TERMS,
  NEW_TEACHER,
  checkShares,
  isSameTerms,
  startMonthOf,
  teacherFormValues,
  teacherLeavingSchema,
  teacherSchema,
  termsIn,
} from '../../rules/teachers.js';
import { normalizeText } from '../../rules/text.js';
import { readClass, readClasses } from '../classes/classes.js';

/** Every teacher by name, or only one, each with their `terms`, oldest first. */
export async function selectTeachers(db, teacherId = null) {
  const rows = await db.all(
    `SELECT t.id, t.name, m.fromMonth, m.salary, s.classId, s.percent, c.name AS className, c.deleted AS classDeleted
     FROM Teacher t CROSS JOIN TeacherTerms m ON m.teacherId = t.id
     LEFT JOIN TeacherShare s ON s.termsId = m.id LEFT JOIN ClassGroup c ON c.id = s.classId
     WHERE $teacherId IS NULL OR t.id = $teacherId ORDER BY t.nameKey, m.fromMonth, s.classId`,
    { teacherId },
  );
  return [...groupBy(rows, (row) => row.id)].map(([id, own]) => ({
    id,
    name: own[0].name,
    terms: [...groupBy(own, (row) => row.fromMonth)].map(([fromMonth, shares]) => ({
      fromMonth,
      salary: shares[0].salary,
      shares: shares
        .filter(({ classId }) => classId !== null)
        .map(({ classId, percent, className, classDeleted }) => ({
          classId,
          percent,
          className,
          classDeleted,
        })),
    })),
  }));
}

export const readTeacher = defineOwnerRead(async (db, teacherId) => {
  const teachers = await selectTeachers(db, teacherId);
  return requireRecord(teachers.find(({ id }) => id === teacherId));
});

/** Who teaches a class this month. It says nothing of their pay. */
export async function readClassTeachers(db, classId) {
  const teaches = (teacher) =>
    termsIn(teacher, monthOf(db.today)).shares.some((share) => share.classId === classId);
  return (await selectTeachers(db)).filter(teaches).map(({ id, name }) => ({ id, name }));
}

/** The form's `initial` values, and the `classes` that it offers. */
export const readTeacherForm = defineOwnerRead(async (db, teacherId) => {
  const initial = teacherId
    ? teacherFormValues(await readTeacher(db, teacherId), db.today)
    : NEW_TEACHER;
  const isOffered = ({ id, active }) =>
    active || initial.shares.some(({ classId }) => classId === id);
  return { initial, classes: (await readClasses(db)).filter(isOffered) };
});

/** The terms hold from `start`, and replace any later ones. */
async function saveTerms(db, teacherId, { start, salary, shares }) {
  const fromMonth = startMonthOf(start, db.today);
  const teachers = await selectTeachers(db);
  for (const { classId } of shares) await readClass(db, classId);
  checkShares(
    { fromMonth, shares },
    teachers.filter(({ id }) => id !== teacherId),
  );

  await db.run('DELETE FROM TeacherTerms WHERE teacherId = ? AND fromMonth >= ?', [
    teacherId,
    fromMonth,
  ]);
  const [kept] = await selectTeachers(db, teacherId);
  if (kept && isSameTerms(kept.terms.at(-1), { salary, shares })) return;
  const [{ id: termsId }] = await insertRows(
    db,
    'TeacherTerms',
    [{ teacherId, fromMonth, salary }],
    'RETURNING id',
  );
  await insertRows(
    db,
    'TeacherShare',
    shares.map((share) => ({ termsId, ...share })),
  );
}

async function parseTeacher(db, teacherId, typed) {
  const { name, ...terms } = parseInput(teacherSchema, typed);
  const nameKey = normalizeText(name);
  if (
    await db.first('SELECT 1 FROM Teacher WHERE nameKey = ? AND id IS NOT ?', [nameKey, teacherId])
  )
    throw new Refusal('teacherNameTaken', { field: 'name' });
  return { teacher: { name, nameKey }, terms };
}

/** Gives the new teacher's id. */
export const createTeacher = defineWrite('owner', async (db, typed) => {
  const { teacher, terms } = await parseTeacher(db, null, typed);
  const [{ id }] = await insertRows(db, 'Teacher', [{ ...teacher, uuid: uuid() }], 'RETURNING id');
  await saveTerms(db, id, terms);
  return id;
});

/** This also brings back a teacher who has left. */
export const updateTeacher = defineWrite('owner', async (db, teacherId, typed) => {
  await readTeacher(db, teacherId);
  const { teacher, terms } = await parseTeacher(db, teacherId, typed);
  await updateRows(db, 'Teacher', [{ id: teacherId, ...teacher }]);
  await saveTerms(db, teacherId, terms);
});

export const markTeacherLeft = defineWrite('owner', async (db, teacherId, typed = {}) => {
  await readTeacher(db, teacherId);
  await saveTerms(db, teacherId, { ...EMPTY_TERMS, ...parseInput(teacherLeavingSchema, typed) });
});

export const deleteTeacher = defineWrite('owner', async (db, teacherId) => {
  if (await db.first('SELECT 1 FROM Expense WHERE teacherId = ?', [teacherId]))
    throw new Refusal('teacherHasPayouts');
  await db.run('DELETE FROM Teacher WHERE id = ?', [teacherId]);
});
