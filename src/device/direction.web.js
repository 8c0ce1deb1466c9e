// Turns the page to match the language. A browser needs no reload.

export const TURNS_BY_RELOADING = false;

export async function faceDirection(rtl) {
  document.documentElement.dir = rtl ? 'rtl' : 'ltr';
  document.documentElement.lang = rtl ? 'ur' : 'en';
}
