import { ImportError } from './ImportError';

const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_TASK_COUNT = 10_000;

/** Call with a file's size before reading it. */
export function assertImportSize(byteCount) {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new ImportError(
      `You can import up to ${MAX_IMPORT_MEGABYTES} MB at a time. Split this into smaller parts.`,
    );
  }
}

export function assertTaskCount(taskCount) {
  if (taskCount > MAX_IMPORT_TASK_COUNT) {
    const limit = MAX_IMPORT_TASK_COUNT.toLocaleString('en-US');
    throw new ImportError(
      `You can import up to ${limit} tasks at a time. Split this into smaller parts.`,
    );
  }
}
