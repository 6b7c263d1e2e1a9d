import { applyTaskChanges } from '@focus-buddy-do/functions/domain/tasks';
import { useMemo, useState } from 'react';
import { getTaskChanges, getTaskFormValues, taskFormSchema } from '../utils/tasks/taskForm';
import { useForm } from './useForm';
import { readFormDraft, useFormDraft } from './useFormDraft';

function readTaskDraft(task) {
  const key = `task/${task.id}`;
  const edit = { fields: readFormDraft(key), updatedAt: task.updatedAt };
  return { key, values: getTaskFormValues(applyTaskChanges(task, edit)) };
}

/** Returns the form of `task`, which starts from its draft, and its `changes` from `initialValues`. */
export function useTaskForm({ task, initialValues, onSubmit }) {
  const [draft] = useState(() => readTaskDraft(task));
  const form = useForm({ initialValues: draft.values, schema: taskFormSchema, onSubmit });
  const changes = useMemo(
    () => getTaskChanges(initialValues, form.values),
    [initialValues, form.values],
  );
  useFormDraft(draft.key, changes);
  return { form, changes, hasChanges: Object.keys(changes).length > 0 };
}
