// For screen tests, where a button is found by one of its texts and a list's row has several.
import { screen, waitFor } from '@testing-library/react-native';

/** Waits for the row that has this `title` to hold text that matches `content` too. */
export function expectRow(title, content) {
  return waitFor(() =>
    expect(screen.getByRole('button', { name: title })).toHaveTextContent(content),
  );
}
