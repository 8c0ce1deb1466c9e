// Shows a message in its own language's font and direction, which need not be the app's.
import { Platform, StyleSheet, View } from 'react-native';
import { isRightToLeft } from '@/i18n/locale.js';
import { useAcademy } from '@/state/database.js';
import { usePreferences } from '@/state/preferences.js';
import { AppText, GAP, RADIUS, ThemeProvider, makeStyles, useTheme } from '@/ui/index.js';

export function useMessageLanguage() {
  const appLanguage = usePreferences((preferences) => preferences.language);
  return useAcademy().messageLanguage ?? appLanguage;
}

export function InLanguage({ language, children }) {
  const accent = usePreferences((preferences) => preferences.accent);
  const rtl = isRightToLeft(language);
  const direction = rtl ? 'rtl' : 'ltr';
  return (
    <ThemeProvider mode={useTheme().mode} accent={accent} rtl={rtl}>
      <View dir={direction} style={directions[direction]}>
        {children}
      </View>
    </ThemeProvider>
  );
}

/** A message as the parent will see it. */
export function SpeechBubble({ language, text }) {
  const styles = useStyles();
  return (
    <InLanguage language={language}>
      <View style={styles.bubble}>
        <AppText>{text}</AppText>
      </View>
    </InLanguage>
  );
}

// A browser takes the direction from `dir`, and a phone from the style.
const directions = StyleSheet.create(
  Platform.select({ web: {}, default: { ltr: { direction: 'ltr' }, rtl: { direction: 'rtl' } } }),
);

const useStyles = makeStyles((palette) => ({
  bubble: { padding: GAP.md, borderRadius: RADIUS.md, backgroundColor: palette.wash.good },
}));
