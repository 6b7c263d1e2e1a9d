import { formatCount } from '../utils/formatNumbers';
import { showToast } from '../utils/toasts';
import { useCalendarStore } from './calendarStore';
import { getSyncEngine } from './runtime';
import { getTask } from './taskStore';

/** Moves only this occurrence of a repeating task: "every Monday" stays on Mondays. */
function createMoveEdit(task, dueDate) {
  const fields = { dueDate };
  if (task.repeatRule) fields.repeatAnchorDate = task.repeatAnchorDate ?? task.dueDate;
  return { type: 'updateTask', targetId: task.id, fields };
}

export function moveTasksToToday(tasks) {
  const { today } = useCalendarStore.getState();
  const engine = getSyncEngine();

  function restoreDueDates() {
    const unchangedTasks = tasks.filter(({ id }) => getTask(id)?.dueDate === today);
    return engine.enqueueEdits(unchangedTasks.map((task) => createMoveEdit(task, task.dueDate)));
  }

  showToast(`Moved ${formatCount(tasks.length, 'task')} to today`, {
    label: 'Undo',
    onPress: restoreDueDates,
  });
  return engine.enqueueEdits(tasks.map((task) => createMoveEdit(task, today)));
}
