import { compareByCreation } from '../utils/tasks/taskOrder';
import { useDocumentStore } from './documentStore';
import { listActions } from './listActions';
import { getLocalValue, selectLocalValue, setLocalValue } from './localValues';

export const INBOX_LIST_NAME = 'Inbox';
const LAST_USED_LIST_KEY = 'lastUsedListId';

/** Returns the private list for a task added outside a list, or undefined if there is none. */
export function selectDefaultList(state) {
  const { lists } = state;
  const privateLists = Object.values(lists).filter((list) => !list.isShared);
  const lastUsedListId = selectLocalValue(state, LAST_USED_LIST_KEY);
  return lists[lastUsedListId] ?? privateLists.sort(compareByCreation)[0];
}

export function recordListUse(listId) {
  const isPrivate = useDocumentStore.getState().lists[listId]?.isShared === false;
  if (isPrivate && getLocalValue(LAST_USED_LIST_KEY) !== listId) {
    setLocalValue(LAST_USED_LIST_KEY, listId);
  }
}

/** Resolves to the default list, after creating one named "Inbox" if there is none. */
export async function ensureDefaultList() {
  if (!selectDefaultList(useDocumentStore.getState())) {
    await listActions.createList(INBOX_LIST_NAME);
  }
  return selectDefaultList(useDocumentStore.getState());
}
