import { randomUUID } from 'node:crypto';
import {
  addCalendarDays,
  formatCalendarDate,
} from '@focus-buddy-do/functions/domain/calendarDates';

const FOCUS_MINUTES = [25, 50, 35, 70, 20, 45, 60];

function createTaskEdit(listId, { dueInDays, ...fields }) {
  if (dueInDays !== undefined) {
    fields.dueDate = addCalendarDays(formatCalendarDate(new Date()), dueInDays);
  }
  return { type: 'createTask', targetId: randomUUID(), fields: { ...fields, listId } };
}

async function recordFocusSession(user, taskId, minuteCount) {
  const targetId = randomUUID();
  await user.applyEdits([{ type: 'startTimeSession', targetId, fields: { taskId } }]);
  user.advanceMinutes(minuteCount);
  await user.applyEdits([{ type: 'updateTimeSession', targetId, fields: { state: 'stopped' } }]);
}

/** Completes `creations` on one day. `isCleared` deletes them afterwards. */
async function seedDay(user, { daysAgo, creations, isCleared }) {
  user.setTime({ daysAgo, hours: 9 });
  await user.applyEdits(creations);
  await recordFocusSession(
    user,
    creations[0].targetId,
    FOCUS_MINUTES[daysAgo % FOCUS_MINUTES.length],
  );
  const completions = creations.map(({ targetId }) => ({
    type: 'updateTask',
    targetId,
    fields: { done: true },
  }));
  const deletions = creations.map(({ targetId }) => ({ type: 'deleteTask', targetId }));
  await user.applyEdits(isCleared ? [...completions, ...deletions] : completions);
}

/** `doneCounts` has the number of completed tasks for each day, ending with today. */
export async function seedTaskHistory(user, { lists, doneCounts }) {
  const pastTasks = [];
  for (const { name, openTasks, doneTitles } of lists) {
    const listId = randomUUID();
    user.advanceMinutes(1);
    await user.applyEdits([
      { type: 'createList', targetId: listId, fields: { name } },
      ...openTasks.map((task) => createTaskEdit(listId, task)),
    ]);
    pastTasks.push(
      ...doneTitles.map((title, index) => ({ listId, title, important: index === 0 })),
    );
  }

  let remainingCount = doneCounts.reduce((sum, count) => sum + count);
  for (const [dayIndex, doneCount] of doneCounts.entries()) {
    if (doneCount === 0) continue;
    const isCleared = remainingCount > pastTasks.length;
    const creations = Array.from({ length: doneCount }, () => {
      remainingCount -= 1;
      const { listId, ...task } = pastTasks[remainingCount % pastTasks.length];
      return createTaskEdit(listId, task);
    });
    await seedDay(user, { daysAgo: doneCounts.length - 1 - dayIndex, creations, isCleared });
  }
}
