// Android may close the app behind a picker, and then never says what was picked. A stored note
// is how the next start knows.
import { deleteStored, readStored, saveStored } from './storage.js';

const PICKING = 'picking';

export async function whilePicking(returnTo, pick) {
  // A phone too full to store the note must still be able to pick a memory card.
  await saveStored(PICKING, { returnTo }).catch(console.warn);
  try {
    return await pick();
  } finally {
    await deleteStored(PICKING);
  }
}

/** Gives `{ returnTo }`, once, if the app was closed behind a picker. */
export async function takeInterruptedPick() {
  const note = await readStored(PICKING);
  if (note) await deleteStored(PICKING);
  return note;
}
