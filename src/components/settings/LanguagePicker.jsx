// English or Urdu, each under its own name.
import { runAction } from '@/components/common/actions.js';
import { LANGUAGES } from '@/i18n/i18n.js';
import { createLocale } from '@/i18n/locale.js';
import { useLocale } from '@/i18n/useLocale.js';
import { savePreferences } from '@/state/preferences.js';
import { FieldFrame, SegmentedButtons } from '@/ui/index.js';

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({
  value,
  label: createLocale(value).t('common.thisLanguage'),
}));

export function LanguagePicker() {
  const { t, language } = useLocale();
  const label = t('settings.language');
  return (
    <FieldFrame label={label}>
      <SegmentedButtons
        label={label}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(chosen) => runAction(() => savePreferences({ language: chosen }))}
      />
    </FieldFrame>
  );
}
