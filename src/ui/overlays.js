// What lies over the screens: one sheet, questions in turn, and a passing confirmation.
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export const useOverlays = create(() => ({ sheet: null, questions: [], snackbar: null }));

let serial = 0;

/** Shows `Content`, which draws a `SheetFrame`, in place of any sheet that is open. */
export function openSheet(Content, props = {}) {
  Keyboard.dismiss();
  useOverlays.setState(({ snackbar }) => ({
    sheet: { key: (serial += 1), Content, props, closing: false },
    // Its button would lie over the sheet's own.
    snackbar: snackbar?.action ? null : snackbar,
  }));
}

export function closeSheet() {
  useOverlays.setState(({ sheet }) => ({ sheet: sheet && { ...sheet, closing: true } }));
}

export function closeAllOverlays() {
  useOverlays.getState().questions.forEach((question) => question.answer());
  useOverlays.setState(useOverlays.getInitialState());
}

/**
 * Asks in a dialog, and gives the `value` of the choice made, or undefined for none. `choices` are
 * `{ title, value, kind }`. `body` is text, `content` any element, and `dismiss` names the way out,
 * a button of `dismissKind`. It also closes, with no choice, when the promise `closesWith` settles.
 */
export function showDialog({ choices = [], closesWith, ...text }) {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const key = (serial += 1);
    function answer(value) {
      useOverlays.setState(({ questions }) => ({
        questions: questions.filter((other) => other.key !== key),
      }));
      resolve(value);
    }
    useOverlays.setState(({ questions }) => ({
      questions: [...questions, { ...text, key, choices, answer }],
    }));
    closesWith?.then(() => answer());
  });
}

/** Whether the owner agrees to lose what they typed. */
export function confirmDiscard(t) {
  return showDialog({
    title: t('common.discardTitle'),
    body: t('common.discardBody'),
    choices: [{ title: t('common.discard'), value: true, kind: 'danger' }],
    dismiss: t('common.keepEditing'),
  });
}

/** Confirms, for a moment, that something was done. `action` is a button, as `{ title, onPress }`. */
export function showSnackbar(text, action) {
  useOverlays.setState({ snackbar: { key: (serial += 1), text, action } });
}
