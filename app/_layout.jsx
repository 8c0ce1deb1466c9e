// The root stack. Until the academy is set up, every link leads to Onboarding.
import { Stack } from 'expo-router';
import { AppFrame } from '../src/parts/shell/AppFrame.jsx';
import { useBooks } from '../src/state/books.js';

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
