import { MAX_SHARED_LIST_TASK_COUNT } from '@focus-buddy-do/functions/domain/lists';
import { taskChangesSchema } from '@focus-buddy-do/functions/domain/tasks';
import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ensureDefaultList } from '../stores/defaultList';
import { taskActions } from '../stores/taskActions';
import { SHARED_LIST_FULL_MESSAGE } from '../utils/describeEdits';
import { getFormErrors } from '../utils/forms';
import { parseQuickAdd } from '../utils/quickAdd/parseQuickAdd';
import { useCalendar } from './useCalendar';
import { useDraft } from './useLocalValue';
import { useListTasks } from './useTasks';

/**
 * The state of the add-task field. Without a `list`, the task goes to the default list.
 * `defaultFields` apply where the text sets nothing. `onAdded` receives the task's id and fields.
 */
export function useQuickAdd({ list, draftKey, defaultFields, onAdded }) {
  const { today } = useCalendar();
  // Only a shared list has a size limit.
  const { open, done } = useListTasks(list?.isShared ? list.id : undefined);
  const [text, setText] = useDraft(draftKey);
  const [ignoredKinds, setIgnoredKinds] = useState([]);
  const parsed = useMemo(
    () => parseQuickAdd(text, today, ignoredKinds),
    [text, today, ignoredKinds],
  );
  const hasText = text.trim() !== '';

  function getError() {
    if (!hasText) return undefined;
    const isListFull = open.length + done.length >= MAX_SHARED_LIST_TASK_COUNT;
    if (isListFull) return SHARED_LIST_FULL_MESSAGE;
    return getFormErrors(taskChangesSchema, { title: parsed.title }).title;
  }
  const error = getError();

  function changeText(newText) {
    setText(newText);
    if (newText === '') setIgnoredKinds([]);
  }

  async function submitTask() {
    if (!hasText || error) return;
    const { parts, ...parsedFields } = parsed;
    const recognizedFields = Object.fromEntries(
      Object.entries(parsedFields).filter(([, value]) => value),
    );
    changeText('');
    AccessibilityInfo.announceForAccessibility(`Added ${parsed.title}`);
    const { id: listId } = list ?? (await ensureDefaultList());
    const fields = { ...defaultFields, ...recognizedFields, listId };
    onAdded(await taskActions.createTask(fields), fields);
  }

  const ignoreKind = (kind) => setIgnoredKinds([...ignoredKinds, kind]);
  return { text, hasText, parsed, error, changeText, ignoreKind, submitTask };
}
