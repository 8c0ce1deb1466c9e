// Writes a message from the records as they stand, opens it, and logs that it was opened.
import dayjs from 'dayjs';
import { readMessageFacts } from '../data/messages/messageData.js';
import { noteOpening } from '../data/messages/messageLog.js';
import { readOwnWording } from '../data/messages/templates.js';
import { readAcademy } from '../data/settings/academy.js';
import { openComposer } from '../device/messenger';
import { messageText, standardWording } from '../i18n/messageText.js';
import { Refusal } from '../rules/refusal.js';
import { readBooks, writeBooks } from './database.js';
import { wordsNow } from './useLocale.js';

/** `subject` is as `readMessageFacts` takes it. Gives `{ text, students, phone, channel }`. */
export async function readMessage(db, subject) {
  const academy = await readAcademy(db);
  const words = wordsNow(academy.messageLanguage ?? undefined);
  const facts = await readMessageFacts(db, subject);
  const own = await readOwnWording(db, words.language);
  const body = own[subject.kind] ?? standardWording(subject.kind, words);
  return {
    text: messageText(body, facts, { words, academy }),
    students: facts.students,
    phone: facts.students[0].phoneKey,
    channel: academy.messageChannel,
  };
}

export async function openMessage(subject) {
  const { students, ...message } = await readBooks(readMessage, subject);
  if (!message.phone) throw new Refusal('noPhone');
  const channel = await openComposer(message);
  const studentIds = students.map(({ id }) => id);
  await writeBooks(noteOpening, { ...subject, studentIds }, channel, dayjs().format('HH:mm'));
}
