// The payments that a restore would lose, or has lost.
import { useLocale } from '@/i18n/useLocale.js';
import { AppText, ListGroup, ListItem, VStack } from '@/ui/index.js';

export function LostPaymentList({ title, lost: { count, newest } }) {
  const { t, money, shortDay, list, joinDetails } = useLocale();
  return (
    <VStack gap="xs">
      {title ? <AppText kind="label">{title}</AppText> : null}
      <ListGroup>
        {newest.map(({ receiptNo, names, date, amount }) => (
          <ListItem
            key={receiptNo}
            title={list(names) || t('damage.nameUnreadable')}
            detail={joinDetails(
              t('payments.receipt', { number: receiptNo }),
              date && shortDay(date),
            )}
            trail={
              <AppText kind="strong" tone="bad">
                {money(amount)}
              </AppText>
            }
          />
        ))}
      </ListGroup>
      {count > newest.length && (
        <AppText kind="secondary">
          {t('restore.andEarlier', { payments: count - newest.length })}
        </AppText>
      )}
    </VStack>
  );
}
