// Every screen that needs an academy: the tabs, and the task screens that open over them.
import { Stack } from 'expo-router';
import { Upkeep } from '../../src/parts/shell/Upkeep.jsx';

export const unstable_settings = { anchor: '(tabs)' };

export default function AcademyStack() {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <Upkeep />
    </>
  );
}
