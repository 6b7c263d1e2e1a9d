import { formatNumber } from '../formatNumbers';
import { ImportError } from './ImportError';

const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_TASK_COUNT = 10_000;
export const MAX_IMPORT_LIST_COUNT = 1000;

// Steps and notes do not count as tasks. This allows the most tasks, each with the most steps.
const MAX_IMPORT_LINE_COUNT = 250_000;

function createLimitError(limit, unit) {
  return new ImportError(
    `You can import up to ${formatNumber(limit)} ${unit} at a time. Split this into smaller parts.`,
  );
}

/** Call with a file's size before reading it. */
export function assertImportSize(byteCount) {
  if (byteCount > MAX_IMPORT_BYTES) throw createLimitError(MAX_IMPORT_MEGABYTES, 'MB');
}

export function countListTasks(lists) {
  return lists.reduce((taskCount, list) => taskCount + list.tasks.length, 0);
}

export function assertTaskCount(taskCount) {
  if (taskCount > MAX_IMPORT_TASK_COUNT) throw createLimitError(MAX_IMPORT_TASK_COUNT, 'tasks');
}

export function assertListCount(listCount) {
  if (listCount > MAX_IMPORT_LIST_COUNT) throw createLimitError(MAX_IMPORT_LIST_COUNT, 'lists');
}

export function assertLineCount(text) {
  const lineCount = text.split('\n', MAX_IMPORT_LINE_COUNT + 1).length;
  if (lineCount > MAX_IMPORT_LINE_COUNT) {
    const lineLimit = formatNumber(MAX_IMPORT_LINE_COUNT);
    throw createLimitError(MAX_IMPORT_TASK_COUNT, `tasks on ${lineLimit} lines`);
  }
}
