import { listFieldsSchema } from './lists.js';

it.each([
  [0, false],
  [1, true],
  [60, true],
  [61, false],
])('the validity of a name of %i characters is %s', (length, expected) => {
  expect(listFieldsSchema.isValidSync({ name: 'a'.repeat(length) })).toBe(expected);
});

it.each([[{}], [{ name: 'Biology', isShared: true }]])('rejects the fields %j', (fields) => {
  expect(listFieldsSchema.isValidSync(fields, { strict: true })).toBe(false);
});
