import { millisecondsInDay } from 'date-fns/constants';
import { listFieldsSchema } from './lists.js';
import { profileChangesSchema } from './profiles.js';
import { createObjectSchema } from './schemas.js';
import { newTaskSchema, taskChangesSchema } from './tasks.js';
import { newTimeSessionSchema, timeSessionChangesSchema } from './timeSessions.js';

export const MAX_BATCH_SIZE = 100;
export const MAX_PAYLOAD_BYTES = 2_000_000;

/** How long tombstones and mutation records are kept. */
export const TOMBSTONE_RETENTION_MS = 30 * millisecondsInDay;

const noFieldsSchema = createObjectSchema();

/** For each mutation type, the collection of its target and the schema of its `fields`. */
export const MUTATION_TYPES = {
  createList: { collection: 'lists', fieldsSchema: listFieldsSchema },
  updateList: { collection: 'lists', fieldsSchema: listFieldsSchema },
  deleteList: { collection: 'lists', fieldsSchema: noFieldsSchema },
  createTask: { collection: 'tasks', fieldsSchema: newTaskSchema },
  updateTask: { collection: 'tasks', fieldsSchema: taskChangesSchema },
  deleteTask: { collection: 'tasks', fieldsSchema: noFieldsSchema },
  restoreTask: { collection: 'tasks', fieldsSchema: noFieldsSchema },
  updateProfile: { collection: 'users', fieldsSchema: profileChangesSchema },
  startTimeSession: { collection: 'timeSessions', fieldsSchema: newTimeSessionSchema },
  updateTimeSession: { collection: 'timeSessions', fieldsSchema: timeSessionChangesSchema },
};

/** The `errorCode` values of a result whose status is `rejected`. */
export const REJECTION_CODES = {
  // `fields` or `targetId` failed validation.
  invalidFields: 'invalidFields',
  // The target or its list does not exist, or the caller is not a member of it.
  notFound: 'notFound',
  // The target or its list has been deleted.
  deleted: 'deleted',
  // Deleting a shared list, or moving a task into or out of one.
  notAllowed: 'notAllowed',
  sharedListFull: 'sharedListFull',
  tooManySteps: 'tooManySteps',
};
