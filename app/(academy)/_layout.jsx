// Every screen that needs an academy: the tabs, and the task screens that open over them.
import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { BackgroundTasks } from '@/components/common/BackgroundTasks.jsx';
import { guardRoute } from '@/components/pin/RouteGuard.jsx';
import { CARTOONS } from '@/components/students/cartoons.js';
import { preloadImages } from '@/device/images';

export const unstable_settings = { anchor: '(tabs)' };

export default function AcademyLayout() {
  // One that fails here is fetched again when it is shown.
  useEffect(() => void preloadImages(CARTOONS).catch(console.warn), []);
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} screenLayout={guardRoute} />
      <BackgroundTasks />
    </>
  );
}
