import { useState } from 'react';
import { useCalendar } from '../../hooks/useCalendar';
import { formatWeekdayDate } from '../../utils/formatDates';
import { showToast } from '../../utils/toasts';
import { AddTaskComposer } from '../tasks/AddTaskComposer';
import { TaskList } from '../tasks/TaskList';
import { TaskRow } from '../tasks/TaskRow';
import { TimerBar } from '../timer/TimerBar';
import { DefaultListChip } from './DefaultListChip';

// Every section but Overdue names its date in its title.
function DatedTaskRow({ task }) {
  const { today } = useCalendar();
  return <TaskRow showsList task={task} hidesDueDate={task.dueDate >= today} />;
}

const renderTask = (task) => <DatedTaskRow task={task} />;

/**
 * A TaskList of the tasks of all lists whose due date satisfies `includesDate`, with a composer.
 * Other props go to TaskList.
 */
export function DatedTaskList({ includesDate, defaultDueDate, placeholder, draftKey, ...props }) {
  const calendar = useCalendar();
  const [addedTaskId, setAddedTaskId] = useState(null);

  function revealTask(taskId, { dueDate }) {
    if (includesDate(dueDate)) setAddedTaskId(taskId);
    else showToast(`Added for ${formatWeekdayDate(dueDate, calendar)}`);
  }

  return (
    <>
      <TaskList renderTask={renderTask} revealedTaskId={addedTaskId} {...props} />
      <TimerBar />
      <AddTaskComposer
        placeholder={placeholder}
        draftKey={draftKey}
        defaultFields={{ dueDate: defaultDueDate }}
        leadingChip={<DefaultListChip />}
        onAdded={revealTask}
      />
    </>
  );
}
