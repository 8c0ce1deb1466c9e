// Narrows a list to one class. The value is undefined for all of them.
import { useLocale } from '@/i18n/useLocale.js';
import { ChipRow } from '@/ui/index.js';

const EVERY_CLASS = 0;

export function ClassChips({ classes, value, onChange }) {
  const { t } = useLocale();
  if (classes?.length === 0) return null;
  const options = [{ id: EVERY_CLASS, name: t('classes.all') }, ...(classes ?? [])].map(
    ({ id, name }) => ({
      value: id,
      label: name || t('classes.noClass'),
    }),
  );
  return (
    <ChipRow
      label={t('classes.one')}
      options={options}
      value={value ?? EVERY_CLASS}
      onChange={(id) => onChange(id || undefined)}
    />
  );
}
