import { createTestServer } from '../support/testServer';

const RECORDED_COLLECTIONS = ['users', 'lists', 'tasks', 'blockLedger'];

/**
 * Runs handlers against the Firestore emulator. `calls` holds
 * `{payload, response, stateBefore, stateAfter}` for each; a state maps collections to documents.
 */
export function createRecordingServer(startTime) {
  const server = { ...createTestServer(), calls: [], state: null, recordState, callHandler };
  const simulatedTimesByCommitTime = new Map();
  server.clock.setTime(startTime);

  // The emulator assigns `syncedAt` in real time, while cursors follow the simulated clock.
  function readDocument(snapshot) {
    const commitTime = snapshot.get('syncedAt')?.valueOf();
    if (!simulatedTimesByCommitTime.has(commitTime)) {
      simulatedTimesByCommitTime.set(commitTime, server.clock.now());
    }
    return { ...snapshot.data(), syncedAt: simulatedTimesByCommitTime.get(commitTime) };
  }

  async function recordState() {
    const entries = RECORDED_COLLECTIONS.map(async (collection) => {
      const { docs } = await server.db.collection(collection).get();
      return [collection, docs.map(readDocument)];
    });
    server.state = Object.fromEntries(await Promise.all(entries));
  }

  async function callHandler(handler, user, payload) {
    const stateBefore = server.state;
    const response = await handler(user, payload);
    await recordState();
    server.calls.push({ payload, response, stateBefore, stateAfter: server.state });
    return response;
  }

  return server;
}
