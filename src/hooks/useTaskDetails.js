import { getTaskDetails } from '../utils/tasks/taskDetails';
import { useCalendar } from './useCalendar';
import { useList } from './useLists';
import { usePartner } from './usePartner';
import { usePartnerTaskTimer } from './usePartnerTimer';
import { useTaskSession } from './useTimer';

/** Returns the items of the line under a task's title. */
export function useTaskDetails(task, { showsList, hidesDueDate } = {}) {
  const calendar = useCalendar();
  const list = useList(task.listId);
  const partner = usePartner(list?.matchId);
  const session = useTaskSession(task.id);
  const partnerTimer = usePartnerTaskTimer(list?.matchId, task);
  return getTaskDetails(task, {
    calendar,
    list,
    partner,
    session,
    partnerTimer,
    showsList,
    hidesDueDate,
  });
}
