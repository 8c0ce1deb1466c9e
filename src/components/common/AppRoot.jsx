// Starts the app, and shows the screens once their fonts, settings and database are ready.
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { DatabaseErrorScreen } from '@/components/backup/DatabaseErrorScreen.jsx';
import { prefetchBackupNotice } from '@/components/backup/lastBackup.jsx';
import { useAutomaticCopies } from '@/components/backup/useAutomaticCopies.js';
import { unlessDamaged } from '@/data/backup/damage.js';
import { readHome } from '@/data/home/home.js';
import { runAlone } from '@/state/backupQueue.js';
import { startDay } from '@/state/clock.js';
import { useDatabase } from '@/state/database.js';
import { loadDrafts } from '@/state/drafts.js';
import { loadErrorLog, logAppError } from '@/state/errorLog.js';
import { openRecords } from '@/state/openRecords.js';
import { loadPin } from '@/state/pin.js';
import { loadPreferences } from '@/state/preferences.js';
import { loadEntitlement } from '@/state/pro.js';
import { useProgress } from '@/state/progress.js';
import { resumeRestore } from '@/state/restore.js';
import { prefetchRead } from '@/state/useRead.js';
import { FONTS } from '@/ui/index.js';
import { AppFrame } from './AppFrame.jsx';
import { runAction } from './actions.js';
import { usePreloadForHome } from './preloading.js';
import { useInterruptedPick } from './useInterruptedPick.js';

preventAutoHideAsync();

async function startUp() {
  const loads = [loadErrorLog, loadPreferences, loadPin, loadEntitlement, loadDrafts];
  await Promise.all([...loads.map(runAction), openRecords()]);
  await runAction(resumeRestore);
  // Damage that billing meets is repaired as soon as the app has started, and billed after that.
  await runAction(() => unlessDamaged(startDay()));
  if (useDatabase.getState().academy)
    await Promise.all([prefetchRead(readHome), prefetchBackupNotice()]);
}

export function AppRoot({ children }) {
  const [started, setStarted] = useState(false);
  // If a font fails to load, the phone's own is used.
  const [fontsLoaded, fontFailure] = useFonts(FONTS);
  // An upgrade or a repair shows its progress in an empty frame.
  const showsProgress = useProgress(({ step }) => !started && step !== null);

  useEffect(() => void runAlone(startUp).then(() => setStarted(true)), []);
  usePreloadForHome();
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
