import { uuidSchema } from '@focus-buddy-do/functions/domain/ids';
import { taskChangesSchema } from '@focus-buddy-do/functions/domain/tasks';
import { EXPORT_FORMAT, EXPORT_VERSION, EXPORTED_FIELD_NAMES } from './createExport';
import { ImportError } from './ImportError';
import { assertTaskCount, countListTasks } from './importLimits';
import { createTaskDraft, quoteText } from './taskDrafts';

function createCorruptExportError(cause) {
  return new ImportError(`This export is damaged: ${cause}. Export your lists again.`);
}

function hasText(value) {
  return typeof value === 'string' && value.trim() !== '';
}

function isValidStep(step) {
  return hasText(step?.title) && typeof (step.done ?? false) === 'boolean';
}

/** Lengths and the step count are not checked here, because a draft is fitted to them later. */
function isValidField(name, value) {
  if (name === 'title' || name === 'notes') return typeof value === 'string';
  if (name === 'steps') return Array.isArray(value) && value.every(isValidStep);
  return (
    EXPORTED_FIELD_NAMES.includes(name) &&
    taskChangesSchema.fields[name].isValidSync(value, { strict: true })
  );
}

function parseTask(task) {
  const validFields = {};
  const invalidNames = [];
  for (const [name, value] of Object.entries(task)) {
    if (isValidField(name, value)) validFields[name] = value;
    else if (value !== null) invalidNames.push(name);
  }
  const draft = createTaskDraft(validFields);
  for (const name of invalidNames) {
    draft.noteLines.push(`${name}: ${JSON.stringify(task[name])}`);
    draft.problems.push(`Its ${quoteText(name)} can't be read, so it goes in the notes.`);
  }
  return draft;
}

function assertValidList(list, listIndex) {
  if (!hasText(list?.name)) throw createCorruptExportError(`list ${listIndex + 1} has no name`);
  if (!Array.isArray(list.tasks)) {
    throw createCorruptExportError(`the tasks of ${quoteText(list.name)} are missing`);
  }
  const taskIndex = list.tasks.findIndex((task) => !hasText(task?.title));
  if (taskIndex !== -1) {
    throw createCorruptExportError(`task ${taskIndex + 1} of ${quoteText(list.name)} has no title`);
  }
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw createCorruptExportError("it is incomplete or isn't valid JSON");
  }
}

/** Parses one file of createExport into `{draftLists, warnings}`. */
export function parseExportJson(text) {
  const { format, version, lists } = parseJson(text) ?? {};
  if (format !== EXPORT_FORMAT) {
    throw new ImportError("This JSON file isn't a Focus Buddy Do export.");
  }
  if (version > EXPORT_VERSION) {
    throw new ImportError(
      'This export is from a newer version of Focus Buddy Do. Update the app to import it.',
    );
  }
  if (version !== EXPORT_VERSION) throw createCorruptExportError("its version can't be read");
  if (!Array.isArray(lists)) throw createCorruptExportError('its lists are missing');
  lists.forEach(assertValidList);
  assertTaskCount(countListTasks(lists));

  const draftLists = lists.map(({ name, splitId, tasks }) => ({
    name,
    splitId: uuidSchema.isValidSync(splitId, { strict: true }) ? splitId : undefined,
    drafts: tasks.map(parseTask),
  }));
  return { draftLists, warnings: [] };
}
