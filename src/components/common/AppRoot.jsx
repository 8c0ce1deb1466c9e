// All that stands around the screens: start-up, the theme, the direction of writing and overlays.
import { useFonts } from 'expo-font';
import { LocaleProvider } from 'expo-router';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform, View, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DatabaseErrorScreen } from '@/components/backup/DatabaseErrorScreen.jsx';
import { i18n } from '@/i18n/i18n.js';
import { isRightToLeft } from '@/i18n/locale.js';
import { openAppDatabase, startDay, useDatabase } from '@/state/database.js';
import { loadPreferences, usePreferences } from '@/state/preferences.js';
import { loadEntitlement } from '@/state/pro.js';
import { resumeRestore } from '@/state/restore.js';
import {
  COLUMN_WIDTH,
  FONTS,
  OverlayHost,
  ThemeProvider,
  makeStyles,
  useTheme,
} from '@/ui/index.js';
import { ProgressOverlay } from './ProgressOverlay.jsx';
import { runAction } from './actions.js';
import { useDirection } from './useDirection.js';

preventAutoHideAsync();

async function startUp() {
  await Promise.all([runAction(loadPreferences), runAction(loadEntitlement), openAppDatabase()]);
  await runAction(resumeRestore);
  await runAction(startDay);
}

export function AppRoot({ children }) {
  const [started, setStarted] = useState(false);
  // If a font fails to load, the phone's own is used.
  const [fontsLoaded, fontFailure] = useFonts(FONTS);
  const { language, theme, accent } = usePreferences();
  const phoneMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const failure = useDatabase((state) => state.failure);

  useEffect(() => void startUp().then(() => setStarted(true)), []);
  useEffect(() => void (fontFailure && console.error(fontFailure)), [fontFailure]);

  if (!started || !(fontsLoaded || fontFailure)) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider
        mode={theme === 'system' ? phoneMode : theme}
        accent={accent}
        rtl={isRightToLeft(language)}
      >
        <PhoneColumn>{failure ? <DatabaseErrorScreen failure={failure} /> : children}</PhoneColumn>
      </ThemeProvider>
    </I18nextProvider>
  );
}

function PhoneColumn({ children }) {
  const { palette, rtl } = useTheme();
  const styles = useStyles();
  const direction = rtl ? 'rtl' : 'ltr';
  useDirection(rtl);
  useEffect(() => void runAction(() => setBackgroundColorAsync(palette.page)), [palette.page]);
  useEffect(() => void hideAsync(), []);
  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style="light" />
      <View dir={direction} role="main" style={styles.column}>
        <LocaleProvider direction={direction}>
          <OverlayHost>
            <ProgressOverlay>{children}</ProgressOverlay>
          </OverlayHost>
        </LocaleProvider>
      </View>
    </GestureHandlerRootView>
  );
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
