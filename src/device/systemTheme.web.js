// Makes what the browser draws for the app follow the app's theme: date pickers and scroll bars.

export function applySystemTheme(theme, mode) {
  document.documentElement.style.colorScheme = mode;
}
