import { getElapsedSec } from '@focus-buddy-do/functions/domain/timeSessions';
import { applyIdleTimeout, applyTimerEvent, INITIAL_PARTNER_STATE } from './partnerTimer';

function receiveEvent(partnerState, fields) {
  const event = { taskTitle: 'Write API tests', state: 'running', ...fields };
  return applyTimerEvent(partnerState, event, event.at);
}

const runningState = receiveEvent(INITIAL_PARTNER_STATE, { elapsedSec: 100, at: 0 });

describe('applyTimerEvent', () => {
  it('counts on from a running event', () => {
    expect(getElapsedSec(runningState.timer, 3000)).toBe(103);
  });

  it.each([4200, 5000, 6900])('keeps the timer when the next event is stamped %i ms', (at) => {
    expect(receiveEvent(runningState, { elapsedSec: 105, at }).timer).toBe(runningState.timer);
  });

  it('does not run backwards when a pause arrives late', () => {
    const { timer } = receiveEvent(runningState, { state: 'paused', elapsedSec: 102, at: 3100 });

    expect(timer).toMatchObject({ state: 'paused', accumulatedSec: 103 });
  });

  it('restarts for a new session on the same task', () => {
    const { timer } = receiveEvent(runningState, { elapsedSec: 0, at: 2000 });

    expect(getElapsedSec(timer, 3000)).toBe(1);
  });

  it('switches to another task at once', () => {
    const { timer } = receiveEvent(runningState, { taskTitle: 'Deploy', elapsedSec: 0, at: 2000 });

    expect(timer.taskTitle).toBe('Deploy');
  });

  it('stays idle when an old write is replayed with a new timestamp', () => {
    const idleState = applyIdleTimeout(runningState, 600_000);

    expect(receiveEvent(idleState, { elapsedSec: 105, at: 600_000 }).timer.state).toBe('idle');
  });

  it('leaves idle with a current event', () => {
    const idleState = applyIdleTimeout(runningState, 600_000);

    const { timer } = receiveEvent(idleState, { elapsedSec: 700, at: 600_000 });

    expect(getElapsedSec(timer, 601_000)).toBe(701);
  });

  it('corrects the time once a second event confirms a missed pause', () => {
    const skippedState = receiveEvent(runningState, { elapsedSec: 105, at: 20_000 });

    const { timer } = receiveEvent(skippedState, { elapsedSec: 110, at: 25_000 });

    expect(getElapsedSec(timer, 25_000)).toBe(110);
  });

  it('never skips a stop', () => {
    const { timer } = receiveEvent(runningState, { state: 'stopped', elapsedSec: 101, at: 20_000 });

    expect(timer.state).toBe('stopped');
  });
});

describe('applyIdleTimeout', () => {
  it('keeps running while the last event is exactly 30 s old', () => {
    expect(applyIdleTimeout(runningState, 30_000).timer.state).toBe('running');
  });

  it('freezes the timer once the last event is older', () => {
    expect(applyIdleTimeout(runningState, 30_001).timer).toMatchObject({
      state: 'idle',
      taskTitle: 'Write API tests',
      accumulatedSec: 130,
    });
  });

  it('measures from an event that only confirmed the timer', () => {
    const confirmedState = receiveEvent(runningState, { elapsedSec: 105, at: 5000 });

    expect(applyIdleTimeout(confirmedState, 34_000).timer.state).toBe('running');
  });

  it.each(['paused', 'stopped'])('adds no time to a %s timer', (state) => {
    const partnerState = receiveEvent(INITIAL_PARTNER_STATE, { state, elapsedSec: 100, at: 0 });

    expect(applyIdleTimeout(partnerState, 31_000).timer).toMatchObject({
      state: 'idle',
      accumulatedSec: 100,
    });
  });
});
