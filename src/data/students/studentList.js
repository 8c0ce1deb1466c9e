// Students with their balances: one, several, or a searched and filtered list.
import { jsonList } from '../../db/bulk.js';
import { requireRecord } from '../../rules/refusal.js';
import { IS_OVERDUE } from '../fees/overdue.js';
import { readMatchingIds } from './search.js';

/** SQL for the classes and balance of Student `s`. `classNames` is a JSON list. */
export const STUDENT_SQL = {
  classNames: `(SELECT json_group_array(c.name) FROM Enrollment e
    CROSS JOIN ClassGroup c ON c.id = e.classId WHERE e.studentId = s.id)`,
  owes: '(SELECT coalesce(sum(unpaid), 0) FROM OpenDue WHERE studentId = s.id)',
  credit: '(SELECT coalesce(sum(spare), 0) FROM Payment WHERE studentId = s.id AND spare > 0)',
};

const WITH_BALANCE = `
  SELECT s.id, s.name, s.fatherName, s.rollNo, s.phone, s.phoneKey, s.phone2, s.phoneKey2,
    s.photoUri, s.avatarIndex, s.status, s.feeDay,
    ${STUDENT_SQL.classNames} AS classNames, ${STUDENT_SQL.owes} AS owes, ${STUDENT_SQL.credit} AS credit,
    (SELECT coalesce(sum(unpaid), 0) FROM OpenDue WHERE studentId = s.id AND ${IS_OVERDUE}) AS overdue
  FROM Student s`;

/**
 * Students, as `s`, narrowed and ordered by `clauses`. Each has `classNames`, and `owes`, `overdue`
 * and `credit`. Every screen, message and document gets its balances from here.
 */
export async function selectStudents(db, clauses, params = {}) {
  const students = await db.all(`${WITH_BALANCE} ${clauses}`, { ...params, today: db.today });
  return students.map((student) => ({ ...student, classNames: JSON.parse(student.classNames) }));
}

/** In the order they were added. */
export function readStudents(db, studentIds) {
  return selectStudents(db, `WHERE s.id IN ${jsonList('$ids')} ORDER BY s.id`, {
    ids: JSON.stringify(studentIds),
  });
}

/** One student's whole record, with their balance, `classIds` and `monthlyFee`. */
export async function readStudent(db, studentId) {
  const [balance] = await readStudents(db, [studentId]);
  const record = await db.first(
    `SELECT s.*, p.monthlyFee, p.billFrom,
       (SELECT json_group_array(classId) FROM Enrollment WHERE studentId = s.id) AS classIds
     FROM Student s JOIN FeePlan p USING (id) WHERE s.id = ?`,
    [studentId],
  );
  return { ...requireRecord(record), ...balance, classIds: JSON.parse(record.classIds) };
}

const OWING = 'SELECT studentId FROM OpenDue';
const OVERDUE = `${OWING} WHERE ${IS_OVERDUE}`;
const ACTIVE = `s.status = 'active'`;

const CHIPS = {
  all: ACTIVE,
  pending: `${ACTIVE} AND +s.id IN (${OWING}) AND +s.id NOT IN (${OVERDUE})`,
  paid: `${ACTIVE} AND +s.id NOT IN (${OWING})`,
  overdue: `${ACTIVE} AND +s.id IN (${OVERDUE})`,
  left: `s.status = 'left'`,
  // Not a chip: everyone a payment can be taken from, which includes leavers who still owe.
  payers: `(+s.status = 'active' OR +s.id IN (${OWING}))`,
};

/** The first `limit` students under a chip who match `query`, and how many match under each chip. */
export async function searchStudents(db, { chip = 'all', query = '', limit = -1 } = {}) {
  const matches = await readMatchingIds(db, query);
  const params = matches ? { ids: JSON.stringify(matches) } : {};
  const among = matches
    ? 'json_each($ids) AS found CROSS JOIN Student s ON s.id = found.value'
    : 'Student s';
  const owingFirst = chip === 'payers' ? `s.status, s.id NOT IN (${OWING}),` : '';
  const order = matches ? 'found.key' : `${owingFirst} s.nameKey, s.id`;

  const { ids, everyone, active, owing, overdue } = await db.first(
    `SELECT count(*) AS everyone, count(*) FILTER (WHERE ${ACTIVE}) AS active,
       count(*) FILTER (WHERE ${ACTIVE} AND s.id IN (${OWING})) AS owing,
       count(*) FILTER (WHERE ${CHIPS.overdue}) AS overdue,
       (SELECT json_group_array(id)
        FROM (SELECT s.id FROM ${among} WHERE ${CHIPS[chip]} ORDER BY ${order} LIMIT $limit)) AS ids
     FROM ${among}`,
    { ...params, limit, today: db.today },
  );
  return {
    students: await selectStudents(
      db,
      'JOIN json_each($ids) AS shown ON s.id = shown.value ORDER BY shown.key',
      { ids },
    ),
    counts: {
      all: active,
      pending: owing - overdue,
      paid: active - owing,
      overdue,
      left: everyone - active,
    },
  };
}
