// Writes a message from the records as they stand, opens it, and logs that it was opened.
import dayjs from 'dayjs';
import { readMessage } from '../data/messages/messageData.js';
import { logOpenedMessage } from '../data/messages/messageLog.js';
import { openComposer } from '../device/messenger';
import { defaultTemplate, messageText } from '../i18n/messageText.js';
import { Refusal } from '../rules/refusal.js';
import { runRead, runWrite } from './database.js';
import { getLocale } from './locale.js';

/** Turns what `readMessage` gave into `{ text, students, phone, channel }`. */
export function composeMessage({ academy, language, kind, data, customTemplate }) {
  const locale = getLocale(language);
  return {
    text: messageText(customTemplate ?? defaultTemplate(kind, locale), data, { locale, academy }),
    students: data.students,
    phone: data.students[0].phoneKey,
    channel: academy.messageChannel,
  };
}

export async function openMessage(subject) {
  const { students, ...message } = composeMessage(
    await runRead(readMessage, subject, getLocale().language),
  );
  if (!message.phone) throw new Refusal('noPhone');
  const channel = await openComposer(message);
  const studentIds = students.map(({ id }) => id);
  await runWrite(logOpenedMessage, { ...subject, studentIds }, channel, dayjs().format('HH:mm'));
}
