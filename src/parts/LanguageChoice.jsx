// English or Urdu, each under its own name.
import { LANGUAGES, translator } from '../i18n/translator.js';
import { prefer } from '../state/preferences.js';
import { useWords } from '../state/useWords.js';
import { Labelled, Segments } from '../ui/index.js';
import { tryAndTell } from './attempts.js';

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({
  value,
  label: translator.t('common.thisLanguage', { lng: value }),
}));

export function LanguageChoice() {
  const { t, language } = useWords();
  const label = t('settings.language');
  return (
    <Labelled label={label}>
      <Segments
        label={label}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(chosen) => tryAndTell(() => prefer({ language: chosen }))}
      />
    </Labelled>
  );
}
