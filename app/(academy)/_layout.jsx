// Every screen that needs an academy: the tabs, and the task screens that open over them.
import { Stack } from 'expo-router';
import { BackgroundTasks } from '@/components/common/BackgroundTasks.jsx';
import { usePreloading } from '@/components/common/usePreloading.js';
import { guardRoute } from '@/components/pin/RouteGuard.jsx';

export const unstable_settings = { anchor: '(tabs)' };

export default function AcademyLayout() {
  usePreloading();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} screenLayout={guardRoute} />
      <BackgroundTasks />
    </>
  );
}
