// Only the server writes dailyStats. From a local completion until the queue has been sent, the
// device displays its own `doneCount` for that date. The prediction replaces the server's count
// rather than adding to it, because a result and its dailyStats snapshot arrive in either order.
import { getLocalDate } from '@focus-buddy-do/functions/domain/timezones';
import { useCalendarStore } from './calendarStore';
import { getProfile, useDocumentStore } from './documentStore';
import { selectLocalValue, setLocalValue } from './localValues';

const LOCAL_VALUE_KEY = 'predictedDoneCounts';

/** Returns the predicted counts by calendar date, or undefined if there are none. */
export const selectPredictedDoneCounts = (state) => selectLocalValue(state, LOCAL_VALUE_KEY);

export function selectDoneCount(state, date) {
  return selectPredictedDoneCounts(state)?.[date] ?? state.dailyStats[date]?.doneCount ?? 0;
}

function addToDoneCount(date, amount) {
  const state = useDocumentStore.getState();
  const doneCount = Math.max(0, selectDoneCount(state, date) + amount);
  setLocalValue(LOCAL_VALUE_KEY, { ...selectPredictedDoneCounts(state), [date]: doneCount });
}

export function predictCompletion(date) {
  addToDoneCount(date, 1);
}

/** `task` is the task as it was before it was reopened. */
export function predictReopening(task) {
  const { timezone } = useCalendarStore.getState();
  const wasImportedAsDone = task.doneDate === null && task.doneAt === task.createdAt;
  if (task.doneBy !== getProfile().id || wasImportedAsDone) return;
  addToDoneCount(getLocalDate(task.doneAt, timezone), -1);
}

export function clearPredictedDoneCounts() {
  setLocalValue(LOCAL_VALUE_KEY, undefined);
}
