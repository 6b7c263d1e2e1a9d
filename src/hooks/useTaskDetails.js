import { getTaskDetails } from '../utils/taskDetails';
import { useCalendar } from './useCalendar';
import { useList } from './useLists';
import { usePartner } from './usePartner';

/** Returns the items of the line under a task's title. */
export function useTaskDetails(task, { showsList, hidesDueDate } = {}) {
  const calendar = useCalendar();
  const list = useList(task.listId);
  const partner = usePartner(list?.matchId);
  return getTaskDetails(task, { calendar, list, partner, showsList, hidesDueDate });
}
