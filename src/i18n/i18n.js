// i18next, with every area's text in both languages, and messages to parents in Roman Urdu too.
import { createInstance } from 'i18next';
import { ENGLISH } from './en/index.js';
import romanMessages from './roman/messages.js';
import { URDU } from './ur/index.js';

export const LANGUAGES = ['en', 'ur'];

export const i18n = createInstance();

// Nothing here is HTML; the code that builds documents escapes for itself.
i18n.init({
  lng: 'en',
  fallbackLng: { roman: ['en'], default: [] },
  initAsync: false,
  resources: {},
  interpolation: { escapeValue: false },
});

for (const [language, areas] of Object.entries({ en: ENGLISH, ur: URDU, roman: [romanMessages] })) {
  areas.forEach((area) => i18n.addResourceBundle(language, 'translation', area, true));
}
