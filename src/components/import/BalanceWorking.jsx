// How one row's balance was worked out from several columns.
import { importText } from '@/i18n/importText.js';
import { useLocale } from '@/i18n/useLocale.js';
import { sumBy } from '@/lib/lists.js';
import { AppText, FigureRow, Separator, Surface } from '@/ui/index.js';

export function BalanceWorking({ row: { working, typed } }) {
  const locale = useLocale();
  const { t, isolate, money } = locale;
  const total = sumBy(working, ({ amount }) => amount);
  return (
    <Surface>
      <AppText kind="strong">{t('import.workingOf', { name: isolate(typed.name) })}</AppText>
      {working.map((step) => (
        <FigureRow
          key={step.at}
          kind="body"
          label={importText(locale).stepName(step)}
          value={money(step.amount)}
        />
      ))}
      <Separator />
      <FigureRow
        label={t(total < 0 ? 'import.meanings.advance' : 'import.meanings.balance')}
        value={money(Math.abs(total))}
        tone={total > 0 ? 'bad' : 'good'}
      />
    </Surface>
  );
}
