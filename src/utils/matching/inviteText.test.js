import {
  createInviteMessage,
  findInviteCode,
  parseInviteLink,
  reduceToInviteCode,
} from './inviteText';

const MESSAGE = createInviteMessage('ABCD2345', 'focusbuddydo://invite/ABCD2345');

describe('findInviteCode', () => {
  it.each([
    ' ab cd-23 45 ',
    'focusbuddydo://invite/abcd2345',
    'My code is ABCD-2345!',
    MESSAGE,
    MESSAGE.replaceAll('\n', ''),
  ])('finds the code in %j', (text) => {
    expect(findInviteCode(text)).toBe('ABCD2345');
  });

  it.each(['', 'ABCD-234', 'ABCD-23456', 'ABCD-2340', 'See you Saturday'])('rejects %j', (text) => {
    expect(findInviteCode(text)).toBeNull();
  });
});

describe('parseInviteLink', () => {
  it('reads a development server link', () => {
    expect(parseInviteLink('exp://127.0.0.1:8081/--/invite/ABCD2345')).toBe('ABCD2345');
  });

  it('ignores the sign-in redirect', () => {
    expect(parseInviteLink('app.focusbuddydo:/oauthredirect?code=ABCD-2345')).toBeNull();
  });
});

describe('reduceToInviteCode', () => {
  it('replaces a pasted message with its code', () => {
    expect(reduceToInviteCode(MESSAGE)).toBe('ABCD-2345');
  });

  it.each(['abc', 'abcd 2345'])('leaves the typed text %j unchanged', (text) => {
    expect(reduceToInviteCode(text)).toBe(text);
  });
});
