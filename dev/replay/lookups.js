// Finds the records that a step names.
import { readLedger } from '../../src/data/fees/ledger.js';
import { requireRecord } from '../../src/rules/refusal.js';

export async function idNamed(gate, table, name) {
  return requireRecord(
    await gate.connection.first(`SELECT id FROM ${table} WHERE name = ?`, [name]),
  ).id;
}

export function studentOf(gate, step) {
  return idNamed(gate, 'Student', step.student);
}

export async function dueOf(gate, step) {
  const dues = await gate.read(readLedger, await studentOf(gate, step));
  return requireRecord(
    dues.find((due) => due.month === step.month && due.name === (step.name ?? null)),
  ).id;
}
