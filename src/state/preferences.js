// The language, theme, accent and reminders, kept in AsyncStorage. A backup holds them too.
import { getLocales } from 'expo-localization';
import * as v from 'valibot';
import { create } from 'zustand';
import { readStored, saveStored } from '../device/storage.js';
import { LANGUAGES, i18n } from '../i18n/i18n.js';
import { NOTIFICATIONS } from '../rules/notifications.js';

const PREFERENCES = 'preferences';

export const THEMES = ['light', 'dark', 'system'];

function phoneLanguage() {
  return getLocales()[0]?.languageCode === 'ur' ? 'ur' : 'en';
}

function reminderChoice({ defaultTime }) {
  const choice = v.object({ on: v.boolean(), time: v.pipe(v.string(), v.isoTime()) });
  return v.fallback(choice, { on: true, time: defaultTime });
}

const reminderChoices = v.object({
  feeDay: reminderChoice(NOTIFICATIONS.feeDay),
  backup: reminderChoice(NOTIFICATIONS.backup),
});

// Whatever is missing, or unknown to this version, is as on a first run.
const preferencesSchema = v.object({
  language: v.fallback(v.picklist(LANGUAGES), phoneLanguage),
  theme: v.fallback(v.picklist(THEMES), 'system'),
  accent: v.fallback(v.string(), 'navy'),
  reminders: v.fallback(reminderChoices, v.parse(reminderChoices, {})),
});

export const usePreferences = create(() => v.parse(preferencesSchema, {}));

async function applyPreferences(preferences) {
  await i18n.changeLanguage(preferences.language);
  usePreferences.setState(preferences);
}

export async function loadPreferences() {
  await applyPreferences(v.parse(preferencesSchema, { ...(await readStored(PREFERENCES)) }));
}

/** Changes the preferences given, once they are safely stored. */
export async function savePreferences(changes) {
  const preferences = v.parse(preferencesSchema, { ...usePreferences.getState(), ...changes });
  await saveStored(PREFERENCES, preferences);
  await applyPreferences(preferences);
}

/** Takes on a backup's preferences. Its language is taken only by an app that is in English by default. */
export async function restorePreferences({ language, ...others }) {
  const chosen = usePreferences.getState().language !== 'en' || (await readStored(PREFERENCES));
  await savePreferences(chosen || !language ? others : { ...others, language });
}
