// What stands around every screen: the language, the theme, the direction of writing and overlays.
import { LocaleProvider } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Platform, View, useColorScheme } from 'react-native';

import { useAutoLock } from '@/components/pin/useAutoLock.js';
import { usePinPrompt } from '@/components/pin/usePinPrompt.jsx';
import { applySystemTheme } from '@/device/systemTheme';
import { LocaleContext } from '@/i18n/useLocale.js';
import { noteActivity } from '@/state/backupQueue.js';
import { useAppLocale } from '@/state/locale.js';
import { usePreferences } from '@/state/preferences.js';
import { COLUMN_WIDTH, OverlayHost, ThemeProvider, makeStyles, useTheme } from '@/ui/index.js';
import { ProgressOverlay } from './ProgressOverlay.jsx';
import { runAction } from './actions.js';
import { useDirection } from './useDirection.js';

export function AppFrame({ children }) {
  const locale = useAppLocale();
  const { theme, accent } = usePreferences();
  const phoneMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = theme === 'system' ? phoneMode : theme;
  useEffect(() => applySystemTheme(theme, mode), [theme, mode]);
  return (
    <LocaleContext value={locale}>
      <ThemeProvider mode={mode} accent={accent} rtl={locale.rtl}>
        <PhoneColumn>{children}</PhoneColumn>
      </ThemeProvider>
    </LocaleContext>
  );
}

function noteTouch() {
  noteActivity();
  return false;
}

function PhoneColumn({ children }) {
  const { palette, rtl } = useTheme();
  const styles = useStyles();
  const direction = rtl ? 'rtl' : 'ltr';

  usePinPrompt();
  useAutoLock();
  useEffect(() => void runAction(() => setBackgroundColorAsync(palette.page)), [palette.page]);
  useEffect(() => void hideAsync(), []);
  return (
    <View style={styles.window}>
      <StatusBar style="light" />
      <PhoneDirection rtl={rtl} />
      <View
        dir={direction}
        role="main"
        onStartShouldSetResponderCapture={noteTouch}
        style={styles.column}
      >
        <LocaleProvider direction={direction}>
          <OverlayHost>
            <ProgressOverlay>{children}</ProgressOverlay>
          </OverlayHost>
        </LocaleProvider>
      </View>
    </View>
  );
}

// Apart from the column, because it follows every sheet, and redrawing the column redraws the app.
function PhoneDirection({ rtl }) {
  useDirection(rtl);
  return null;
}

const useStyles = makeStyles((palette, rtl) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.border },
  column: {
    flex: 1,
    width: '100%',
    backgroundColor: palette.page,
    ...Platform.select({
      web: { maxWidth: COLUMN_WIDTH },
      default: { direction: rtl ? 'rtl' : 'ltr' },
    }),
  },
}));
