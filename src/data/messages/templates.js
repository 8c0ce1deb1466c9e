// The owner's own wording for messages, and their choice of language and app.
import { accept } from '../../rules/inputs.js';
import { templateEntry } from '../../rules/templates.js';

/** The bodies that the owner has changed in one language, by kind. */
export async function readOwnWording(db, language) {
  const rows = await db.all('SELECT kind, body FROM Template WHERE language = ?', [language]);
  return Object.fromEntries(rows.map(({ kind, body }) => [kind, body]));
}

export async function keepWording(db, { kind, language }, typed) {
  await db.run(
    `INSERT INTO Template (kind, language, body) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET body = excluded.body`,
    [kind, language, accept(templateEntry, typed).body],
  );
}

export async function resetWording(db, { kind, language }) {
  await db.run('DELETE FROM Template WHERE kind = ? AND language = ?', [kind, language]);
}

/** Null follows the app's language. */
export async function chooseMessageLanguage(db, language) {
  await db.run('UPDATE Academy SET messageLanguage = ?', [language]);
}

export async function chooseMessageChannel(db, channel) {
  await db.run('UPDATE Academy SET messageChannel = ?', [channel]);
}
