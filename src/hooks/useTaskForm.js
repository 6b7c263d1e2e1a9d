import { applyTaskChanges } from '@focus-buddy-do/functions/domain/tasks';
import { useEffect, useMemo, useState } from 'react';
import { DRAFT_KEY_PREFIX, getLocalValue, setLocalValue } from '../stores/localValues';
import { getTaskChanges, getTaskFormValues, taskFormSchema } from '../utils/tasks/taskForm';
import { useForm } from './useForm';

function readDraft(task) {
  const key = `${DRAFT_KEY_PREFIX}task/${task.id}`;
  const edit = { fields: getLocalValue(key) ?? {}, updatedAt: task.updatedAt };
  return { key, values: getTaskFormValues(applyTaskChanges(task, edit)) };
}

/**
 * Returns the form of `task` and its `changes` from `initialValues`. They are stored as a draft until
 * the form unmounts, and restored if the process or the session ended before that.
 */
export function useTaskForm({ task, initialValues, onSubmit }) {
  const [draft] = useState(() => readDraft(task));
  const form = useForm({ initialValues: draft.values, schema: taskFormSchema, onSubmit });
  const changes = useMemo(
    () => getTaskChanges(initialValues, form.values),
    [initialValues, form.values],
  );
  const hasChanges = Object.keys(changes).length > 0;

  useEffect(() => {
    setLocalValue(draft.key, hasChanges ? changes : undefined);
  }, [draft, changes, hasChanges]);
  // An expired session closes the sync engine first, which then ignores this removal.
  useEffect(() => () => setLocalValue(draft.key, undefined), [draft]);

  return { form, changes, hasChanges };
}
