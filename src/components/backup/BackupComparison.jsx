// A backup beside what is on the phone now, with the payments that restoring it would lose.
import { StyleSheet } from 'react-native';
import { useLocale } from '@/i18n/useLocale.js';
import { useBackupLog } from '@/state/backupLog.js';
import { AppText, HStack, Notice, Separator, VStack } from '@/ui/index.js';
import { LostPaymentList } from './LostPaymentList.jsx';
import { formatBackupTime } from './formatBackupTime.js';

const COUNTED = ['students', 'classes', 'payments', 'registers', 'tests', 'expenses'];

export function BackupComparison({ staged, here, lost, unreadable, ownCopy }) {
  const { outline, manifest, missingPhotos } = staged;
  const locale = useLocale();
  const { t, money } = locale;
  const heldBefore = useBackupLog((log) => ownCopy || outline.uuid in log.replacedAcademies);
  const loss = lost?.count > 0 && { count: lost.count, amount: money(lost.total) };
  return (
    <>
      {loss && <Notice tone="bad">{t(unreadable ? 'damage.later' : 'restore.loses', loss)}</Notice>}
      {here && here.uuid !== outline.uuid && !heldBefore ? (
        <Notice tone="warn">{t('restore.otherAcademy')}</Notice>
      ) : null}
      {loss && unreadable && <LostPaymentList lost={lost} />}
      {unreadable && !lost ? <Notice tone="warn">{t('restore.unreadable')}</Notice> : null}
      {unreadable && lost ? (
        <AppText kind="secondary">{t('restore.partlyReadable')}</AppText>
      ) : null}
      {missingPhotos > 0 && (
        <Notice tone="warn">{t('restore.missingPhotos', { count: missingPhotos })}</Notice>
      )}
      <HStack even gap="lg">
        <Side
          side={ownCopy ? 'copy' : 'backup'}
          outline={outline}
          against={here}
          when={formatBackupTime(locale, manifest.madeAt)}
        />
        {here ? <Side side="here" outline={here} when={t('restore.now')} /> : null}
      </HStack>
      {here ? (
        <AppText kind="secondary">{t(loss ? 'restore.canUndo' : 'restore.losesNone')}</AppText>
      ) : null}
      {loss && !unreadable && <LostPaymentList title={t('restore.lostPayments')} lost={lost} />}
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

// The headings take up the slack, so that the two sides' counts stay level.
const styles = StyleSheet.create({ filling: { flexGrow: 1 } });
