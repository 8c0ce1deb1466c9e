// English or Urdu, each under its own name.
import { tryAndTell } from '@/components/common/actions.js';
import { LANGUAGES, translator } from '@/i18n/i18n.js';
import { prefer } from '@/state/preferences.js';
import { useWords } from '@/state/useLocale.js';
import { Labelled, Segments } from '@/ui/index.js';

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
