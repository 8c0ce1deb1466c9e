// Writes a message from the records as they stand, opens it, and logs that it was opened.
import dayjs from 'dayjs';
import { readMessage } from '../data/messages/messageData.js';
import { logOpenedMessage } from '../data/messages/messageLog.js';
import { openComposer } from '../device/messenger';
import { defaultTemplate, messageText, noticeText } from '../i18n/messageText.js';
import { messagePhone } from '../rules/recipients.js';
import { Refusal } from '../rules/refusal.js';
import { runRead, runWrite } from './database.js';
import { getLocale } from './locale.js';

/** Turns what `readMessage` gave into `{ text, phone, channel }`. */
export function composeMessage({ academy, language, data, customTemplate }) {
  const context = { locale: getLocale(language), academy };
  return {
    text: data.notice
      ? noticeText(data.notice, context)
      : messageText(customTemplate ?? defaultTemplate(data.kind, context.locale), data, context),
    phone: messagePhone(data.recipient),
    channel: academy.messageChannel,
  };
}

export async function openMessage(subject) {
  const message = composeMessage(await runRead(readMessage, subject, getLocale().language));
  if (!message.phone) throw new Refusal('noPhone');
  const channel = await openComposer(message);
  await runWrite(logOpenedMessage, subject, channel, dayjs().format('HH:mm'));
}
