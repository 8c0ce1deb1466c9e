// Takes Android's Back for an overlay, before it can leave the screen underneath.
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** The listener added last is asked first, so the overlay on top wins. */
export function useBackKey(onBack) {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => listener.remove();
  }, []);
}
