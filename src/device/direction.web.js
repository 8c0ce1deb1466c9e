// Turns the page to match the language. A browser needs no reload.

export const DIRECTION_NEEDS_RELOAD = false;

export async function applyDirection(rtl) {
  document.documentElement.dir = rtl ? 'rtl' : 'ltr';
  document.documentElement.lang = rtl ? 'ur' : 'en';
}
