import { listSteps } from '@focus-buddy-do/functions/domain/tasks';
import { compareByCreation } from '../tasks/taskOrder';
import { MAX_IMPORT_BYTES, MAX_IMPORT_LIST_COUNT, MAX_IMPORT_TASK_COUNT } from './importLimits';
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
  'repeatAnchorDate',
  'done',
];

// An upper bound for a list without its tasks, and for the fields around the lists.
const MAX_ENVELOPE_BYTES = 512;
const MAX_TASK_BYTES_PER_FILE = MAX_IMPORT_BYTES - (MAX_IMPORT_LIST_COUNT + 1) * MAX_ENVELOPE_BYTES;

function listInCreationOrder(documents) {
  return documents.filter(({ deletedAt }) => deletedAt === null).sort(compareByCreation);
}

function serializeTask(task) {
  const fields = omitDefaultFields(
    Object.fromEntries(EXPORTED_FIELD_NAMES.map((name) => [name, task[name]])),
  );
  const steps = listSteps(task.steps).map(({ title, done }) => ({ title, done }));
  return steps.length > 0 ? { ...fields, steps } : fields;
}

function stringifyJson(value) {
  // The importer takes an unescaped U+FFFD as evidence of a wrong encoding.
  return JSON.stringify(value).replace(/\uFFFD/g, '\\ufffd');
}

/** Distributes `lists` (`{id, name, tasks}`) in order over files that are within the import limits. */
function partitionLists(lists) {
  const encoder = new TextEncoder();
  const createFile = () => ({ lists: [], taskCount: 0, byteCount: 0 });
  const files = [createFile()];

  for (const { id, name, tasks } of lists) {
    if (files.at(-1).lists.length === MAX_IMPORT_LIST_COUNT) files.push(createFile());
    files.at(-1).lists.push({ name, tasks: [] });

    for (const task of tasks) {
      const byteCount = encoder.encode(`${stringifyJson(task)},`).length;
      let file = files.at(-1);
      const isFull =
        file.taskCount === MAX_IMPORT_TASK_COUNT ||
        file.byteCount + byteCount > MAX_TASK_BYTES_PER_FILE;
      if (isFull) {
        file.lists.at(-1).splitId = id;
        file = { ...createFile(), lists: [{ name, splitId: id, tasks: [] }] };
        files.push(file);
      }
      file.lists.at(-1).tasks.push(task);
      file.taskCount += 1;
      file.byteCount += byteCount;
    }
  }
  return files;
}

/**
 * Returns a `{text, taskCount}` for each JSON file of the export of list and task documents. There
 * are several files only if one would exceed an import limit; the parts of a list that spans files
 * share a `splitId`. `exportedAt` is in epoch milliseconds.
 */
export function createExport({ lists, tasks, exportedAt }) {
  const exportedListById = new Map(
    listInCreationOrder(lists).map(({ id, name }) => [id, { id, name, tasks: [] }]),
  );
  for (const task of listInCreationOrder(tasks)) {
    exportedListById.get(task.listId)?.tasks.push(serializeTask(task));
  }
  return partitionLists([...exportedListById.values()]).map((file) => ({
    taskCount: file.taskCount,
    text: stringifyJson({
      format: EXPORT_FORMAT,
      version: EXPORT_VERSION,
      exportedAt: new Date(exportedAt).toISOString(),
      lists: file.lists,
    }),
  }));
}
