// The error for anything the app declines to do. Screens translate it; nothing else does.

export class Refusal extends Error {
  /**
   * @param {string} code the key of its text, under `refused` in the language files
   * @param {object} values what the wording mentions. `amount`, `month` and `date` get formatted,
   *   and `field` names the form field that the message belongs beside.
   */
  constructor(code, values = {}, options = undefined) {
    super(code, options);
    this.name = 'Refusal';
    this.code = code;
    this.values = values;
  }
}

/** A record that was looked up by its id, which may have been deleted since. */
export function requireRecord(record) {
  if (!record) throw new Refusal('gone');
  return record;
}
