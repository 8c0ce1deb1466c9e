// The owner's own message templates, and their choice of language and app.
import { defineWrite } from '../../db/jobs.js';
import { parseInput } from '../../rules/inputs.js';
import { templateSchema } from '../../rules/templates.js';

/** The bodies that the owner has changed in one language, by kind. */
export async function readCustomTemplates(db, language) {
  const rows = await db.all('SELECT kind, body FROM Template WHERE language = ?', [language]);
  return Object.fromEntries(rows.map(({ kind, body }) => [kind, body]));
}

export const saveCustomTemplate = defineWrite('owner', async (db, { kind, language }, typed) => {
  await db.run(
    `INSERT INTO Template (kind, language, body) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET body = excluded.body`,
    [kind, language, parseInput(templateSchema, typed).body],
  );
});

export const deleteCustomTemplate = defineWrite('owner', async (db, { kind, language }) => {
  await db.run('DELETE FROM Template WHERE kind = ? AND language = ?', [kind, language]);
});

/** Null follows the app's language. */
export const updateMessageLanguage = defineWrite('owner', async (db, language) => {
  await db.run('UPDATE Academy SET messageLanguage = ?', [language]);
});

export const updateMessageChannel = defineWrite('owner', async (db, channel) => {
  await db.run('UPDATE Academy SET messageChannel = ?', [channel]);
});
