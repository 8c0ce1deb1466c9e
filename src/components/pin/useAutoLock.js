// Locks the app after some minutes away, and carries out a request to clear a forgotten PIN.
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { runAction } from '@/components/common/actions.js';
import { recordPinCleared } from '@/data/history/history.js';
import { awayTooLong } from '@/rules/pin.js';
import { refreshScreens, runWrite, useToday } from '@/state/database.js';
import { clearPinIfDue, lockApp, markClearingRecorded, usePin } from '@/state/pin.js';

export function useAutoLock() {
  const today = useToday();

  useEffect(() => {
    let leftAt = null;
    const listener = AppState.addEventListener('change', (state) => {
      if (state !== 'active') {
        leftAt ??= Date.now();
        return;
      }
      if (leftAt !== null && awayTooLong(leftAt, Date.now())) lockApp();
      leftAt = null;
      runAction(clearPinIfDue);
    });
    return () => listener.remove();
  }, []);

  useEffect(() => void runAction(clearPinIfDue), [today]);
}

/** Has the screens read again as the app locks or unlocks, and puts a cleared PIN in the history. */
export function usePinFollowUp() {
  const clearedBy = usePin((state) => state.stored.clearedBy);
  useEffect(
    () => usePin.subscribe((now, before) => now.locked !== before.locked && refreshScreens()),
    [],
  );
  useEffect(() => {
    if (clearedBy)
      runAction(() => runWrite(recordPinCleared, clearedBy).then(markClearingRecorded));
  }, [clearedBy]);
}
