import { deriveCopyId, deriveNextOccurrenceId, documentIdSchema, uuidSchema } from './ids.js';

it('derives a stable copy id', () => {
  expect(deriveCopyId('task', 'alice')).toBe('d3844fc0-6750-5cd4-919f-ba7795f6d0d0');
});

it('derives a stable next occurrence id', () => {
  expect(deriveNextOccurrenceId('task')).toBe('2ff26dbe-d5aa-56cb-9c8d-051c8a35635e');
});

it.each([
  ['0b9f4c1e-7a52-4d38-8c06-5e1f2a3b4c5d', true],
  ['0B9F4C1E-7A52-4D38-8C06-5E1F2A3B4C5D', false],
  ['', false],
])('uuidSchema validity of %j is %s', (id, expected) => {
  expect(uuidSchema.isValidSync(id)).toBe(expected);
});

it.each([
  ['aB3_x-9', true],
  ['users/alice', false],
  ['__name__', false],
  ['..', false],
  ['', false],
])('documentIdSchema validity of %j is %s', (id, expected) => {
  expect(documentIdSchema.isValidSync(id)).toBe(expected);
});
