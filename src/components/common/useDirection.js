// Keeps the phone's direction of writing in step with the language.
import { useEffect, useRef } from 'react';
import { DIRECTION_NEEDS_RELOAD, applyDirection } from '@/device/direction';
import { useBackupLog } from '@/state/backupLog.js';
import { runAlone } from '@/state/backupQueue.js';
import { closeAppDatabase, useDatabase } from '@/state/database.js';
import { useProgress } from '@/state/progress.js';
import { useOverlays } from '@/ui/index.js';
import { runAction } from './actions.js';

/** A reload would lose a half-filled onboarding, an open question or a restore, so it waits. */
export function useDirection(rtl) {
  const hasAcademy = useDatabase((state) => Boolean(state.academy));
  const undisturbed = useOverlays(({ sheet, questions }) => !sheet && questions.length === 0);
  const idle = useProgress((work) => work.step === null);
  const followedUp = useBackupLog((log) => log.justRestored === null);
  const free = !DIRECTION_NEEDS_RELOAD || (hasAcademy && undisturbed && idle && followedUp);
  const facing = useRef(null);
  useEffect(() => {
    if (!free || facing.current === rtl) return;
    facing.current = rtl;
    runAction(() => applyDirection(rtl, () => runAlone(closeAppDatabase)));
  }, [free, rtl]);
}
