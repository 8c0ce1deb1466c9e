// Turns the phone's own layout to match the language. It takes a reload.
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { forget, recall, retain } from './storage.js';

const RELOADED_FOR = 'reloadedForRtl';

export const TURNS_BY_RELOADING = true;

/** Reloads at most once for each change, even where the phone ignores the request. */
export async function faceDirection(rtl, beforeReload) {
  I18nManager.allowRTL(rtl);
  I18nManager.forceRTL(rtl);
  if (I18nManager.isRTL === rtl) return forget(RELOADED_FOR);
  if ((await recall(RELOADED_FOR)) === rtl) return undefined;
  await retain(RELOADED_FOR, rtl);
  await beforeReload();
  return reloadAppAsync('The direction of writing changed');
}
