// What Home shows of the PIN: the lock in its header, and a request to clear it.
import { runAction, useAction } from '@/components/common/actions.js';
import { useLocale } from '@/i18n/useLocale.js';
import { dayOf } from '@/rules/days.js';
import { pinResetTime } from '@/rules/pin.js';
import {
  cancelPinReset,
  lockApp,
  requireUnlock,
  useHasPin,
  useLocked,
  usePin,
} from '@/state/pin.js';
import { AttentionRow, ListGroup, ListItem, showSnackbar } from '@/ui/index.js';

/** The header's buttons: none until a PIN is set. */
export function useLockActions() {
  const { t } = useLocale();
  const [hasPin, locked] = [useHasPin(), useLocked()];
  return hasPin && !locked
    ? [{ icon: 'lock-open-outline', label: t('pin.lock'), onPress: lockApp }]
    : [];
}

// Backing out leaves nothing undone, so it needs no message.
async function offerUnlock() {
  try {
    await requireUnlock();
  } catch (error) {
    if (error.code !== 'pinNeeded') throw error;
  }
}

/** Stands in place of the academy's totals while they are locked. */
export function LockedTotals() {
  return (
    <ListGroup>
      <ListItem
        icon="lock-closed-outline"
        title={useLocale().t('pin.showTotals')}
        onPress={() => runAction(offerUnlock)}
      />
    </ListGroup>
  );
}

export function PinResetNotice() {
  const { t, dayAndMonth } = useLocale();
  const requestedAt = usePin((state) => state.stored.resetRequestedAt);
  const [cancel] = useAction(async () => {
    await cancelPinReset();
    showSnackbar(t('pin.resetCancelled'));
  });
  if (!requestedAt) return null;
  const text = t('pin.stopClearing', { date: dayAndMonth(dayOf(pinResetTime(requestedAt))) });
  return <AttentionRow tone="bad" icon="key-outline" text={text} onPress={cancel} />;
}
