// The language, theme and accent, kept in AsyncStorage.
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { recall, retain } from '../device/memory.js';
import { translator } from '../i18n/translator.js';

const PREFERENCES = 'preferences';

export const THEMES = ['light', 'dark', 'system'];

function firstRun() {
  const language = getLocales()[0]?.languageCode === 'ur' ? 'ur' : 'en';
  return { language, theme: 'system', accent: 'navy' };
}

export const usePreferences = create(firstRun);

async function adopt(preferences) {
  await translator.changeLanguage(preferences.language);
  usePreferences.setState(preferences);
}

export async function loadPreferences() {
  await adopt({ ...firstRun(), ...(await recall(PREFERENCES)) });
}

/** Changes the preferences given, once they are safely stored. */
export async function prefer(changes) {
  const preferences = { ...usePreferences.getState(), ...changes };
  await retain(PREFERENCES, preferences);
  await adopt(preferences);
}
