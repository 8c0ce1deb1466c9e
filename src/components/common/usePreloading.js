// Code is loaded when it is first used (see metro.config.js). This loads what is sure to be needed
// while the owner looks at Home, so that the first payment does not wait for it.
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { FlatList, TextInput } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { CARTOONS } from '@/components/students/cartoons.js';
import { preloadImages } from '@/device/images';
import { SheetHost } from '@/ui/SheetHost.jsx';

// Long enough for a frame to be drawn, or a tap to be taken, between two loads.
const GAP_MS = 30;
const AFTER_HOME_MS = 200;

// Mentioning a named import loads it. A default import would load with this file, at start.
const LOADS = [
  () => [FlatList, TextInput],
  () => [useAnimatedStyle, useSharedValue, withSpring],
  () => [SheetHost, Gesture, GestureDetector, GestureHandlerRootView],
  () => useForm,
  () => preloadImages(CARTOONS),
];

export function usePreloading() {
  useEffect(() => {
    let timer = setTimeout(() => loadFrom(0), AFTER_HOME_MS);
    function loadFrom(index) {
      LOADS[index]();
      if (index + 1 < LOADS.length) timer = setTimeout(() => loadFrom(index + 1), GAP_MS);
    }
    return () => clearTimeout(timer);
  }, []);
}
