import { randomUUID } from 'node:crypto';

/** Returns helpers for one session of `device`. Each sends, at the current time, a dated edit. */
export function createSessionClient(device, taskId) {
  const sessionId = randomUUID();

  async function sendEdit(type, fields, isoTime) {
    const mutation = device.createMutation(type, sessionId, fields);
    const [result] = await device.sendBatch([{ ...mutation, updatedAt: Date.parse(isoTime) }]);
    return result;
  }

  return {
    sendStart: (isoTime, fields) => sendEdit('startTimeSession', { taskId, ...fields }, isoTime),
    sendState: (state, isoTime, fields) =>
      sendEdit('updateTimeSession', { state, ...fields }, isoTime),
    readSession: async () =>
      (await device.context.db.doc(`timeSessions/${sessionId}`).get()).data(),
  };
}

/** Returns the user's total focus time and that of the test clock's initial date. */
export async function readFocusTime(device) {
  return {
    totalSec: (await device.readUser()).focusSecTotal,
    dateSec: (await device.readStats('2027-01-12'))?.focusSec ?? 0,
  };
}
