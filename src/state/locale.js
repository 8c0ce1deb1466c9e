// The app's text and formats in its current language, with the academy's currency and wallet names.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { i18n } from '../i18n/i18n.js';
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

/** The value of `LocaleContext`. */
export function useAppLocale() {
  const { language } = useTranslation(undefined, { i18n }).i18n;
  const labels = useDatabase(useShallow(labelsOf));
  return useMemo(() => createLocale(language, labels), [language, labels]);
}

/** The same outside a component, and optionally in the other language. */
export function getLocale(language = usePreferences.getState().language) {
  return createLocale(language, labelsOf(useDatabase.getState()));
}
