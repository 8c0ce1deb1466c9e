// The root stack. Until the academy is set up, every link leads to Onboarding.
import { Stack } from 'expo-router';
import { AppFrame } from '@/components/common/AppRoot.jsx';
import { useBooks } from '@/state/database.js';

export default function Qalamdan() {
  const founded = useBooks((books) => Boolean(books.academy));
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={founded}>
          <Stack.Screen name="(academy)" />
        </Stack.Protected>
        <Stack.Protected guard={!founded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}
