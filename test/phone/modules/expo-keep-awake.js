// The screen's time-out, which is held off for as long as a component asks.
import { useEffect } from 'react';

export const screenLock = { holders: 0 };

export function useKeepAwake() {
  useEffect(() => {
    screenLock.holders += 1;
    return () => void (screenLock.holders -= 1);
  }, []);
}
