// Shows a message in its own language's font and direction, which need not be the app's.
import { Platform, StyleSheet, View } from 'react-native';
import { isRightToLeft } from '@/i18n/locale.js';
import { useAcademy } from '@/state/database.js';
import { usePreferences } from '@/state/preferences.js';
import { CORNER, GAP, Ink, LookProvider, stylesFrom, useLook } from '@/ui/index.js';

export function useMessageLanguage() {
  const appLanguage = usePreferences((preferences) => preferences.language);
  return useAcademy().messageLanguage ?? appLanguage;
}

export function InLanguage({ language, children }) {
  const accent = usePreferences((preferences) => preferences.accent);
  const rtl = isRightToLeft(language);
  const direction = rtl ? 'rtl' : 'ltr';
  return (
    <LookProvider mode={useLook().mode} accent={accent} rtl={rtl}>
      <View dir={direction} style={directions[direction]}>
        {children}
      </View>
    </LookProvider>
  );
}

/** A message as the parent will see it. */
export function SpeechBubble({ language, text }) {
  const styles = useStyles();
  return (
    <InLanguage language={language}>
      <View style={styles.bubble}>
        <Ink>{text}</Ink>
      </View>
    </InLanguage>
  );
}

// A browser takes the direction from `dir`, and a phone from the style.
const directions = StyleSheet.create(
  Platform.select({ web: {}, default: { ltr: { direction: 'ltr' }, rtl: { direction: 'rtl' } } }),
);

const useStyles = stylesFrom((palette) => ({
  bubble: { padding: GAP.md, borderRadius: CORNER.md, backgroundColor: palette.wash.good },
}));
