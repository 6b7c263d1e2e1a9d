import { createUserDocument, getPublicProfile, profileChangesSchema } from './profiles.js';

describe('profileChangesSchema', () => {
  it.each([
    ['a 2-character name', { displayName: 'Al' }],
    ['a 30-character name', { displayName: 'a'.repeat(30) }],
    ['no topics', { topics: [] }],
    ['three topics', { topics: ['study', 'work', 'coding'] }],
    ['a removed avatar', { avatarUrl: null }],
    ['a goal of 1', { dailyGoal: 1 }],
  ])('accepts %s', (_, fields) => {
    expect(profileChangesSchema.isValidSync(fields, { strict: true })).toBe(true);
  });

  it.each([
    ['a 31-character name', { displayName: 'a'.repeat(31) }],
    ['four topics', { topics: ['study', 'work', 'coding', 'other'] }],
    ['a repeated topic', { topics: ['study', 'study'] }],
    ['an unknown topic', { topics: ['gaming'] }],
    ['null topics', { topics: null }],
    ['an unknown timezone', { timezone: 'Europe/Atlantis' }],
    ['a remote avatar', { avatarUrl: 'https://example.com/avatar.png' }],
    ['an SVG avatar', { avatarUrl: 'data:image/svg+xml;base64,AAAA' }],
    ['an oversized avatar', { avatarUrl: `data:image/png;base64,${'A'.repeat(40_000)}` }],
    ['a goal of 0', { dailyGoal: 0 }],
    ['a goal of 51', { dailyGoal: 51 }],
    ['a fractional goal', { dailyGoal: 2.5 }],
  ])('rejects %s', (_, fields) => {
    expect(profileChangesSchema.isValidSync(fields, { strict: true })).toBe(false);
  });
});

it('omits private fields from the public profile', () => {
  const fields = { displayName: 'Maya', timezone: 'UTC', topics: ['study'] };
  const user = createUserDocument({ id: 'maya', googleSub: 'subject', fields, createdAt: 0 });

  expect(getPublicProfile(user)).toEqual({
    displayName: 'Maya',
    avatarUrl: null,
    topics: ['study'],
  });
});
