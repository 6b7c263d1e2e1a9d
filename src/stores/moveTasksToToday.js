import { formatCount } from '../utils/formatNumbers';
import { showToast } from '../utils/toasts';
import { useCalendarStore } from './calendarStore';
import { getSyncEngine } from './runtime';
import { getTask } from './taskStore';

function enqueueDueDates(tasks) {
  return getSyncEngine().enqueueEdits(
    tasks.map(({ id, dueDate }) => ({ type: 'updateTask', targetId: id, fields: { dueDate } })),
  );
}

/** Undo restores the previous due dates, except of tasks deleted or rescheduled meanwhile. */
export function moveTasksToToday(tasks) {
  const { today } = useCalendarStore.getState();
  showToast(`Moved ${formatCount(tasks.length, 'task')} to today`, {
    label: 'Undo',
    onPress: () => enqueueDueDates(tasks.filter(({ id }) => getTask(id)?.dueDate === today)),
  });
  return enqueueDueDates(tasks.map(({ id }) => ({ id, dueDate: today })));
}
