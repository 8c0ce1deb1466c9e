// Opens the demo's database, filling it with the sample academy the first time.
import { getLocales } from 'expo-localization';
import { openAcademyGate } from '../../src/data/gate.js';
import { readAcademy } from '../../src/data/settings/academy.js';
import { openLiveDatabase as openUnfilled } from '../../src/db/liveDatabase.js';
import { dayOf } from '../../src/rules/days.js';
import { purchases } from '../localPurchases.js';
import { fillSampleAcademy } from '../sample/academy.js';
import { addSampleLogo } from './logo.js';

export async function openLiveDatabase(upgrade) {
  const connection = await openUnfilled(upgrade);
  if (await readAcademy(connection)) return connection;
  const language = getLocales()[0].languageCode === 'ur' ? 'ur' : 'en';
  const gate = openAcademyGate(connection, () => ({ today: dayOf(new Date()) }));
  await gate.write(fillSampleAcademy, { students: 78, months: 6, language });
  await addSampleLogo(gate);
  // An academy of this size would have Pro.
  await purchases.purchase('lifetime');
  return connection;
}
