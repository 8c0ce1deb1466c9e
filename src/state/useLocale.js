// The app's wording in its current language, with the academy's currency and wallet names.
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { wordsFor } from '../i18n/locale.js';
import { useBooks } from './database.js';
import { usePreferences } from './preferences.js';

function labelsOf({ academy, today }) {
  return {
    currency: academy?.currency,
    walletA: academy?.walletA,
    walletB: academy?.walletB,
    today,
  };
}

/** See `wordsFor`. */
export function useWords() {
  const language = usePreferences((preferences) => preferences.language);
  const labels = useBooks(useShallow(labelsOf));
  return useMemo(() => wordsFor(language, labels), [language, labels]);
}

/** The same outside a component, and optionally in the other language. */
export function wordsNow(language = usePreferences.getState().language) {
  return wordsFor(language, labelsOf(useBooks.getState()));
}
