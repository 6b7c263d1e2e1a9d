import { INBOX_LIST_NAME, recordListUse, selectDefaultList } from '../stores/defaultList';
import { useDocumentStore } from '../stores/documentStore';

/** The list for a task added outside a list. `listId` is undefined until that list exists. */
export function useDefaultList() {
  const list = useDocumentStore(selectDefaultList);
  return { listId: list?.id, listName: list?.name ?? INBOX_LIST_NAME, selectList: recordListUse };
}
