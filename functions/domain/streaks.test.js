import { advanceStreak, getActiveStreak } from './streaks.js';

const STREAK = { currentStreak: 4, bestStreak: 4, lastStreakDate: '2027-01-10' };
const NO_STREAK = { currentStreak: 0, bestStreak: 0, lastStreakDate: null };

describe('advanceStreak', () => {
  it.each([
    ['2027-01-09', { currentStreak: 4, bestStreak: 4, lastStreakDate: '2027-01-10' }],
    ['2027-01-10', { currentStreak: 4, bestStreak: 4, lastStreakDate: '2027-01-10' }],
    ['2027-01-11', { currentStreak: 5, bestStreak: 5, lastStreakDate: '2027-01-11' }],
    ['2027-01-12', { currentStreak: 1, bestStreak: 4, lastStreakDate: '2027-01-12' }],
  ])('on %s returns %j', (date, expected) => {
    expect(advanceStreak(STREAK, date)).toEqual(expected);
  });

  it('starts at 1', () => {
    expect(advanceStreak(NO_STREAK, '2027-01-12').currentStreak).toBe(1);
  });

  it('keeps a higher bestStreak', () => {
    expect(advanceStreak({ ...STREAK, bestStreak: 9 }, '2027-01-11').bestStreak).toBe(9);
  });
});

describe('getActiveStreak', () => {
  it.each([
    ['2027-01-09', 4],
    ['2027-01-11', 4],
    ['2027-01-12', 0],
  ])('on %s returns %i', (today, expected) => {
    expect(getActiveStreak(STREAK, today)).toBe(expected);
  });

  it('returns 0 before the first completion', () => {
    expect(getActiveStreak(NO_STREAK, '2027-01-12')).toBe(0);
  });
});
