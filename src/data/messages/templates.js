// The owner's own message templates, and their choice of language and app.
import { parseInput } from '../../rules/inputs.js';
import { templateSchema } from '../../rules/templates.js';

/** The bodies that the owner has changed in one language, by kind. */
export async function readCustomTemplates(db, language) {
  const rows = await db.all('SELECT kind, body FROM Template WHERE language = ?', [language]);
  return Object.fromEntries(rows.map(({ kind, body }) => [kind, body]));
}

export async function saveCustomTemplate(db, { kind, language }, typed) {
  await db.run(
    `INSERT INTO Template (kind, language, body) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET body = excluded.body`,
    [kind, language, parseInput(templateSchema, typed).body],
  );
}

export async function deleteCustomTemplate(db, { kind, language }) {
  await db.run('DELETE FROM Template WHERE kind = ? AND language = ?', [kind, language]);
}

/** Null follows the app's language. */
export async function updateMessageLanguage(db, language) {
  await db.run('UPDATE Academy SET messageLanguage = ?', [language]);
}

export async function updateMessageChannel(db, channel) {
  await db.run('UPDATE Academy SET messageChannel = ?', [channel]);
}
