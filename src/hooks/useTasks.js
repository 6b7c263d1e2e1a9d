import { deriveCopyId } from '@focus-buddy-do/functions/domain/ids';
import { taskActions } from '../stores/taskActions';
import { useTaskStore } from '../stores/taskStore';
import { EMPTY_LIST_TASKS } from '../utils/tasks/taskIndex';
import { useUserId } from './useSession';

export const useTaskActions = () => taskActions;

/** Follows a shared task to the user's private copy when the match ends. Undefined if deleted. */
export function useTaskOrCopy(taskId) {
  const userId = useUserId();
  return useTaskStore(
    ({ tasksById }) => tasksById.get(taskId) ?? tasksById.get(deriveCopyId(taskId, userId)),
  );
}

/** Returns the list's sorted tasks as `{open, done}`. */
export function useListTasks(listId) {
  return useTaskStore((state) => state.tasksByListId[listId] ?? EMPTY_LIST_TASKS);
}
