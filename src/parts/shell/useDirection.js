// Keeps the phone's direction of writing in step with the language.
import { useEffect, useRef } from 'react';
import { TURNS_BY_RELOADING, faceDirection } from '../../device/direction';
import { closeBooks, useBooks } from '../../state/books.js';
import { useOverlays } from '../../ui/index.js';
import { tryAndTell } from '../attempts.js';

/** A reload would lose a half-filled onboarding or an open question, so it waits for them. */
export function useDirection(rtl) {
  const founded = useBooks((books) => Boolean(books.academy));
  const undisturbed = useOverlays(({ sheet, questions }) => !sheet && questions.length === 0);
  const free = !TURNS_BY_RELOADING || (founded && undisturbed);
  const facing = useRef(null);
  useEffect(() => {
    if (!free || facing.current === rtl) return;
    facing.current = rtl;
    tryAndTell(() => faceDirection(rtl, closeBooks));
  }, [free, rtl]);
}
