// Code is loaded when it is first used (see metro.config.js). So that the first payment does not
// wait for that, what it needs is loaded while the owner is still looking at Home.
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { FlatList } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { CARTOONS } from '@/components/students/cartoons.js';
import { preloadImages } from '@/device/images';
import { isLandline } from '@/rules/phones.js';

// Long enough for a frame to be drawn, or a tap to be taken, between two loads.
const GAP_MS = 30;

// To name an import is to load it.
const LOADS = [
  () => FlatList,
  () => [Animated.View, useAnimatedStyle, useSharedValue, withSpring],
  () => [ActionSheet, Gesture, GestureDetector],
  () => useForm,
  () => isLandline('+923000000000'),
  () => preloadImages(CARTOONS),
];

export function usePreloading() {
  useEffect(() => {
    let timer;
    function loadInTurn([load, ...rest]) {
      timer = setTimeout(() => {
        load();
        if (rest.length > 0) loadInTurn(rest);
      }, GAP_MS);
    }
    loadInTurn(LOADS);
    return () => clearTimeout(timer);
  }, []);
}
