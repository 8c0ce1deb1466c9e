// The total of some days, each method's share and the cash in hand. They can be shared as a message.
import { ReadResult } from '@/components/common/ReadResult.jsx';
import { useAction } from '@/components/common/actions.js';
import { readCollectionTotals } from '@/data/payments/collection.js';
import { shareText } from '@/device/messenger';
import { collectionLines, collectionMessage } from '@/i18n/collectionText.js';
import { useLocale } from '@/i18n/useLocale.js';
import { runRead, useAcademy, useToday } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import { FigureRow, FigureText, HStack, IconOnlyButton, Separator, Surface } from '@/ui/index.js';

export function CollectionTotals({ first, last }) {
  const locale = useLocale();
  const { t, money } = locale;
  const [academy, today] = [useAcademy(), useToday()];
  const result = useRead(readCollectionTotals, { first, last });
  const [share, sharing] = useAction(async () => {
    const totals = await runRead(readCollectionTotals, { first, last });
    await shareText(collectionMessage({ academy, first, last, totals }, locale));
  });
  if (result.error) return <ReadResult result={result} />;
  if (!result.data) return null;

  const { methods, cash } = collectionLines(result.data, locale);
  return (
    <Surface today={first === today}>
      <HStack spread wrap>
        <FigureText kind="hero" label={t('collection.total')} value={money(result.data.total)} />
        {methods.length + cash.length > 0 && (
          <IconOnlyButton
            icon="share-social-outline"
            label={t('collection.share')}
            disabled={sharing}
            onPress={share}
          />
        )}
      </HStack>
      {methods.length > 0 && <Separator />}
      {methods.map(([label, amount], index) => (
        <FigureRow key={index} label={label} value={money(amount)} />
      ))}
      {cash.length > 0 && <Separator />}
      {cash.map(([label, amount], index) => (
        <FigureRow
          key={label}
          label={label}
          value={money(amount)}
          {...(index < cash.length - 1 ? { kind: 'body' } : { tone: amount < 0 ? 'bad' : 'good' })}
        />
      ))}
    </Surface>
  );
}
