// Every screen that needs an academy: the tabs, and the task screens that open over them.
import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { keepAtHand } from '../../src/device/artwork';
import { CARTOONS } from '../../src/parts/cartoons.js';
import { Upkeep } from '../../src/parts/shell/Upkeep.jsx';

export const unstable_settings = { anchor: '(tabs)' };

export default function AcademyStack() {
  // One that fails here is fetched again when it is shown.
  useEffect(() => void keepAtHand(CARTOONS).catch(console.warn), []);
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <Upkeep />
    </>
  );
}
