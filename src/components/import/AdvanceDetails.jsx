// Asks how and when a spreadsheet's advances were paid. Neither is assumed, since both reach Collection.
import { useLocale } from '@/i18n/useLocale.js';
import { PAYMENT_METHODS } from '@/rules/payments.js';
import { useToday } from '@/state/database.js';
import { AppText, DateTimeField, HStack, PickerField, Surface } from '@/ui/index.js';

export function AdvanceDetails({ total, choices: { advanceMethod, advanceDate }, choose }) {
  const { t, money, method, shortDay } = useLocale();
  const today = useToday();
  const methods = PAYMENT_METHODS.map((value) => ({ value, label: method(value) }));
  return (
    <Surface>
      <AppText kind="heading">{t('import.advances', { amount: money(total) })}</AppText>
      <AppText kind="secondary">{t('import.advancesHint')}</AppText>
      <HStack even>
        <PickerField
          label={t('payments.method')}
          options={[{ value: '', label: t('import.notChosen') }, ...methods]}
          value={advanceMethod}
          onChange={(chosen) => choose(() => ({ advanceMethod: chosen }))}
        />
        <DateTimeField
          label={t('common.date')}
          key={advanceDate ? 'chosen' : 'blank'}
          value={advanceDate || undefined}
          shown={advanceDate ? shortDay(advanceDate) : t('import.notChosen')}
          latest={today}
          onChange={(day) => choose(() => ({ advanceDate: day }))}
        />
      </HStack>
    </Surface>
  );
}
