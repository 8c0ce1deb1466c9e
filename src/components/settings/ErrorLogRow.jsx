// Shares the error log. It appears only once something has gone wrong.
import { useAction } from '@/components/common/actions.js';
import { useLocale } from '@/i18n/useLocale.js';
import { shareErrorLog, useErrorLog } from '@/state/errorLog.js';
import { ListGroup, ListItem } from '@/ui/index.js';

export function ErrorLogRow() {
  const { t } = useLocale();
  const [share] = useAction(shareErrorLog);
  if (useErrorLog((log) => log.entries.length === 0)) return null;
  return (
    <ListGroup>
      <ListItem
        icon="bug-outline"
        title={t('errorLog.share')}
        detail={t('errorLog.hint')}
        onPress={share}
      />
    </ListGroup>
  );
}
