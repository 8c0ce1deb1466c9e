// Opens the phone's dialer with a number filled in. The owner presses Call.
import { openURL } from 'expo-linking';
import { Refusal } from '../rules/refusal.js';

export async function callPhone(phone) {
  try {
    await openURL(`tel:${phone.replace(/[^\d+]/g, '')}`);
  } catch (cause) {
    throw new Refusal('noDialer', {}, { cause });
  }
}
