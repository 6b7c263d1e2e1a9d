import { countCodePoints, createTextSchema, truncateText } from './text.js';

const schema = createTextSchema({ label: 'Name', minLength: 2, maxLength: 3 });

it('counts an emoji as one code point', () => {
  expect(countCodePoints('a📚')).toBe(2);
});

it('truncates without splitting a surrogate pair', () => {
  expect(truncateText('a📚b', 2)).toBe('a📚');
});

it('measures text after trimming', () => {
  expect(schema.validateSync('  ab📚 ')).toBe('ab📚');
});

it('replaces an unpaired surrogate', () => {
  expect(schema.cast('📚\ud83d')).toBe('📚\ufffd');
});

it.each([
  [' a ', 'Name needs at least 2 characters'],
  ['abcd', 'Name can have up to 3 characters'],
])('rejects %j with "%s"', (text, message) => {
  expect(() => schema.validateSync(text, { strict: true })).toThrow(message);
});
