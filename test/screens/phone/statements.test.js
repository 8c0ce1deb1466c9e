// The connection over expo-sqlite keeps its prepared statements, within a limit.
import { openDatabaseAsync } from 'expo-sqlite';
import { wrapExpoDatabase } from '../../../src/db/expoConnection.js';

const ADD = 'INSERT INTO Note VALUES (?)';

/** `prepared` lists the SQL compiled, and `open` has the statements not yet finalized. */
async function watchedConnection() {
  const database = await openDatabaseAsync(':memory:', {}, '');
  const [prepared, open] = [[], new Set()];
  async function prepareAsync(sql) {
    const statement = {
      ...(await database.prepareAsync(sql)),
      finalizeAsync: async () => open.delete(statement),
    };
    prepared.push(sql);
    open.add(statement);
    return statement;
  }
  const connection = wrapExpoDatabase({ ...database, prepareAsync });
  await connection.script('CREATE TABLE Note (id INTEGER PRIMARY KEY)');
  return { connection, prepared, open };
}

test('a statement is compiled once, and again only after it has failed', async () => {
  const { connection, prepared, open } = await watchedConnection();
  await connection.run(ADD, [1]);
  await connection.run(ADD, [2]);
  expect(prepared).toEqual([ADD]);
  await expect(connection.run(ADD, [2])).rejects.toThrow('UNIQUE');
  expect(open.size).toBe(0);
  expect(await connection.run(ADD, [3])).toBe(1);
  expect(prepared).toEqual([ADD, ADD]);
  await connection.close();
});

test('two runs at once never share a statement, and none is left open at the end', async () => {
  const { connection, prepared, open } = await watchedConnection();
  await connection.run(ADD, [1]);
  await Promise.all([connection.run(ADD, [2]), connection.run(ADD, [3])]);
  expect(prepared).toEqual([ADD, ADD]);
  for (let number = 0; number < 150; number += 1) await connection.first(`SELECT ${number}`);
  expect(open.size).toBe(100);
  await connection.close();
  expect(open.size).toBe(0);
});
