// A backup beside what is on the phone now, with the payments that restoring it would lose.
import { StyleSheet } from 'react-native';
import { useLocale } from '@/i18n/useLocale.js';
import { AppText, HStack, ListGroup, ListItem, Notice, Separator, VStack } from '@/ui/index.js';
import { formatBackupTime } from './formatBackupTime.js';

const COUNTED = ['students', 'classes', 'payments', 'registers', 'tests', 'expenses'];

export function BackupComparison({ staged: { outline, manifest }, here, lost, unreadable }) {
  const locale = useLocale();
  const { t, money } = locale;
  return (
    <>
      {lost?.count > 0 && (
        <Notice tone="bad">
          {t('restore.loses', { count: lost.count, amount: money(lost.total) })}
        </Notice>
      )}
      {here && here.uuid !== outline.uuid ? (
        <Notice tone="warn">{t('restore.otherAcademy')}</Notice>
      ) : null}
      {unreadable ? <Notice tone="warn">{t('restore.unreadable')}</Notice> : null}
      <HStack even gap="lg">
        <Side
          side="backup"
          outline={outline}
          against={here}
          when={formatBackupTime(locale, manifest.madeAt)}
        />
        {here ? <Side side="here" outline={here} when={t('restore.now')} /> : null}
      </HStack>
      {here ? (
        <AppText kind="secondary">
          {t(lost.count ? 'restore.canUndo' : 'restore.losesNone')}
        </AppText>
      ) : null}
      {lost?.count > 0 && <LostPayments lost={lost} />}
    </>
  );
}

/** A count below the one it stands `against` is in red. */
function Side({ side, outline, against, when }) {
  const { t } = useLocale();
  const heading = t(`restore.${side}`);
  return (
    <VStack gap="xs" style={styles.filling}>
      <VStack style={styles.filling}>
        <AppText kind="label" tone="brand">
          {heading}
        </AppText>
        <AppText kind="strong" lines={3}>
          {outline.name}
        </AppText>
        <AppText kind="secondary">{when}</AppText>
      </VStack>
      <Separator />
      {COUNTED.map((what) => {
        const label = t(`restore.counted.${what}`);
        return (
          <VStack
            key={what}
            accessible
            role="group"
            aria-label={`${heading}: ${label} ${outline[what]}`}
          >
            <HStack gap="xs" spread>
              <AppText kind="secondary">{label}</AppText>
              <AppText kind="small" tone={outline[what] < against?.[what] ? 'bad' : 'text'}>
                {outline[what]}
              </AppText>
            </HStack>
          </VStack>
        );
      })}
    </VStack>
  );
}

function LostPayments({ lost: { count, newest } }) {
  const { t, money, shortDay, list, joinDetails } = useLocale();
  return (
    <VStack gap="xs">
      <AppText kind="label">{t('restore.lostPayments')}</AppText>
      <ListGroup>
        {newest.map(({ receiptNo, names, date, amount }) => (
          <ListItem
            key={receiptNo}
            title={list(names)}
            detail={joinDetails(t('payments.receipt', { number: receiptNo }), shortDay(date))}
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

// The headings take up the slack, so that the two sides' counts stay level.
const styles = StyleSheet.create({ filling: { flexGrow: 1 } });
