// In a browser, Escape does for an overlay what Back does on Android.
import { useEffect, useEffectEvent } from 'react';

const listening = [];

export function useBackKey(onBack) {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    const listener = (event) => event.key === 'Escape' && listening.at(-1) === listener && back();
    listening.push(listener);
    document.addEventListener('keyup', listener);
    return () => {
      listening.splice(listening.indexOf(listener), 1);
      document.removeEventListener('keyup', listener);
    };
  }, []);
}
