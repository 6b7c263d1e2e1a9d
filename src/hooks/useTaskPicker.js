import { useDeferredValue, useMemo } from 'react';
import { selectDefaultList } from '../stores/defaultList';
import { useDocumentStore } from '../stores/documentStore';
import { useTaskStore } from '../stores/taskStore';
import { getPickerSections } from '../utils/timer/pickerSections';
import { useLists } from './useLists';
import { useQuickAdd } from './useQuickAdd';

/**
 * The state of the timer's task picker, whose text both searches and names a new task. A new task
 * goes to `targetList`: the match's shared list, else the default list (undefined if none exists).
 */
export function useTaskPicker({ matchId, onPick }) {
  const lists = useLists();
  const tasksByListId = useTaskStore((state) => state.tasksByListId);
  const defaultList = useDocumentStore(selectDefaultList);
  const targetList = lists.sharedLists.find((list) => list.matchId === matchId) ?? defaultList;
  const quickAdd = useQuickAdd({
    list: targetList,
    draftKey: `timer/${matchId ?? 'solo'}`,
    onAdded: onPick,
  });
  const query = useDeferredValue(quickAdd.text);
  const sections = useMemo(
    () => getPickerSections({ ...lists, tasksByListId, matchId, query }),
    [lists, tasksByListId, matchId, query],
  );

  function pickTask(taskId) {
    quickAdd.changeText('');
    onPick(taskId);
  }

  return { quickAdd, sections, targetList, pickTask };
}
