// The tier in Settings: what the owner has, until when, and Restore purchases.
import { useAction } from '@/components/common/actions.js';
import { useLocale } from '@/i18n/useLocale.js';
import { dayOf } from '@/rules/days.js';
import { FREE_STUDENTS } from '@/rules/pro.js';
import { useEntitlement } from '@/state/pro.js';
import { ListGroup, ListItem } from '@/ui/index.js';
import { openPaywall } from './paywall.js';
import { restorePurchasesAndReport } from './purchaseResult.js';

export function ProStatus() {
  const { t, date } = useLocale();
  const { active, expiresAt, verifiedAt } = useEntitlement();
  const [restore, busy] = useAction(restorePurchasesAndReport);
  return (
    <ListGroup>
      {active ? (
        <ListItem
          icon="star"
          title={expiresAt ? t('pro.until', { date: date(dayOf(expiresAt)) }) : t('pro.forLife')}
          detail={t('pro.checked', { date: date(dayOf(verifiedAt)) })}
        />
      ) : (
        <ListItem
          icon="star-outline"
          title={t('pro.get')}
          detail={t('pro.free', { most: FREE_STUDENTS })}
          onPress={openPaywall}
        />
      )}
      <ListItem
        icon="refresh-outline"
        title={t('pro.restore')}
        detail={busy && t('common.waiting')}
        trail={null}
        disabled={busy}
        onPress={restore}
      />
    </ListGroup>
  );
}
