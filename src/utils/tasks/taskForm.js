import { taskChangesSchema } from '@focus-buddy-do/functions/domain/tasks';
import { getChangedFields } from '../forms';

export function getTaskFormValues(task) {
  const { listId, title, notes, dueDate, reminderTime, important, estimateMin, repeatRule, steps } =
    task;
  return { listId, title, notes, dueDate, reminderTime, important, estimateMin, repeatRule, steps };
}

/** A step that the user added or cleared and left blank is not part of the task. */
export function removeBlankSteps(values) {
  const steps = Object.entries(values.steps).filter(([, step]) => step.title.trim() !== '');
  return { ...values, steps: Object.fromEntries(steps) };
}

export const taskFormSchema = taskChangesSchema.transform(removeBlankSteps);

function getStepChanges(initialSteps, steps) {
  const stepChanges = {};
  for (const stepId of Object.keys(initialSteps)) {
    if (!steps[stepId]) stepChanges[stepId] = null;
  }
  for (const [stepId, step] of Object.entries(getChangedFields(initialSteps, steps))) {
    stepChanges[stepId] = getChangedFields(initialSteps[stepId] ?? {}, step);
  }
  return stepChanges;
}

/** Returns only what the user changed, so that concurrent edits to other fields and steps survive. */
export function getTaskChanges(initialValues, values) {
  const { steps, ...changes } = getChangedFields(initialValues, removeBlankSteps(values));
  return steps ? { ...changes, steps: getStepChanges(initialValues.steps, steps) } : changes;
}
