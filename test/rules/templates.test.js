// Filling in and checking message templates.
import { parseInput, tryParse } from '../../src/rules/inputs.js';
import { fillPlaceholders, templateSchema, withPlaceholder } from '../../src/rules/templates.js';

function refusalOf(body) {
  return tryParse(() => parseInput(templateSchema, { body })).refusal;
}

test('a name that looks like a placeholder stays as it was typed', () => {
  const values = { student: '{amount} $& $1', amount: 'Rs 5' };
  expect(fillPlaceholders('{student} owes {amount}', values)).toBe('{amount} $& $1 owes Rs 5');
});

test.each(['{name}', '{Student}', '{ amount }', '{constructor}', '{نام}', '{}'])(
  'a template with %s is refused by name',
  (placeholder) => {
    expect(refusalOf(`Dear {father}, ${placeholder}`)).toMatchObject({
      code: 'unknownPlaceholder',
      values: { placeholder },
    });
  },
);

test.each(['{{student}}', '{amount', 'amount}', '{student}}', '{{student}', '}', '{'])(
  'a template with %s is refused, so that no parent is sent a brace',
  (placeholder) => {
    expect(refusalOf(`Dear {father}, ${placeholder} is due ({month})`)).toMatchObject({
      code: 'brokenPlaceholder',
      values: { placeholder },
    });
  },
);

test('placeholders may touch each other and any punctuation', () => {
  expect(refusalOf('{student}{amount}, ({month}): [{accounts}]۔')).toBeUndefined();
});

test('a blank or endless template is refused', () => {
  expect(refusalOf(' \n ').code).toBe('templateEmpty');
  expect(refusalOf('a'.repeat(1001)).code).toBe('tooLong');
});

test('a tapped placeholder goes where the cursor is, over a selection, or else at the end', () => {
  expect(withPlaceholder('Dear ,', 'father', { start: 5 })).toEqual({
    body: 'Dear {father},',
    caret: 13,
  });
  expect(withPlaceholder('Dear sir,', 'father', { start: 5, end: 8 }).body).toBe('Dear {father},');
  expect(withPlaceholder('Dear ', 'father').body).toBe('Dear {father}');
});
