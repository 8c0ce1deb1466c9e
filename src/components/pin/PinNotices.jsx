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

/** Stands in place of the academy's totals while they are locked. */
export function LockedTotals() {
  return (
    <ListGroup>
      <ListItem
        icon="lock-closed-outline"
        title={useLocale().t('pin.showTotals')}
        onPress={() => runAction(requireUnlock)}
      />
    </ListGroup>
  );
}

export function PinResetNotice() {
  const { t, date } = useLocale();
  const requestedAt = usePin((state) => state.stored.resetRequestedAt);
  const [cancel] = useAction(async () => {
    await cancelPinReset();
    showSnackbar(t('pin.resetCancelled'));
  });
  if (!requestedAt) return null;
  const text = `${t('pin.willClear', { date: date(dayOf(pinResetTime(requestedAt))) })} ${t('pin.tapToStop')}`;
  return <AttentionRow tone="bad" icon="key-outline" text={text} onPress={cancel} />;
}
