// Opens the demo's database, filling it with the sample academy the first time.
import { getLocales } from 'expo-localization';
import { readAcademy } from '../../src/data/settings/academy.js';
import { atomically } from '../../src/db/connection.js';
import { openLiveStore as openUnfilled } from '../../src/db/liveDatabase.js';
import { dayOf } from '../../src/rules/days.js';
import { billing } from '../localPurchases.js';
import { fillSampleAcademy } from '../sample/academy.js';

export async function openLiveStore() {
  const store = await openUnfilled();
  if (await readAcademy(store)) return store;
  const language = getLocales()[0].languageCode === 'ur' ? 'ur' : 'en';
  const db = { ...store, today: dayOf(new Date()) };
  await atomically(store, () => fillSampleAcademy(db, { students: 78, months: 6, language }));
  // An academy of this size would have Pro.
  await billing.purchase('lifetime');
  return store;
}
