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

const Look = createContext(null);

export function LookProvider({ mode, accent, rtl, children }) {
  const look = useMemo(
    () => ({ palette: paletteFor(mode, accent), mode, rtl }),
    [mode, accent, rtl],
  );
  return <Look value={look}>{children}</Look>;
}

/** Gives `{ palette, mode, rtl }`. */
export function useLook() {
  return useContext(Look);
}

/** Makes a hook for styles that depend on the look. They are built once for each look. */
export function stylesFrom(build) {
  const built = new WeakMap();
  return function useStyles() {
    const look = useLook();
    if (!built.has(look)) built.set(look, StyleSheet.create(build(look.palette, look.rtl)));
    return built.get(look);
  };
}

/** The font of one kind of text. Naskh is drawn small, so Urdu is set a point larger. */
export function typeface(kind, rtl) {
  const { size, weight } = TYPE[kind];
  if (rtl) return { fontFamily: weight === '400' ? 'Naskh' : 'NaskhBold', fontSize: size + 1 };
  return { fontSize: size, fontWeight: weight };
}

/** True on a narrow phone or with large text, where a row's controls go under its name. */
export function useCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 340;
}
