import {
  changeSessionState,
  createTimeSessionDocument,
} from '@focus-buddy-do/functions/domain/timeSessions';
import { startTimerBroadcaster } from './timerBroadcaster';

let sessions;
let isOnline;
let activeMatchIds;
let writeEvent;
let broadcaster;

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

const listEvents = () =>
  writeEvent.mock.calls.map(([event]) => `${event.matchId} ${event.state} ${event.elapsedSec}`);

function startSession(matchId) {
  const id = String(sessions.length);
  const session = createTimeSessionDocument({ id, matchId, startedAt: Date.now() });
  sessions.push({ ...session, taskTitle: 'Read ch. 3' });
  broadcaster.broadcastStateChange();
}

function changeState(state) {
  sessions.push(changeSessionState(sessions.pop(), state, Date.now()));
  broadcaster.broadcastStateChange();
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  sessions = [];
  isOnline = true;
  activeMatchIds = ['first', 'second'];
  writeEvent = jest.fn().mockResolvedValue();
  broadcaster = startTimerBroadcaster({
    getOpenTimer: () => sessions.findLast(({ state }) => state !== 'stopped') ?? null,
    getSession: (sessionId) => sessions[sessionId],
    getServerTime: () => Date.now(),
    isOnline: () => isOnline,
    isMatchActive: (matchId) => activeMatchIds.includes(matchId),
    writeEvent,
  });
});

afterEach(() => jest.useRealTimers());

it('sends a start at once', () => {
  startSession('first');

  expect(writeEvent.mock.calls).toEqual([
    [{ matchId: 'first', taskTitle: 'Read ch. 3', state: 'running', elapsedSec: 0 }],
  ]);
});

it('sends the elapsed time every 5 s', async () => {
  startSession('first');

  await advanceSeconds(14);

  expect(listEvents()).toEqual(['first running 0', 'first running 5', 'first running 10']);
});

it('keeps sending while the session is paused', async () => {
  startSession('first');
  await advanceSeconds(2);

  changeState('paused');
  await advanceSeconds(3);

  expect(listEvents()).toEqual(['first running 0', 'first paused 2', 'first paused 2']);
});

it('sends nothing for a change that keeps the state', async () => {
  startSession('first');

  broadcaster.broadcastStateChange();
  await advanceSeconds(1);

  expect(listEvents()).toEqual(['first running 0']);
});

it('sends a stop once', async () => {
  startSession('first');
  await advanceSeconds(2);

  changeState('stopped');
  await advanceSeconds(20);

  expect(listEvents()).toEqual(['first running 0', 'first stopped 2']);
});

it('sends nothing for a solo session', async () => {
  startSession(null);
  await advanceSeconds(10);
  changeState('stopped');

  expect(listEvents()).toEqual([]);
});

it('sends a stop to the previous match when a session replaces its timer', async () => {
  startSession('first');
  await advanceSeconds(3);

  startSession('second');
  await advanceSeconds(0);

  expect(listEvents()).toEqual(['first running 0', 'first stopped 3', 'second running 0']);
});

it('sends nothing once the match has ended', async () => {
  startSession('first');

  activeMatchIds = [];
  await advanceSeconds(10);

  expect(listEvents()).toEqual(['first running 0']);
});

describe('during a slow write', () => {
  beforeEach(async () => {
    writeEvent.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 12_000)));
    startSession('first');
    await advanceSeconds(7);
  });

  it('starts no second write', () => {
    changeState('paused');

    expect(listEvents()).toEqual(['first running 0']);
  });

  it('follows it with only the last state', async () => {
    changeState('paused');
    changeState('stopped');
    await advanceSeconds(5);

    expect(listEvents()).toEqual(['first running 0', 'first stopped 7']);
  });

  it('follows it with the time at the moment of sending', async () => {
    await advanceSeconds(5);

    expect(listEvents()).toEqual(['first running 0', 'first running 12']);
  });
});

it('sends only the final state of an offline session after reconnecting', async () => {
  isOnline = false;
  startSession('first');
  await advanceSeconds(60);
  changeState('stopped');

  isOnline = true;
  await advanceSeconds(5);

  expect(listEvents()).toEqual(['first stopped 60']);
});

it('retries a stop whose write failed', async () => {
  startSession('first');
  await advanceSeconds(2);

  writeEvent.mockRejectedValueOnce(new Error('unavailable'));
  changeState('stopped');
  await advanceSeconds(20);

  expect(listEvents()).toEqual(['first running 0', 'first stopped 2', 'first stopped 2']);
});

it('sends nothing after it is stopped', async () => {
  startSession('first');

  broadcaster.stopBroadcaster();
  await advanceSeconds(10);

  expect(listEvents()).toEqual(['first running 0']);
});
