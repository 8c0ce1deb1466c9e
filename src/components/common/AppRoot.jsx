// Starts the app, and shows the screens once their fonts, settings and database are ready.
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { DatabaseErrorScreen } from '@/components/backup/DatabaseErrorScreen.jsx';
import { startDay } from '@/state/clock.js';
import { openAppDatabase, useDatabase } from '@/state/database.js';
import { loadDrafts } from '@/state/drafts.js';
import { loadErrorLog, logAppError } from '@/state/errorLog.js';
import { loadPreferences } from '@/state/preferences.js';
import { loadEntitlement } from '@/state/pro.js';
import { resumeRestore } from '@/state/restore.js';
import { FONTS } from '@/ui/index.js';
import { AppFrame } from './AppFrame.jsx';
import { runAction } from './actions.js';

preventAutoHideAsync();

async function startUp() {
  const loads = [loadErrorLog, loadPreferences, loadEntitlement, loadDrafts];
  await Promise.all([...loads.map(runAction), openAppDatabase()]);
  await runAction(resumeRestore);
  await runAction(startDay);
}

export function AppRoot({ children }) {
  const [started, setStarted] = useState(false);
  // If a font fails to load, the phone's own is used.
  const [fontsLoaded, fontFailure] = useFonts(FONTS);

  const failure = useDatabase((state) => state.failure);

  useEffect(() => void startUp().then(() => setStarted(true)), []);
  useEffect(() => void (fontFailure && logAppError(fontFailure)), [fontFailure]);

  if (!started || !(fontsLoaded || fontFailure)) return null;
  return <AppFrame>{failure ? <DatabaseErrorScreen failure={failure} /> : children}</AppFrame>;
}
