import { isDeepStrictEqual } from 'node:util';

// Bounds the size of a task whose steps are added and removed repeatedly.
const MAX_REMOVED_STEP_COUNT = 100;

/**
 * Resolves `fields` against `document.fieldEdits`: per field, the later `edit.editedAt` wins.
 * `edit` and each value of `fieldEdits` are `{deviceId, editedAt}`.
 * Request latency shifts edit times, so a device always overrides its own earlier edit.
 */
export function resolveFieldConflicts(document, fields, edit) {
  const winningFields = {};
  const fieldEdits = { ...document.fieldEdits };
  let isSuperseded = false;

  for (const [name, value] of Object.entries(fields)) {
    const lastEdit = fieldEdits[name] ?? edit;
    if (lastEdit.deviceId === edit.deviceId || lastEdit.editedAt <= edit.editedAt) {
      winningFields[name] = value;
      fieldEdits[name] = { ...edit, editedAt: Math.max(lastEdit.editedAt, edit.editedAt) };
    } else if (!isDeepStrictEqual(value, document[name])) {
      isSuperseded = true;
    }
  }
  return { winningFields, fieldEdits, isSuperseded };
}

/** A removal wins against every edit, and only the device that removed a step can add it again. */
function resolveStepConflicts(task, stepChanges, edit) {
  const winningChanges = {};
  const editsByStepId = new Map(Object.entries(task.fieldEdits?.steps ?? {}));
  const removedSteps = [...(task.fieldEdits?.removedSteps ?? [])];
  let isSuperseded = false;

  for (const [stepId, change] of Object.entries(stepChanges)) {
    const stepExists = Object.hasOwn(task.steps, stepId);
    const removal = removedSteps.findLast((removedStep) => removedStep.stepId === stepId);
    const isRemovedByOtherDevice = removal !== undefined && removal.deviceId !== edit.deviceId;

    if (change === null) {
      winningChanges[stepId] = null;
      editsByStepId.delete(stepId);
      if (stepExists) removedSteps.push({ stepId, deviceId: edit.deviceId });
    } else if (stepExists || (change.title && !isRemovedByOtherDevice)) {
      const step = { ...task.steps[stepId], fieldEdits: editsByStepId.get(stepId) };
      const resolution = resolveFieldConflicts(step, change, edit);
      winningChanges[stepId] = resolution.winningFields;
      editsByStepId.set(stepId, resolution.fieldEdits);
      isSuperseded ||= resolution.isSuperseded;
    } else {
      isSuperseded = true;
    }
  }

  const fieldEdits = {
    steps: Object.fromEntries(editsByStepId),
    removedSteps: removedSteps.slice(-MAX_REMOVED_STEP_COUNT),
  };
  return { winningChanges, fieldEdits, isSuperseded };
}

/** Like resolveFieldConflicts, but resolves `steps` per step id and step field. */
export function resolveTaskConflicts(task, { steps: stepChanges, ...fields }, edit) {
  const resolution = resolveFieldConflicts(task, fields, edit);
  if (!stepChanges) return resolution;

  const stepResolution = resolveStepConflicts(task, stepChanges, edit);
  return {
    winningFields: { ...resolution.winningFields, steps: stepResolution.winningChanges },
    fieldEdits: { ...resolution.fieldEdits, ...stepResolution.fieldEdits },
    isSuperseded: resolution.isSuperseded || stepResolution.isSuperseded,
  };
}
