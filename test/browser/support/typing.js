// Typing as an owner does, for tests that count taps.
import { control, expect } from './app.js';

/** Taps the field, unless it opens `focused`, and types. It must be in view with no scrolling. */
export async function typeInto(page, label, text, { focused = false } = {}) {
  const field = control(page, label, 'textbox');
  await expect(field).toBeInViewport({ ratio: 1 });
  if (!focused) await field.tap();
  await expect(field).toBeFocused();
  await page.keyboard.type(text);
}
