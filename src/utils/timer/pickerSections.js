import { searchTasks } from '../tasks/searchTasks';

/**
 * Returns the task picker's sections of open tasks that match `query`. With a `matchId`, its shared
 * list comes first and other shared lists are omitted: their titles belong to other partners too.
 */
export function getPickerSections({ privateLists, sharedLists, tasksByListId, matchId, query }) {
  const lists = matchId
    ? [...sharedLists.filter((list) => list.matchId === matchId), ...privateLists]
    : [...privateLists, ...sharedLists];
  return lists.map((list) => {
    const openTasks = tasksByListId[list.id]?.open ?? [];
    return {
      id: list.id,
      title: matchId && list.isShared ? 'Shared list' : list.name,
      items: query.trim() === '' ? openTasks : searchTasks(openTasks, query).open,
    };
  });
}
