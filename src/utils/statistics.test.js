import {
  getAverageRate,
  getCompletionPoints,
  getCompletionRate,
  getStreakDays,
  getWeekDays,
} from './statistics';

const today = '2027-01-12';

describe('getCompletionRate', () => {
  it.each([
    { dailyGoal: 3, dueCount: 5, doneCount: 2, expected: 0.4 },
    { dailyGoal: 3, dueCount: 0, doneCount: 4, expected: 1 },
    { dailyGoal: 4, dueCount: 2, doneCount: 1, expected: 0.25 },
  ])(
    'is $expected for goal $dailyGoal, $dueCount due, $doneCount done',
    ({ expected, ...stats }) => {
      expect(getCompletionRate(stats)).toBe(expected);
    },
  );
});

describe('getCompletionPoints', () => {
  const stats = { doneCount: 2, dueCount: 0, dailyGoal: 2 };
  const getPoints = (overrides) =>
    getCompletionPoints({
      statsByDate: { '2027-01-11': stats, [today]: stats },
      today,
      joinDate: '2025-01-01',
      dailyGoal: 4,
      dueTodayCount: 0,
      ...overrides,
    });

  it('starts 29 days before today', () => {
    expect(getPoints()[0].date).toBe('2026-12-14');
  });

  it('omits the dates before the account existed', () => {
    expect(getPoints({ joinDate: '2027-01-10' })).toHaveLength(3);
  });

  it('keeps the stored goal for a past date', () => {
    expect(getPoints().at(-2).rate).toBe(1);
  });

  it('uses the current goal for today', () => {
    expect(getPoints().at(-1).rate).toBe(0.5);
  });

  it('uses the current due count for today', () => {
    expect(getPoints({ dueTodayCount: 8 }).at(-1).rate).toBe(0.25);
  });

  it('counts a date without activity as 0 in the average', () => {
    expect(getAverageRate(getPoints({ joinDate: '2027-01-10' }))).toBe(0.5);
  });
});

it('marks a streak date whose only task was reopened', () => {
  const statsByDate = { [today]: { doneCount: 0, countsForStreak: true } };

  expect(getStreakDays({ statsByDate, today }).at(-1)).toEqual({
    date: today,
    countsForStreak: true,
  });
});

it.each([
  [0, '2027-01-10'],
  [1, '2027-01-11'],
  [6, '2027-01-09'],
])('starts the week of weekStartsOn %i on %s', (weekStartsOn, expectedDate) => {
  expect(getWeekDays({ statsByDate: {}, today, weekStartsOn })[0].date).toBe(expectedDate);
});
