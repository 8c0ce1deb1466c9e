// Writes a message from the records as they stand, opens it, and logs that it was opened.
import dayjs from 'dayjs';
import { readMessageData } from '../data/messages/messageData.js';
import { logOpenedMessage } from '../data/messages/messageLog.js';
import { readCustomTemplates } from '../data/messages/templates.js';
import { readAcademy } from '../data/settings/academy.js';
import { openComposer } from '../device/messenger';
import { defaultTemplate, messageText } from '../i18n/messageText.js';
import { Refusal } from '../rules/refusal.js';
import { runRead, runWrite } from './database.js';
import { getLocale } from './useLocale.js';

/** `subject` is as `readMessageData` takes it. Gives `{ text, students, phone, channel }`. */
export async function readMessage(db, subject) {
  const academy = await readAcademy(db);
  const locale = getLocale(academy.messageLanguage ?? undefined);
  const data = await readMessageData(db, subject);
  const own = await readCustomTemplates(db, locale.language);
  const body = own[subject.kind] ?? defaultTemplate(subject.kind, locale);
  return {
    text: messageText(body, data, { locale, academy }),
    students: data.students,
    phone: data.students[0].phoneKey,
    channel: academy.messageChannel,
  };
}

export async function openMessage(subject) {
  const { students, ...message } = await runRead(readMessage, subject);
  if (!message.phone) throw new Refusal('noPhone');
  const channel = await openComposer(message);
  const studentIds = students.map(({ id }) => id);
  await runWrite(logOpenedMessage, { ...subject, studentIds }, channel, dayjs().format('HH:mm'));
}
