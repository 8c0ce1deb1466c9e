// The root stack. Until the academy is set up, every link leads to Onboarding.
import { Stack } from 'expo-router';
import { AppRoot } from '@/components/common/AppRoot.jsx';
import { CrashScreen } from '@/components/common/CrashScreen.jsx';
import { useDatabase } from '@/state/database.js';

export const ErrorBoundary = CrashScreen;

export default function RootStack() {
  const hasAcademy = useDatabase((state) => Boolean(state.academy));
  return (
    <AppRoot>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={hasAcademy}>
          <Stack.Screen name="(academy)" />
        </Stack.Protected>
        <Stack.Protected guard={!hasAcademy}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </AppRoot>
  );
}
