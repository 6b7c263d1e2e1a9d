import { boolean, lazy, number, object, string } from 'yup';
import { isCalendarDate } from './calendarDates.js';
import { documentIdSchema, uuidSchema } from './ids.js';
import { createIntegerSchema, createObjectSchema } from './schemas.js';
import { createTextSchema } from './text.js';

export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTES_LENGTH = 1000;
export const MAX_ESTIMATE_MIN = 600;
export const MAX_STEP_COUNT = 20;
export const REPEAT_RULES = ['daily', 'weekdays', 'weekly', 'monthly', 'yearly'];

/** The initial value of every task field that has a constant default. */
export const TASK_DEFAULTS = {
  notes: '',
  dueDate: null,
  reminderTime: null,
  important: false,
  estimateMin: null,
  steps: {},
  repeatRule: null,
  repeatAnchorDate: null,
  nextOccurrenceId: null,
  done: false,
  doneBy: null,
  doneAt: null,
  doneDate: null,
  rewarded: false,
  rewardedUserId: null,
  rewardAmount: 0,
  rewardDate: null,
  deletedAt: null,
  splitAt: null,
  revision: 0,
};

const stepTitleSchema = createTextSchema({
  label: 'A step',
  minLength: 1,
  maxLength: MAX_TITLE_LENGTH,
});

const stepChangeSchema = createObjectSchema({
  title: stepTitleSchema,
  done: boolean(),
  sortIndex: number().integer().min(0).max(Number.MAX_SAFE_INTEGER),
}).nullable();

// One edit can remove every step and add as many new ones.
const MAX_STEP_CHANGE_COUNT = 2 * MAX_STEP_COUNT;

// Building a schema costs more than validating with one, and most edits have no steps.
const absentStepChangesSchema = object().default(undefined);

// Step ids become object keys. The Firebase SDK calls `hasOwnProperty` on each object of a response,
// so that key on a shared task would make the partner's applyMutations responses undecodable.
function isStepId(key) {
  return documentIdSchema.isValidSync(key) && !(key in Object.prototype);
}

/** Maps a step id to its changed fields, or to null to remove the step. */
const stepChangesSchema = lazy((stepChanges) => {
  if (!stepChanges) return absentStepChangesSchema;
  const stepIds = Object.keys(stepChanges).slice(0, MAX_STEP_CHANGE_COUNT).filter(isStepId);
  return object(Object.fromEntries(stepIds.map((stepId) => [stepId, stepChangeSchema])))
    .noUnknown(`must have at most ${MAX_STEP_CHANGE_COUNT} keys, each a valid step id`)
    .default(undefined);
});

const optionalDateSchema = string()
  .nullable()
  .test('date', '${path} must be a YYYY-MM-DD date', (date) => {
    return typeof date !== 'string' || isCalendarDate(date);
  });

const taskShape = {
  listId: uuidSchema,
  title: createTextSchema({ label: 'Title', minLength: 1, maxLength: MAX_TITLE_LENGTH }),
  notes: createTextSchema({ label: 'Notes', maxLength: MAX_NOTES_LENGTH }),
  dueDate: optionalDateSchema,
  reminderTime: string()
    .nullable()
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/, '${path} must be an HH:mm time'),
  important: boolean(),
  estimateMin: createIntegerSchema({
    min: 1,
    max: MAX_ESTIMATE_MIN,
    message: `Enter whole minutes from 1 to ${MAX_ESTIMATE_MIN}`,
  }).nullable(),
  repeatRule: string().nullable().oneOf(REPEAT_RULES),
  repeatAnchorDate: optionalDateSchema,
  steps: stepChangesSchema,
  done: boolean(),
};

export const taskChangesSchema = createObjectSchema(taskShape);

export const newTaskSchema = createObjectSchema({
  ...taskShape,
  listId: taskShape.listId.required(),
  title: taskShape.title.defined(),
});

/** A change without a title to a step that no longer exists is dropped: the removal wins. */
function mergeSteps(steps, stepChanges) {
  const mergedSteps = { ...steps };
  for (const [stepId, change] of Object.entries(stepChanges)) {
    if (change === null) {
      delete mergedSteps[stepId];
    } else if (Object.hasOwn(steps, stepId) || change.title) {
      mergedSteps[stepId] = { done: false, sortIndex: 0, ...steps[stepId], ...change };
    }
  }
  return mergedSteps;
}

/** Returns `steps` (keyed by id) as an array of `{id, title, done, sortIndex}` in display order. */
export function listSteps(steps) {
  return Object.entries(steps)
    .map(([id, step]) => ({ id, ...step }))
    .sort((first, second) => first.sortIndex - second.sortIndex || (first.id < second.id ? -1 : 1));
}

/** Applies a value of taskChangesSchema. Reward fields, which only the server sets, are unchanged. */
export function applyTaskChanges(task, { fields, userId, updatedAt }) {
  const changedTask = { ...task, ...fields, updatedAt: Math.max(task.updatedAt, updatedAt) };
  if (fields.steps) {
    changedTask.steps = mergeSteps(task.steps, fields.steps);
  }
  // Rescheduling restarts the series from the new due date, unless the same edit supplies an anchor.
  const isRescheduled =
    changedTask.dueDate !== task.dueDate || changedTask.repeatRule !== task.repeatRule;
  changedTask.repeatAnchorDate = isRescheduled
    ? (fields.repeatAnchorDate ?? null)
    : task.repeatAnchorDate;
  if (changedTask.done !== task.done) {
    changedTask.doneBy = changedTask.done ? userId : null;
    changedTask.doneAt = changedTask.done ? updatedAt : null;
  }
  return changedTask;
}

/** `fields` is a value of newTaskSchema. A task created as done (an import) never earns Blocks. */
export function createTaskDocument({ id, fields, createdBy, memberIds, createdAt }) {
  const emptyTask = {
    ...TASK_DEFAULTS,
    id,
    createdBy,
    memberIds,
    createdAt,
    updatedAt: createdAt,
    rewarded: fields.done === true,
  };
  return applyTaskChanges(emptyTask, { fields, userId: createdBy, updatedAt: createdAt });
}
