// Opens WhatsApp's web link or the SMS composer in a new tab, with a message filled in.
import { Refusal } from '../rules/refusal.js';

function openTab(address, text) {
  // With 'noopener' a blocked tab could not be told from an opened one, so the tie is cut after.
  const tab = window.open(address + encodeURIComponent(text), '_blank');
  if (!tab) throw new Refusal('tabBlocked');
  tab.opener = null;
}

export async function openComposer({ channel, phone, text }) {
  openTab(channel === 'sms' ? `sms:${phone}?body=` : `https://wa.me/${phone.slice(1)}?text=`, text);
  return channel;
}

/** With no number, WhatsApp asks which chat or group the text is for. */
export async function shareText(text) {
  openTab('https://wa.me/?text=', text);
}
