// Code is loaded when it is first used (see metro.config.js). These hooks load what is sure to be
// needed while the app would otherwise be waiting. To name an import is to load it.
import { Tabs } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { FlatList, KeyboardAvoidingView, Pressable, ScrollView, TextInput } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { CARTOONS } from '@/components/students/cartoons.js';
import { preloadImages } from '@/device/images';
import { AppText, OverlayHost, PageFrame } from '@/ui/index.js';

// Long enough for a frame to be drawn, or a tap to be taken, between two loads.
const GAP_MS = 30;
const AFTER_HOME_MS = 200;

const FOR_HOME = [
  () => [AppText, OverlayHost, PageFrame, KeyboardAvoidingView, Pressable, ScrollView],
  () => Tabs,
];

const FOR_LATER = [
  () => [FlatList, TextInput],
  () => [Animated.View, useAnimatedStyle, useSharedValue, withSpring],
  () => [ActionSheet, Gesture, GestureDetector, GestureHandlerRootView],
  () => useForm,
  () => preloadImages(CARTOONS),
];

/** Gives a way to stop. */
function loadInTurn(loads, firstAfterMs = GAP_MS) {
  let timer;
  function loadFrom(index) {
    if (index === loads.length) return;
    timer = setTimeout(
      () => {
        loads[index]();
        loadFrom(index + 1);
      },
      index === 0 ? firstAfterMs : GAP_MS,
    );
  }
  loadFrom(0);
  return () => clearTimeout(timer);
}

/** For while the database opens. */
export function usePreloadForHome() {
  useEffect(() => loadInTurn(FOR_HOME), []);
}

/** For while the owner looks at Home, so that the first payment does not wait. */
export function usePreloadForLater() {
  useEffect(() => loadInTurn(FOR_LATER, AFTER_HOME_MS), []);
}
