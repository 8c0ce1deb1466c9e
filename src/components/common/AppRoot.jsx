// Starts the app, and shows the screens once their fonts, settings and database are ready.
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { DatabaseErrorScreen } from '@/components/backup/DatabaseErrorScreen.jsx';
import { useAutomaticCopies } from '@/components/backup/useAutomaticCopies.js';
import { useDatabase } from '@/state/database.js';
import { logAppError } from '@/state/errorLog.js';
import { useProgress } from '@/state/progress.js';
import { FONTS } from '@/ui/index.js';
import { AppFrame } from './AppFrame.jsx';
import { startUp } from './startUp.js';
import { useInterruptedPick } from './useInterruptedPick.js';

preventAutoHideAsync();

export function AppRoot({ children }) {
  const [started, setStarted] = useState(false);
  // If a font fails to load, the phone's own is used.
  const [fontsLoaded, fontFailure] = useFonts(FONTS);
  // An upgrade or a repair shows its progress in an empty frame.
  const showsProgress = useProgress(({ step }) => !started && step !== null);

  useEffect(() => void startUp().then(() => setStarted(true)), []);
  useEffect(() => void (fontFailure && logAppError(fontFailure)), [fontFailure]);

  if (!(started || showsProgress) || !(fontsLoaded || fontFailure)) return null;
  return <AppFrame>{started && <StartedApp>{children}</StartedApp>}</AppFrame>;
}

function StartedApp({ children }) {
  const failure = useDatabase((state) => state.failure);
  useAutomaticCopies();
  useInterruptedPick();
  return failure ? <DatabaseErrorScreen failure={failure} /> : children;
}
