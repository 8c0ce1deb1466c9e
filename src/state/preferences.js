// The language, theme, accent and reminders, kept in AsyncStorage. A backup holds them too.
import { getLocales } from 'expo-localization';
import * as v from 'valibot';
import { create } from 'zustand';
import { recall, retain } from '../device/storage.js';
import { LANGUAGES, translator } from '../i18n/i18n.js';
import { REMINDERS } from '../rules/notifications.js';

const PREFERENCES = 'preferences';

export const THEMES = ['light', 'dark', 'system'];

function phoneLanguage() {
  return getLocales()[0]?.languageCode === 'ur' ? 'ur' : 'en';
}

function reminderChoice({ usualTime }) {
  const choice = v.object({ on: v.boolean(), time: v.pipe(v.string(), v.isoTime()) });
  return v.fallback(choice, { on: true, time: usualTime });
}

const reminderChoices = v.object({
  feeDay: reminderChoice(REMINDERS.feeDay),
  backup: reminderChoice(REMINDERS.backup),
});

// Whatever is missing, or unknown to this version, is as on a first run.
const preferencesShape = v.object({
  language: v.fallback(v.picklist(LANGUAGES), phoneLanguage),
  theme: v.fallback(v.picklist(THEMES), 'system'),
  accent: v.fallback(v.string(), 'navy'),
  reminders: v.fallback(reminderChoices, v.parse(reminderChoices, {})),
});

export const usePreferences = create(() => v.parse(preferencesShape, {}));

async function adopt(preferences) {
  await translator.changeLanguage(preferences.language);
  usePreferences.setState(preferences);
}

export async function loadPreferences() {
  await adopt(v.parse(preferencesShape, { ...(await recall(PREFERENCES)) }));
}

/** Changes the preferences given, once they are safely stored. */
export async function prefer(changes) {
  const preferences = v.parse(preferencesShape, { ...usePreferences.getState(), ...changes });
  await retain(PREFERENCES, preferences);
  await adopt(preferences);
}
