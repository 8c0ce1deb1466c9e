// The automatic copies by day, each with what going back to it would lose, and any damaged records.
import { useEffect, useState } from 'react';
import { runAction } from '@/components/common/actions.js';
import { readAddedSince } from '@/data/backup/copies.js';
import { useLocale } from '@/i18n/useLocale.js';
import { COPIES_KEPT } from '@/rules/copies.js';
import { hasUnreadableFiles } from '@/state/backup.js';
import { useBackupLog } from '@/state/backupLog.js';
import { useRead } from '@/state/useRead.js';
import { AppText, ListGroup, ListItem, TitledSection } from '@/ui/index.js';
import { shareDamagedFiles } from './backupActions.jsx';
import { formatBackupTime } from './formatBackupTime.js';
import { goBackToCopy } from './restoreActions.jsx';

const ALSO_LOST = ['students', 'registers', 'tests', 'expenses'];

function describeLoss({ t, money, list, isolate }, copy, added) {
  if (added === null) return isolate(copy.outline.name);
  const payments = t('collection.payments', { count: added.payments });
  const lost = [
    added.payments > 0 && (added.amount ? `${payments} (${money(added.amount)})` : payments),
    ...ALSO_LOST.map(
      (what) => added[what] > 0 && t(`copies.counts.${what}`, { count: added[what] }),
    ),
  ].filter(Boolean);
  return lost.length > 0 ? t('copies.loses', { what: list(lost) }) : t('copies.losesNone');
}

/** `attempt` runs a job, unless the screen has another at work. */
export function CopyList({ attempt }) {
  const locale = useLocale();
  const { t } = locale;
  const automatic = useBackupLog((log) => log.copies);
  const archived = useBackupLog((log) => log.safetyCopies);
  const copies = [...automatic, ...archived.map((copy) => ({ ...copy, reason: 'restore' }))];
  const added = useRead(
    readAddedSince,
    copies.map(({ outline }) => outline),
  );
  const [hasDamaged, setHasDamaged] = useState(false);
  useEffect(() => void runAction(() => hasUnreadableFiles().then(setHasDamaged)), []);

  function detailOf(copy, index) {
    return [
      copy.reason !== 'daily' && t(`copies.before.${copy.reason}`),
      added.current && added.data && describeLoss(locale, copy, added.data[index]),
      copy.irreplaceable && t('copies.irreplaceable'),
    ]
      .filter(Boolean)
      .join('\n');
  }

  return (
    <TitledSection title={t('copies.title')}>
      <AppText kind="secondary">{t('copies.hint', { most: COPIES_KEPT.megabytes })}</AppText>
      {(copies.length > 0 || hasDamaged) && (
        <ListGroup>
          {copies.map((copy, index) => (
            <ListItem
              key={copy.name}
              icon={copy.reason === 'daily' ? 'time-outline' : 'arrow-undo-outline'}
              title={formatBackupTime(locale, copy.madeAt)}
              detail={detailOf(copy, index)}
              onPress={() => attempt(() => goBackToCopy(copy))}
            />
          ))}
          {hasDamaged && (
            <ListItem
              icon="medkit-outline"
              title={t('damage.share')}
              detail={t('damage.shareHint')}
              onPress={() => attempt(shareDamagedFiles)}
            />
          )}
        </ListGroup>
      )}
    </TitledSection>
  );
}
