// Rules for the lists in a form: a choice of several, and rows of fields.
import * as v from 'valibot';
import { parsedBy, refusalToIssue } from './inputs.js';
import { Refusal } from './refusal.js';

/** Ids, of which there must be at least one. */
export function someIds(missing) {
  return parsedBy((ids) => {
    if (ids.length === 0) throw new Refusal(missing);
    return [...new Set(ids)];
  });
}

/** Where the first key that has come before is, or -1. */
export function findRepeat(keys) {
  return keys.findIndex((key, index) => keys.indexOf(key) < index);
}

/** A rule over all the rows. `findFault` gives `{ index, field, code }`, reported beside that field. */
export function rowRule(findFault) {
  return v.rawCheck(({ dataset, addIssue }) => {
    const fault = dataset.issues ? null : findFault(dataset.value);
    if (!fault) return;
    const path = [fault.index, fault.field].map((key) => ({ type: 'unknown', key }));
    addIssue({ message: refusalToIssue(fault), path });
  });
}
