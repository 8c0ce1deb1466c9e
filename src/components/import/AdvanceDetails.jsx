// Asks how and when a roster's advances were paid. Neither is assumed, since both reach Collection.
import { PAYMENT_METHODS } from '@/rules/payments.js';
import { useToday } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { Across, ChoiceEntry, Ink, MomentEntry, Slab } from '@/ui/index.js';

export function AdvanceDetails({ total, choices: { advanceMethod, advanceDate }, choose }) {
  const { t, money, method, nearDay } = useWords();
  const today = useToday();
  const methods = PAYMENT_METHODS.map((value) => ({ value, label: method(value) }));
  return (
    <Slab>
      <Ink kind="heading">{t('roster.advances', { amount: money(total) })}</Ink>
      <Ink kind="secondary">{t('roster.advancesHint')}</Ink>
      <Across even>
        <ChoiceEntry
          label={t('payment.method')}
          options={[{ value: '', label: t('roster.notChosen') }, ...methods]}
          value={advanceMethod}
          onChange={(chosen) => choose(() => ({ advanceMethod: chosen }))}
        />
        <MomentEntry
          label={t('common.date')}
          key={advanceDate ? 'chosen' : 'blank'}
          value={advanceDate || undefined}
          shown={advanceDate ? nearDay(advanceDate) : t('roster.notChosen')}
          latest={today}
          onChange={(day) => choose(() => ({ advanceDate: day }))}
        />
      </Across>
    </Slab>
  );
}
