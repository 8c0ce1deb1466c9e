// Hands the palette and the direction of writing to every component.
import { NotoNaskhArabic_400Regular as Naskh } from '@expo-google-fonts/noto-naskh-arabic/400Regular';
import { NotoNaskhArabic_700Bold as NaskhBold } from '@expo-google-fonts/noto-naskh-arabic/700Bold';
import { createContext, useContext, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { TYPE, paletteFor } from './tokens.js';

export const FONTS = {
  Naskh,
  NaskhBold,
  Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};

const ThemeContext = createContext(null);

export function ThemeProvider({ mode, accent, rtl, children }) {
  const theme = useMemo(
    () => ({ palette: paletteFor(mode, accent), mode, rtl }),
    [mode, accent, rtl],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Gives `{ palette, mode, rtl }`. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Makes a hook for styles that depend on the theme. They are built once for each theme. */
export function makeStyles(build) {
  const built = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!built.has(theme)) built.set(theme, StyleSheet.create(build(theme.palette, theme.rtl)));
    return built.get(theme);
  };
}

/** The font of one kind of text. Naskh is drawn small, so Urdu is set a point larger. */
export function typeface(kind, rtl) {
  const { size, weight } = TYPE[kind];
  if (rtl) return { fontFamily: weight === '400' ? 'Naskh' : 'NaskhBold', fontSize: size + 1 };
  return { fontSize: size, fontWeight: weight };
}

/** True on a narrow phone or with large text, where a row's controls go under its name. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 340;
}
