import { showToast } from '../utils/toasts';
import { reconnectAccountData } from './accountData';
import { ensureDefaultList } from './defaultList';
import { useDocumentStore } from './documentStore';
import { getSyncEngine } from './runtime';
import { useSyncStatusStore } from './syncStatusStore';
import { taskActions } from './taskActions';

function retrySave() {
  const engine = getSyncEngine();
  return Promise.all([engine.retryRejectedEdits(), engine.retryFailures()]);
}

function discardEdit({ mutation }) {
  getSyncEngine().discardEdit(mutation.id);
}

function discardUnreadableEdits() {
  getSyncEngine().discardUnreadableEdits();
}

/**
 * Creates an open copy of `task` in its list if that is private and exists, else in the default.
 * The copy includes every rejected edit of `task`, so those are discarded.
 */
async function saveAsNewTask(task) {
  const { title, notes, dueDate, reminderTime, important, estimateMin, repeatRule } = task;
  const originalList = useDocumentStore.getState().lists[task.listId];
  const list = originalList && !originalList.isShared ? originalList : await ensureDefaultList();
  await taskActions.createTask({
    listId: list.id,
    title,
    notes,
    dueDate,
    reminderTime,
    important,
    estimateMin,
    repeatRule,
    steps: task.steps,
  });
  const { rejectedEdits } = useSyncStatusStore.getState();
  rejectedEdits.filter(({ mutation }) => mutation.targetId === task.id).forEach(discardEdit);
  showToast(`Saved to ${list.name}`);
}

export const syncActions = {
  retrySave,
  discardEdit,
  discardUnreadableEdits,
  saveAsNewTask,
  retryConnection: reconnectAccountData,
};
