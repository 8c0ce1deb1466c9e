// What restores have replaced: the safety copies, and any records that would not open.
import { useEffect, useState } from 'react';
import { runAction } from '@/components/common/actions.js';
import { shareFile } from '@/device/files';
import { useLocale } from '@/i18n/useLocale.js';
import { SAFETY_COPIES_KEPT } from '@/rules/backup.js';
import { exportUnreadableFiles, hasUnreadableFiles } from '@/state/backup.js';
import { useBackupLog } from '@/state/backupLog.js';
import { AppText, ListGroup, ListItem, TitledSection } from '@/ui/index.js';
import { formatBackupTime } from './formatBackupTime.js';
import { restoreSafetyCopy } from './restoreActions.jsx';

/** `attempt` runs a job, unless the screen has another at work. */
export function SafetyCopyList({ attempt }) {
  const locale = useLocale();
  const { t, joinDetails, isolate } = locale;
  const copies = useBackupLog((log) => log.safetyCopies);
  const [unreadable, setUnreadable] = useState(false);
  useEffect(() => void runAction(() => hasUnreadableFiles().then(setUnreadable)), []);
  if (copies.length === 0 && !unreadable) return null;

  function summary({ name, students, payments }) {
    const counts = [
      t('students.count', { count: students }),
      t('collection.payments', { count: payments }),
    ];
    return `${isolate(name)}\n${joinDetails(...counts)}`;
  }

  return (
    <TitledSection title={t('restore.safetyCopies')}>
      <AppText kind="secondary">{t('restore.safetyHint', { most: SAFETY_COPIES_KEPT })}</AppText>
      <ListGroup>
        {copies.map((copy) => (
          <ListItem
            key={copy.name}
            icon="arrow-undo-outline"
            title={t('restore.backTo', { when: formatBackupTime(locale, copy.madeAt) })}
            detail={summary(copy.outline)}
            onPress={() => attempt(() => restoreSafetyCopy(copy))}
          />
        ))}
        {unreadable && (
          <ListItem
            icon="medkit-outline"
            title={t('restore.setAside')}
            detail={t('restore.setAsideHint')}
            onPress={() => attempt(() => exportUnreadableFiles().then(shareFile))}
          />
        )}
      </ListGroup>
    </TitledSection>
  );
}
