// Makes the fake phone's storage fail: at a chosen change, and at every one after it.

let fault = null;

/** `kind` is 'stopped', where nothing more is stored, or 'full', where deleting still works. */
export function failAfter(changes, kind) {
  fault = { changes, kind, struck: false };
}

/** Mends the phone, and tells whether the fault ever struck. */
export function endFault() {
  const struck = Boolean(fault?.struck);
  fault = null;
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
