// One function for each `action` of histories.js. Each takes the running history and the step.
import { randomUUID } from 'node:crypto';
import {
  createNextOccurrence,
  needsNextOccurrence,
} from '@focus-buddy-do/functions/domain/repeats';
import { getLocalDate } from '@focus-buddy-do/functions/domain/timezones';
import { endMatch } from '../../functions/handlers/safety/endMatch';
import { placeTile } from '../../functions/handlers/wall/placeTile';
import { storeBuild } from '../functions/wall/wallFixtures';
import { catchErrorCode } from '../support/catchErrorCode';

/** Returns an action that queues `createEdit(item, step, device)` for one displayed document. */
function defineEdit(collection, createEdit) {
  return async function enqueueEdit({ device }, step) {
    const items = device.observer.listDocuments(collection);
    items.sort((first, second) => first.createdAt - second.createdAt);
    const item = items[step.itemIndex % items.length];
    if (item) await device.enqueueEdit({ targetId: item.id, ...createEdit(item, step, device) });
  };
}

function createDoneEdit(task, step, { clock, observer }) {
  const edit = { type: 'updateTask', fields: { done: !task.done } };
  if (task.done || !needsNextOccurrence(task)) return edit;
  const [{ timezone }] = observer.listDocuments('users');
  const createdAt = clock.now();
  const completionDate = getLocalDate(createdAt, timezone);
  return { ...edit, nextOccurrence: createNextOccurrence(task, { completionDate, createdAt }) };
}

export const ACTIONS = {
  createList: ({ device }, { text }) =>
    device.enqueueEdit({ type: 'createList', targetId: randomUUID(), fields: { name: text } }),
  deleteList: defineEdit('lists', () => ({ type: 'deleteList' })),
  createTask: defineEdit('lists', (list, { text, important, repeatRule }) => ({
    type: 'createTask',
    targetId: randomUUID(),
    fields: { listId: list.id, title: text, important, repeatRule },
  })),
  toggleDone: defineEdit('tasks', createDoneEdit),
  toggleImportant: defineEdit('tasks', ({ important }) => ({
    type: 'updateTask',
    fields: { important: !important },
  })),
  renameTask: defineEdit('tasks', (task, { text }) => ({
    type: 'updateTask',
    fields: { title: text },
  })),
  deleteTask: defineEdit('tasks', (task, step, device) => {
    device.undoableTaskId = task.id;
    return { type: 'deleteTask' };
  }),

  async undoDeletion({ devices }) {
    const device = devices.find(({ undoableTaskId }) => undoableTaskId);
    if (!device) return;
    await device.enqueueEdit({ type: 'restoreTask', targetId: device.undoableTaskId });
    device.undoableTaskId = null;
  },

  async spendBlocks({ server, device: { user } }) {
    const buildId = await storeBuild(user, { tileCost: 1 });
    await catchErrorCode(server.callHandler(placeTile, user, { buildId, tileIndex: 0 }));
  },

  unmatch: ({ server, device, matchId }) => server.callHandler(endMatch, device.user, { matchId }),
  retryRejectedEdits: ({ device }) => device.engine.retryRejectedEdits(),

  discardRejectedEdit({ device }) {
    const [edit] = device.observer.status.rejectedEdits;
    if (!edit) return;
    device.discardedEdits.push(edit.mutation);
    device.engine.discardEdit(edit.mutation.id);
  },

  setClockOffset: ({ device }, { clockOffsetMs }) => Object.assign(device, { clockOffsetMs }),
  setDiskState: ({ device }, { diskState }) => Object.assign(device, { diskState }),
  advanceTime: ({ server }, { durationMs }) => server.clock.advanceTime(durationMs),
};
