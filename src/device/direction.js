// Turns the phone's own layout to match the language. It takes a reload.
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { deleteStored, readStored, saveStored } from './storage.js';

const RELOADED_FOR = 'reloadedForRtl';

export const DIRECTION_NEEDS_RELOAD = true;

/** Reloads at most once for each change, even where the phone ignores the request. */
export async function applyDirection(rtl, beforeReload) {
  I18nManager.allowRTL(rtl);
  I18nManager.forceRTL(rtl);
  if (I18nManager.isRTL === rtl) return deleteStored(RELOADED_FOR);
  if ((await readStored(RELOADED_FOR)) === rtl) return undefined;
  await saveStored(RELOADED_FOR, rtl);
  await beforeReload();
  return reloadAppAsync('The direction of writing changed');
}
