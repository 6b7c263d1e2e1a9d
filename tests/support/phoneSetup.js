import { cleanupAsync, configure } from '@testing-library/react-native';

// Live listeners update the screen at any time, so updates outside act() are expected.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

// A query can wait for a cold function on a busy machine.
configure({ asyncUtilTimeout: 30_000 });
afterEach(cleanupAsync);

// A warning from React or a library fails the test that caused it.
beforeEach(() => {
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
});
afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

// Firestore's transport leaves 45-second timers behind, which would keep Jest from exiting.
const startTimeout = globalThis.setTimeout;
const timeouts = [];
globalThis.setTimeout = function startTrackedTimeout(...parameters) {
  timeouts.push(startTimeout(...parameters));
  return timeouts.at(-1);
};
afterAll(() => {
  timeouts.forEach((timeout) => clearTimeout(timeout));
  // An aborted request can still schedule a retry after this.
  globalThis.setTimeout = (...parameters) => startTimeout(...parameters).unref();
});

// React's development build reads the clock and captures a stack for every element. The preset's
// clock is a mock that records each call, and Jest's stack limit is 100 frames.
performance.now = () => Date.now();
Error.stackTraceLimit = 10;
