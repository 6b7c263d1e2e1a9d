import { createTimerReminder } from './timerReminder';

const parseTime = (time) => Date.parse(`2027-01-12T${time}Z`);

function createReminder(sessionFields, { task, nowMs = parseTime('10:05') } = {}) {
  const session = {
    userId: 'maya',
    state: 'running',
    firstStartedAt: parseTime('10:00'),
    startedAt: parseTime('10:00'),
    accumulatedSec: 0,
    ...sessionFields,
  };
  return createTimerReminder({ session, task, serverTimeMs: parseTime('10:05'), nowMs });
}

it("triggers when the session reaches the task's estimate", () => {
  expect(createReminder({}, { task: { title: 'Essay', estimateMin: 90 } })).toEqual({
    id: 'timer',
    channelId: 'timer',
    title: 'You focused for 1 h 30 min',
    body: 'Essay · Take a break or keep going.',
    userId: 'maya',
    route: { name: 'Focus' },
    triggerAt: parseTime('11:30'),
  });
});

it('counts the time from before a pause', () => {
  expect(createReminder({ accumulatedSec: 600 }).triggerAt).toBe(parseTime('10:15'));
});

it('converts the target to the time of a device whose clock is ahead', () => {
  expect(createReminder({}, { nowMs: parseTime('13:05') }).triggerAt).toBe(parseTime('13:25'));
});

it.each([
  ['is paused', { state: 'paused' }],
  ['has reached its target', { accumulatedSec: 1200 }],
  ['stops at its 12-hour limit first', { firstStartedAt: Date.parse('2027-01-11T22:10Z') }],
])('returns null for a session that %s', (description, sessionFields) => {
  expect(createReminder(sessionFields)).toBeNull();
});
