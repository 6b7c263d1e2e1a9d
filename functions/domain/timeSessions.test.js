import { changeSessionState, createTimeSessionDocument, getElapsedSec } from './timeSessions.js';

const session = createTimeSessionDocument({ id: 'session', userId: 'alice', startedAt: 0 });

it('counts whole seconds while running', () => {
  expect(getElapsedSec(session, 90_999)).toBe(90);
});

it('counts no negative time when the clock is behind the start', () => {
  expect(getElapsedSec(session, -5000)).toBe(0);
});

it('counts no time while paused', () => {
  expect(getElapsedSec(changeSessionState(session, 'paused', 60_000), 500_000)).toBe(60);
});

it('continues counting after a resume', () => {
  const pausedSession = changeSessionState(session, 'paused', 60_000);

  expect(getElapsedSec(changeSessionState(pausedSession, 'running', 500_000), 530_000)).toBe(90);
});

it('dates a late stop at the 12-hour deadline', () => {
  expect(changeSessionState(session, 'stopped', 50_000_000)).toMatchObject({
    accumulatedSec: 43_200,
    endedAt: 43_200_000,
  });
});

it('never resumes a stopped session', () => {
  const stoppedSession = changeSessionState(session, 'stopped', 60_000);

  expect(changeSessionState(stoppedSession, 'running', 70_000).state).toBe('stopped');
});
