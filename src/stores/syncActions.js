import { showToast } from '../utils/toasts';
import { reconnectAccountData } from './accountData';
import { ensureDefaultList } from './defaultList';
import { useDocumentStore } from './documentStore';
import { getSyncEngine } from './runtime';
import { taskActions } from './taskActions';

function retrySave() {
  const engine = getSyncEngine();
  return Promise.all([engine.retryRejectedEdits(), engine.retryFailures()]);
}

function discardEdit({ mutation }) {
  getSyncEngine().discardEdit(mutation.id);
}

/** Creates an open copy of `task` in its list if that is private and exists, else in the default. */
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
  showToast(`Saved to ${list.name}`);
}

export const syncActions = {
  retrySave,
  discardEdit,
  saveAsNewTask,
  retryConnection: reconnectAccountData,
};
