import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import {
  advanceTime,
  createTask,
  createUpdate,
  openSyncedEngine,
  START_TIME_MS,
} from '../../tests/support/testEngine';

let engine;

beforeEach(async () => {
  engine = await openSyncedEngine();
});

describe('with a device clock that is an hour behind', () => {
  const SERVER_TIME_MS = Date.parse('2027-01-12T13:00:00Z');

  beforeEach(() => {
    engine.backend.getServerTime = () => Date.now() + millisecondsInHour;
    return engine.synchronizeClock();
  });

  it('estimates the server time', () => {
    expect(engine.getServerTime()).toBe(SERVER_TIME_MS);
  });

  it('keeps the estimate across an offline restart', async () => {
    await advanceTime();
    engine = await engine.restartEngine();
    engine.backend.isReachable = false;

    await engine.synchronizeClock();

    expect(engine.getServerTime()).toBe(SERVER_TIME_MS);
  });

  it('keeps an estimate that a slow response is consistent with', async () => {
    engine.backend.getServerTime = () => {
      jest.setSystemTime(START_TIME_MS + 4000);
      return SERVER_TIME_MS + 1000;
    };

    await engine.synchronizeClock();

    expect(engine.getServerTime()).toBe(SERVER_TIME_MS + 4000);
  });
});

describe('the age of an edit that is sent an hour after the last contact', () => {
  async function measureEditAge({ deviceTimeAtEdit, deviceTimeAtSending }) {
    jest.setSystemTime(deviceTimeAtEdit);
    await engine.enqueueEdits([createUpdate({ done: true })]);
    jest.setSystemTime(deviceTimeAtSending ?? START_TIME_MS + millisecondsInHour);
    engine.backend.getServerTime = () => START_TIME_MS + millisecondsInHour;
    await engine.sendEdits();
    return Date.now() - engine.backend.batches[0][0].updatedAt;
  }

  it('follows a correct clock', async () => {
    await engine.synchronizeClock();

    expect(await measureEditAge({ deviceTimeAtEdit: START_TIME_MS + 600_000 })).toBe(3_000_000);
  });

  it('is at most that hour if the clock jumps forward after the edit', async () => {
    await engine.synchronizeClock();
    const deviceTimeAtSending = START_TIME_MS + 3 * millisecondsInDay;

    expect(await measureEditAge({ deviceTimeAtEdit: START_TIME_MS, deviceTimeAtSending })).toBe(
      3_600_000,
    );
  });

  it('is at most the age of the change that the device displayed, if the clock was reset', async () => {
    await engine.deliverSnapshot('tasks', [createTask({ updatedAt: START_TIME_MS, revision: 2 })]);

    expect(await measureEditAge({ deviceTimeAtEdit: Date.parse('2010-01-01') })).toBe(3_600_000);
  });
});
