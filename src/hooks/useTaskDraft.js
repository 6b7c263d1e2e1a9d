import { applyTaskChanges } from '@focus-buddy-do/functions/domain/tasks';
import { useEffect, useState } from 'react';
import { DRAFT_KEY_PREFIX, getLocalValue, setLocalValue } from '../stores/localValues';
import { getTaskChanges, getTaskFormValues } from '../utils/tasks/taskForm';

/**
 * Stores the unsaved changes of `form`, and restores them if the process or the session ended while
 * it was open. Neither case removes the draft: a closed sync engine ignores the cleanup.
 */
export function useTaskDraft(task, { initialValues, values, setValues }) {
  const [initialTask] = useState(task);
  const draftKey = `${DRAFT_KEY_PREFIX}task/${initialTask.id}`;

  useEffect(() => {
    const fields = getLocalValue(draftKey);
    if (fields) {
      const { updatedAt } = initialTask;
      setValues(getTaskFormValues(applyTaskChanges(initialTask, { fields, updatedAt })));
    }
    return () => setLocalValue(draftKey, undefined);
  }, [draftKey, initialTask, setValues]);

  useEffect(() => {
    const changes = getTaskChanges(initialValues, values);
    setLocalValue(draftKey, Object.keys(changes).length > 0 ? changes : undefined);
  }, [draftKey, initialValues, values]);
}
