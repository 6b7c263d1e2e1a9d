import { formatCount } from '../../utils/formatNumbers';
import { ImportError } from '../../utils/transfer/ImportError';

export const EXPORT_FAILED_MESSAGE =
  "Couldn't share the file. Check that your phone has free space and try again.";

const READ_FAILED_MESSAGE = "Couldn't read that. Check that it is UTF-8 text and try again.";

/** Returns null without an `error`. */
export function describeImportError(error) {
  if (!error) return null;
  return error instanceof ImportError ? error.message : READ_FAILED_MESSAGE;
}

export function describeImportSize({ taskCount, listCount }) {
  return `${formatCount(taskCount, 'task')} in ${formatCount(listCount, 'list')}`;
}
