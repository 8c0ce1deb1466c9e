// Makes the fake phone's storage fail or stall: at a chosen change, or at a chosen statement.

import AsyncStorage from '@react-native-async-storage/async-storage';

let fault = null;
let failing = null;
let held = null;

/** `kind` is 'stopped', where nothing more is stored, or 'full', where deleting still works. */
export function failAfter(changes, kind) {
  fault = { changes, kind, struck: false };
}

/** Mends the phone, and tells whether the fault ever struck. */
export function endFault() {
  const struck = Boolean(fault?.struck);
  held?.release();
  [fault, failing, held] = [null, null, null];
  return struck;
}

function countDown(message) {
  if ((fault.changes -= 1) >= 0) return;
  fault.struck = true;
  throw new Error(message);
}

/** For a change that needs no space. */
export function beforeChange() {
  if (fault?.kind === 'stopped') countDown('The app was stopped');
}

export function beforeWrite() {
  if (fault?.kind === 'full') countDown('No space left on device');
  else beforeChange();
}

/** The next statement that matches `pattern` fails, once. */
export function failStatement(pattern, message = 'database or disk is full') {
  failing = { pattern, message };
}

export function beforeStatement(sql, writes) {
  if (writes) beforeWrite();
  if (!failing?.pattern.test(sql)) return;
  const { message } = failing;
  failing = null;
  throw new Error(message);
}

/** The next statement that matches `pattern` is `reached`, and then lasts until `release`. */
export function holdStatement(pattern) {
  held = { pattern, reached: false };
  held.released = new Promise((resolve) => (held.release = resolve));
  return held;
}

export function waitIfHeld(sql) {
  if (!held?.pattern.test(sql)) return undefined;
  held.reached = true;
  return held.released;
}

/** From now on, `failAfter` strikes AsyncStorage as well as files and databases. */
export function failStorageToo() {
  for (const [call, before] of Object.entries({ setItem: beforeWrite, removeItem: beforeChange })) {
    const store = AsyncStorage[call].getMockImplementation();
    AsyncStorage[call].mockImplementation(async (...args) => {
      before();
      return store(...args);
    });
  }
}
