// Tells the owner when the phone closed the app while they were picking a file or a folder.
import { router } from 'expo-router';
import { useEffect } from 'react';
import { takeInterruptedPick } from '@/device/picking.js';
import { getLocale } from '@/state/locale.js';
import { showDialog } from '@/ui/index.js';
import { runAction } from './actions.js';

async function explainInterruptedPick() {
  const pick = await takeInterruptedPick();
  if (!pick) return;
  const { t } = getLocale();
  await showDialog({ title: t('picking.lost'), body: t('picking.lostWhy') });
  if (pick.returnTo) router.navigate(pick.returnTo);
}

export function useInterruptedPick() {
  useEffect(() => void runAction(explainInterruptedPick), []);
}
