import { startClockTicks } from './clockTicks';

let offsetMs;
let tickTimes;
let stopTicks;

beforeEach(() => {
  jest.useFakeTimers({ now: 100_000 });
  offsetMs = 0;
  tickTimes = [];
  stopTicks = startClockTicks({
    getTime: () => Date.now() + offsetMs,
    originMs: 250,
    onTick: (timeMs) => tickTimes.push(timeMs),
  });
});

afterEach(() => jest.useRealTimers());

it('ticks at each whole second after originMs', () => {
  jest.advanceTimersByTime(2500);

  expect(tickTimes).toEqual([100_000, 100_250, 101_250, 102_250]);
});

it('returns to the whole second after a late tick', () => {
  offsetMs = 400;

  jest.advanceTimersByTime(1000);

  expect(tickTimes).toEqual([100_000, 100_650, 101_250]);
});

it('reports no earlier time after a small backward correction', () => {
  offsetMs = -1500;

  jest.advanceTimersByTime(3000);

  expect(tickTimes).toEqual([100_000, 100_250, 101_250]);
});

it('follows a large backward correction', () => {
  offsetMs = -60_000;

  jest.advanceTimersByTime(250);

  expect(tickTimes).toEqual([100_000, 40_250]);
});

it('does not tick after it is stopped', () => {
  stopTicks();

  jest.advanceTimersByTime(3000);

  expect(tickTimes).toEqual([100_000]);
});
