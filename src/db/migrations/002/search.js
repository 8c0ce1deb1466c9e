// Schema 2: students are searched word by word, and by how their names sound.
import { searchKeysOf } from '../../../lib/searchKeys.js';
import { updateRows } from '../../bulk.js';

// The keys hold nothing of their own, so they are always made as today's search expects them.
export async function addSearchKeys(connection) {
  await connection.script(`ALTER TABLE Student ADD COLUMN soundKey TEXT NOT NULL DEFAULT ''`);
  const { sql: touchTrigger } = await connection.first(
    `SELECT sql FROM sqlite_schema WHERE name = 'Student_touched'`,
  );
  await connection.script('DROP TRIGGER Student_touched');
  const students = await connection.all('SELECT id, searchKey FROM Student');
  await updateRows(
    connection,
    'Student',
    students.map(({ id, searchKey }) => {
      const [name, fatherName = '', rollNo = ''] = searchKey.split('\n');
      return { id, ...searchKeysOf(name, fatherName, rollNo) };
    }),
  );
  await connection.script(touchTrigger);
}
