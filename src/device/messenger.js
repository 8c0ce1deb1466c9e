// Opens WhatsApp or the SMS composer with a message filled in. The owner does the sending.
import { openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';
import { Refusal } from '../rules/refusal.js';

function linkFor(channel, phone, text) {
  const body = encodeURIComponent(text);
  if (channel === 'sms') return `sms:${phone}${Platform.OS === 'ios' ? '&' : '?'}body=${body}`;
  return `whatsapp://send?phone=${phone.slice(1)}&text=${body}`;
}

/**
 * `phone` is in international form. Gives the channel that opened, which is SMS where WhatsApp is
 * missing. Each link is simply tried, because `canOpenURL` denies apps that are there.
 */
export async function openComposer({ channel: preferred, phone, text }) {
  let cause;
  for (const channel of new Set([preferred, 'sms'])) {
    try {
      await openURL(linkFor(channel, phone, text));
      return channel;
    } catch (error) {
      cause = error;
    }
  }
  throw new Refusal('noMessenger', {}, { cause });
}

/** Hands a text to the share sheet, from which the owner picks a group. */
export async function shareText(text) {
  await Share.share({ message: text });
}
