import { formatInviteCode, isInviteCode, normalizeInviteCode } from './invites.js';

it.each(['abcd2345', ' AbCd 2345\n', 'ABCD-2345', 'a b c d\u00a02 3 4 5'])(
  'normalizes %j',
  (text) => {
    expect(normalizeInviteCode(text)).toBe('ABCD2345');
  },
);

it.each([
  ['ABCD2345', true],
  ['ABCD234', false],
  ['ABCD23456', false],
  ['ABCD234O', false],
  ['ABC/2345', false],
])('isInviteCode(%j) is %s', (text, expectedResult) => {
  expect(isInviteCode(text)).toBe(expectedResult);
});

it('formats a code in two groups', () => {
  expect(formatInviteCode('ABCD2345')).toBe('ABCD-2345');
});
