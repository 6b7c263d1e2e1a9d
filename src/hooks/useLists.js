import { deriveCopyId } from '@focus-buddy-do/functions/domain/ids';
import { useMemo } from 'react';
import { useDocumentStore } from '../stores/documentStore';
import { listActions } from '../stores/listActions';
import { compareByCreation } from '../utils/tasks/taskOrder';
import { useUserId } from './useSession';

export const useListActions = () => listActions;
export const useList = (listId) => useDocumentStore((state) => state.lists[listId]);

/** Follows a shared list to the user's private copy when the match ends. */
export function useListOrCopy(listId) {
  const userId = useUserId();
  return useDocumentStore(({ lists }) => lists[listId] ?? lists[deriveCopyId(listId, userId)]);
}

/** Returns `{privateLists, sharedLists}`, each oldest first. */
export function useLists() {
  const listsById = useDocumentStore((state) => state.lists);
  return useMemo(() => {
    const lists = Object.values(listsById).sort(compareByCreation);
    return {
      privateLists: lists.filter((list) => !list.isShared),
      sharedLists: lists.filter((list) => list.isShared),
    };
  }, [listsById]);
}
