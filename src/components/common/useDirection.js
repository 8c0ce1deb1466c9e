// Keeps the phone's direction of writing in step with the language.
import { useEffect, useRef } from 'react';
import { TURNS_BY_RELOADING, faceDirection } from '@/device/direction';
import { useBackupLog } from '@/state/backupLog.js';
import { closeBooks, useBooks } from '@/state/database.js';
import { useLongWork } from '@/state/progress.js';
import { useOverlays } from '@/ui/index.js';
import { tryAndTell } from './actions.js';

/** A reload would lose a half-filled onboarding, an open question or a restore, so it waits. */
export function useDirection(rtl) {
  const founded = useBooks((books) => Boolean(books.academy));
  const undisturbed = useOverlays(({ sheet, questions }) => !sheet && questions.length === 0);
  const idle = useLongWork((work) => work.step === null);
  const followedUp = useBackupLog((log) => log.justRestored === null);
  const free = !TURNS_BY_RELOADING || (founded && undisturbed && idle && followedUp);
  const facing = useRef(null);
  useEffect(() => {
    if (!free || facing.current === rtl) return;
    facing.current = rtl;
    tryAndTell(() => faceDirection(rtl, closeBooks));
  }, [free, rtl]);
}
