import { listSteps } from '@focus-buddy-do/functions/domain/tasks';
import { omitDefaultFields } from './taskDrafts';

export const EXPORT_FORMAT = 'focus-buddy-do';
export const EXPORT_VERSION = 1;

/** The task fields that an export holds besides `steps`. None identifies a user. */
export const EXPORTED_FIELD_NAMES = [
  'title',
  'notes',
  'dueDate',
  'reminderTime',
  'important',
  'estimateMin',
  'repeatRule',
  'done',
];

function listInCreationOrder(documents) {
  return documents
    .filter(({ deletedAt }) => deletedAt === null)
    .sort((first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1));
}

function serializeTask(task) {
  const fields = omitDefaultFields(
    Object.fromEntries(EXPORTED_FIELD_NAMES.map((name) => [name, task[name]])),
  );
  const steps = listSteps(task.steps).map(({ title, done }) => ({ title, done }));
  return steps.length > 0 ? { ...fields, steps } : fields;
}

/** Returns JSON text for arrays of list and task documents. `exportedAt` is in epoch milliseconds. */
export function createExport({ lists, tasks, exportedAt }) {
  const exportedListById = new Map(
    listInCreationOrder(lists).map(({ id, name }) => [id, { name, tasks: [] }]),
  );
  for (const task of listInCreationOrder(tasks)) {
    exportedListById.get(task.listId)?.tasks.push(serializeTask(task));
  }
  const json = JSON.stringify({
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: new Date(exportedAt).toISOString(),
    lists: [...exportedListById.values()],
  });
  // The importer takes an unescaped U+FFFD as evidence of a wrong encoding.
  return json.replace(/\uFFFD/g, '\\ufffd');
}
