// Makes what the phone draws for the app follow the app's theme: dialogs, pickers and the navigation bar.
import { NavigationBar } from 'expo-navigation-bar';
import { Appearance, Platform } from 'react-native';

/** `theme` is the owner's choice, and `mode` what it comes to now. */
export function applySystemTheme(theme, mode) {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : mode);
  // React Native colours the bar only once, at launch. The style is that of its buttons.
  if (Platform.OS === 'android') NavigationBar.setStyle(mode === 'dark' ? 'light' : 'dark');
}
