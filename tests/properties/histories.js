import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import * as fc from 'fast-check';

// Devices 0 and 1 belong to the first user, 2 and 3 to the second.
const deviceIndex = fc.nat(3);
// Selects among the lists or tasks that the device displays, modulo their count.
const itemIndex = fc.nat(5);
const clockOffsetMs = fc.constantFrom(
  0,
  5 * millisecondsInMinute,
  -3 * millisecondsInHour,
  50 * millisecondsInHour,
  -50 * millisecondsInHour,
);

// What happens to the requests that follow the step.
const network = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom('offline', 'offline', 'online') },
  {
    weight: 2,
    arbitrary: fc.constantFrom('noListeners', 'droppedResponse', 'repeatedRequest', 'lateResponse'),
  },
);

// The process terminates after this many further storage writes, and then restarts.
const writesBeforeTermination = fc.oneof(
  { weight: 4, arbitrary: fc.constant(null) },
  { weight: 1, arbitrary: fc.nat(4) },
);

function defineStep(weight, action, parameters = {}) {
  const shape = { action: fc.constant(action), deviceIndex, network, writesBeforeTermination };
  return { weight, arbitrary: fc.record({ ...shape, ...parameters }, { noNullPrototype: true }) };
}

const step = fc.oneof(
  defineStep(1, 'createList'),
  defineStep(1, 'deleteList', { itemIndex }),
  defineStep(3, 'createTask', {
    itemIndex,
    important: fc.boolean(),
    repeatRule: fc.constantFrom(null, null, 'daily'),
  }),
  defineStep(10, 'toggleDone', { itemIndex }),
  defineStep(1, 'toggleImportant', { itemIndex }),
  defineStep(4, 'renameTask', { itemIndex }),
  defineStep(3, 'deleteTask', { itemIndex }),
  defineStep(3, 'undoDeletion'),
  defineStep(3, 'spendBlocks'),
  defineStep(1, 'unmatch'),
  defineStep(1, 'retryRejectedEdits'),
  defineStep(1, 'discardRejectedEdit'),
  defineStep(1, 'setClockOffset', { clockOffsetMs }),
  defineStep(2, 'setDiskState', { diskState: fc.constantFrom('free', 'full', 'fullForCache') }),
  defineStep(2, 'advanceTime', {
    durationMs: fc.constantFrom(
      20 * millisecondsInMinute,
      3 * millisecondsInHour,
      24 * millisecondsInHour,
    ),
  }),
);

export const historyArbitrary = fc.noBias(
  fc.record({
    // 23:45 in New York, before the nights on which daylight saving starts and ends.
    startTime: fc.constantFrom('2027-03-14T04:45:00Z', '2027-11-07T03:45:00Z'),
    // The rewards that each user has already received on the first date.
    initialRewardedCount: fc.constantFrom(0, 49),
    clockOffsetsMs: fc.array(clockOffsetMs, { minLength: 4, maxLength: 4 }),
    steps: fc.array(step, { maxLength: 40, size: 'max' }),
  }),
);
