// The tier in Settings: what the owner has, until when, and Restore purchases.
import { useAttempt } from '@/components/common/actions.js';
import { dayOf } from '@/rules/days.js';
import { FREE_STUDENTS } from '@/rules/pro.js';
import { useEntitlement } from '@/state/pro.js';
import { useWords } from '@/state/useLocale.js';
import { ListLine, Ruled } from '@/ui/index.js';
import { offerPro } from './paywall.js';
import { restoreProAndTell } from './purchaseResult.js';

export function ProStatus() {
  const { t, date } = useWords();
  const { active, expiresAt, verifiedAt } = useEntitlement();
  const [restore, busy] = useAttempt(restoreProAndTell);
  return (
    <Ruled>
      {active ? (
        <ListLine
          icon="star"
          title={expiresAt ? t('pro.until', { date: date(dayOf(expiresAt)) }) : t('pro.forLife')}
          detail={t('pro.checked', { date: date(dayOf(verifiedAt)) })}
        />
      ) : (
        <ListLine
          icon="star-outline"
          title={t('pro.get')}
          detail={t('pro.free', { most: FREE_STUDENTS })}
          onPress={offerPro}
        />
      )}
      <ListLine
        icon="refresh-outline"
        title={t('pro.restore')}
        detail={busy && t('common.waiting')}
        trail={null}
        disabled={busy}
        onPress={restore}
      />
    </Ruled>
  );
}
