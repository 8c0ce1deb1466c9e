// The app's text and formats in its current language, with the academy's currency and wallet names.
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { createLocale } from '../i18n/locale.js';
import { useDatabase } from './database.js';
import { usePreferences } from './preferences.js';

function labelsOf({ academy, today }) {
  return {
    currency: academy?.currency,
    walletA: academy?.walletA,
    walletB: academy?.walletB,
    today,
  };
}

/** See `createLocale`. */
export function useLocale() {
  const language = usePreferences((preferences) => preferences.language);
  const labels = useDatabase(useShallow(labelsOf));
  return useMemo(() => createLocale(language, labels), [language, labels]);
}

/** The same outside a component, and optionally in the other language. */
export function getLocale(language = usePreferences.getState().language) {
  return createLocale(language, labelsOf(useDatabase.getState()));
}
