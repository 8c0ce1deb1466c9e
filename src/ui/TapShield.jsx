// Stops the second tap of a double tap. For a moment after a press, an unseen square lies under
// the finger, over whatever that press brought there. The rest of the screen works as usual.
import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import { create } from 'zustand';
import { useOverlays } from './overlays.js';
import { makeStyles } from './theme.jsx';
import { TOUCH_TARGET } from './tokens.js';

const SHIELD_MS = 400;
// A sheet or dialog that opens this soon after a tap is taken to be that tap's answer.
const SLOW_ANSWER_MS = 2000;
const REACH = TOUCH_TARGET / 2;

const useShield = create(() => ({ spot: null }));
let lastTap = null;

/** Whether a press should act. If so, its place on the screen is shielded. */
export function acceptTap(event) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses at no place.
  if (!x && !y) return true;
  const { spot } = useShield.getState();
  // On a busy phone the second tap can come before the shield is drawn.
  if (spot && Math.abs(x - spot.x) < REACH && Math.abs(y - spot.y) < REACH) return false;
  lastTap = { x, y, at: performance.now() };
  useShield.setState({ spot: lastTap });
  return true;
}

function shieldSlowAnswer(now, before) {
  const opened =
    (now.sheet && now.sheet.key !== before.sheet?.key) ||
    now.questions.length > before.questions.length;
  if (opened && lastTap && performance.now() - lastTap.at < SLOW_ANSWER_MS)
    useShield.setState({ spot: { ...lastTap } });
}

export function TapShield() {
  const { spot } = useShield();
  const styles = useStyles();
  useEffect(() => useOverlays.subscribe(shieldSlowAnswer), []);
  useEffect(() => {
    const timer = spot && setTimeout(() => useShield.setState({ spot: null }), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  if (!spot) return null;
  const place = { transform: [{ translateX: spot.x - REACH }, { translateY: spot.y - REACH }] };
  return <View collapsable={false} aria-hidden style={[styles.shield, place]} />;
}

const useStyles = makeStyles((palette, rtl) => ({
  shield: {
    top: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    // A tap is measured from the window's left, which a phone calls the end in Urdu.
    ...Platform.select({
      web: { position: 'fixed', left: 0 },
      default: { position: 'absolute', [rtl ? 'end' : 'start']: 0 },
    }),
  },
}));
