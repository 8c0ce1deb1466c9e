// Schema 2, with a file for each feature. They run in this order.
import { eachWithProgress } from '../../../lib/progress.js';
import { ATTENDANCE_SQL } from './attendance.js';
import { CLASS_PARTS_SQL } from './classParts.js';
import { CLASSES_SQL } from './classes.js';
import { EXAMS_SQL } from './exams.js';
import { FEES_SQL } from './fees.js';
import { HISTORY_SQL } from './history.js';
import { IMPORT_SQL } from './import.js';
import { MESSAGES_SQL } from './messages.js';
import { PAYMENTS_SQL } from './payments.js';
import { addSearchKeys } from './search.js';
import { STUDENTS_SQL } from './students.js';
import { TEACHERS_SQL } from './teachers.js';

const PARTS = [
  STUDENTS_SQL,
  CLASSES_SQL,
  PAYMENTS_SQL,
  FEES_SQL,
  CLASS_PARTS_SQL,
  HISTORY_SQL,
  ATTENDANCE_SQL,
  EXAMS_SQL,
  MESSAGES_SQL,
  TEACHERS_SQL,
  IMPORT_SQL,
];

export async function upgradeToSchema2(connection, report) {
  await eachWithProgress(PARTS, report, (sql) => connection.script(sql));
  await addSearchKeys(connection);
}
