import { MAX_SHARED_LIST_TASK_COUNT } from '@focus-buddy-do/functions/domain/lists';
import { MUTATION_TYPES, REJECTION_CODES } from '@focus-buddy-do/functions/domain/mutations';
import { listSteps, MAX_STEP_COUNT } from '@focus-buddy-do/functions/domain/tasks';

export const SHARED_LIST_FULL_MESSAGE = `A shared list holds up to ${MAX_SHARED_LIST_TASK_COUNT} tasks. Delete some to make room.`;

const REASONS = {
  [REJECTION_CODES.deleted]: 'It was deleted before this change arrived.',
  [REJECTION_CODES.notFound]: 'It no longer exists.',
  [REJECTION_CODES.notAllowed]: "This change isn't possible on a shared list.",
  [REJECTION_CODES.sharedListFull]: SHARED_LIST_FULL_MESSAGE,
  [REJECTION_CODES.tooManySteps]: `A task can have up to ${MAX_STEP_COUNT} steps.`,
  accountDeleted: 'This account has been deleted.',
  accountDisabled: 'This account has been disabled.',
};

// The task's content is valid, and only its destination is unavailable.
const RECOVERABLE_CODES = [
  REJECTION_CODES.deleted,
  REJECTION_CODES.notFound,
  REJECTION_CODES.sharedListFull,
];

const GENERIC_NAMES = {
  users: 'Your profile',
  lists: 'A list',
  tasks: 'A task',
  timeSessions: 'Your timer',
};

function getReason({ type }, errorCode) {
  if (type === 'createTask' && errorCode === REJECTION_CODES.deleted) {
    return 'Its list was deleted.';
  }
  return REASONS[errorCode] ?? "This change wasn't accepted.";
}

/** Returns what the user sees of a rejected edit, including all of the text that they typed. */
export function describeRejectedEdit({ mutation, errorCode, target }) {
  const { collection } = MUTATION_TYPES[mutation.type];
  const { title, name, notes, steps = {} } = mutation.fields;
  return {
    title: title ?? name ?? target?.title ?? target?.name ?? GENERIC_NAMES[collection],
    details: [notes, ...listSteps(steps).map((step) => step.title)].filter(Boolean).join('\n'),
    reason: getReason(mutation, errorCode),
    canSaveAsNewTask: Boolean(target?.title) && RECOVERABLE_CODES.includes(errorCode),
  };
}

/** `results` are the applyMutations results of edits that lost to a later edit or a deletion. */
export function describeSupersededEdits(results) {
  if (results.length > 1) return `${results.length} of your edits were replaced by newer changes.`;
  const [{ status, document }] = results;
  const name = document?.title ?? document?.name;
  if (!name) return 'One of your edits was replaced by a newer change.';
  return status === 'rejected'
    ? `“${name}” was deleted, so your edit wasn't applied.`
    : `Your edit to “${name}” was replaced by a newer change.`;
}
