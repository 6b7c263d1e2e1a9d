import { getLocalDate } from '@focus-buddy-do/functions/domain/timezones';
import { storeActiveMatch, storeListTasks } from '../support/matchFixtures';
import { ACTIONS } from './actions';
import { createRecordingServer } from './recordingServer';
import { SimulatedDevice } from './simulatedDevice';

const TIMEZONES = ['America/New_York', 'Pacific/Auckland'];
const INITIAL_TASKS = [{ important: true }, {}, { repeatRule: 'daily' }];
const STEP_DURATION_MS = 1000;

async function storePartners(server) {
  const users = await Promise.all(TIMEZONES.map((timezone) => server.createUser({ timezone })));
  const matchId = await storeActiveMatch(server, users);
  const { listId } = await server.readDocument(`matches/${matchId}`);
  const tasks = INITIAL_TASKS.map((fields, index) => ({
    ...fields,
    createdAt: index,
    revision: 1,
  }));
  await storeListTasks(server, listId, tasks);
  await server.recordState();
  return { users, matchId };
}

/** Resolves to `{userId, date, rewardedCount}` for each user's first date. */
function storeInitialRewards({ db, clock, state }, rewardedCount) {
  const writes = state.users.map(async ({ id: userId, timezone }) => {
    const date = getLocalDate(clock.now(), timezone);
    await db.doc(`users/${userId}/dailyStats/${date}`).set({ rewardedCount });
    return { userId, date, rewardedCount };
  });
  return Promise.all(writes);
}

async function startDevices(server, users, clockOffsetsMs) {
  const devices = clockOffsetsMs.map((clockOffsetMs, index) => {
    const user = users[Math.floor(index / 2)];
    const onResponseDelayed = () => devices[(index + 1) % devices.length].synchronize('online');
    return new SimulatedDevice({ server, user, clockOffsetMs, onResponseDelayed });
  });
  for (const device of devices) {
    await device.startProcess();
    await device.synchronize('online');
  }
  return devices;
}

async function runStep(context, step) {
  const device = context.devices[step.deviceIndex];
  context.server.clock.advanceTime(STEP_DURATION_MS);
  device.remainingWriteCount = step.writesBeforeTermination ?? Infinity;
  await ACTIONS[step.action]({ ...context, device }, step);
  await device.synchronize(step.network);
  if (step.writesBeforeTermination !== null) await device.restartProcess();
}

/** Ends every fault. The second round delivers what the first one sent. */
async function drainQueues(devices) {
  for (const device of devices) {
    device.diskState = 'free';
    await device.synchronize('online');
  }
  for (const device of devices) await device.synchronize('online');
}

/** `observers` hold the display without the refused edits, before and after an offline restart. */
async function collectDeviceOutcome(device) {
  const { user, observer, savedEdits, announcedIds, discardedEdits } = device;
  const queuedIds = await device.readQueuedIds();
  const refusedEdits = observer.status.rejectedEdits.map(({ mutation }) => mutation);
  refusedEdits.forEach(({ id }) => device.engine.discardEdit(id));
  await device.synchronize('offline');
  await device.restartProcess();
  const observers = [observer, device.observer];
  return {
    userId: user.userId,
    observers,
    savedEdits,
    announcedIds,
    discardedEdits,
    refusedEdits,
    queuedIds,
  };
}

/** Runs a value of historyArbitrary. Resolves to the trace that invariants.js examines. */
export async function runHistory({ startTime, initialRewardedCount, clockOffsetsMs, steps }) {
  const server = createRecordingServer(startTime);
  const { users, matchId } = await storePartners(server);
  const initialRewards = await storeInitialRewards(server, initialRewardedCount);
  const devices = await startDevices(server, users, clockOffsetsMs);
  try {
    for (const [index, step] of steps.entries()) {
      await runStep({ server, devices, matchId }, { ...step, text: `Step ${index}` });
    }
    await drainQueues(devices);
    return {
      initialRewards,
      calls: server.calls,
      finalState: server.state,
      devices: await Promise.all(devices.map(collectDeviceOutcome)),
    };
  } finally {
    await Promise.all(devices.map((device) => device.terminateProcess()));
    await server.closeConnections();
  }
}
