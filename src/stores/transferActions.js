import { createId } from '../services/ids';
import { createExport } from '../utils/transfer/createExport';
import { assertImportSize, countListTasks } from '../utils/transfer/importLimits';
import { parseImportFile, parsePastedLines } from '../utils/transfer/parseImport';
import { useCalendarStore } from './calendarStore';
import { useDocumentStore } from './documentStore';
import { getLocalValue, setLocalValue } from './localValues';
import { getServices, getSyncEngine } from './runtime';
import { useTaskStore } from './taskStore';

/** The local value `{listCount, taskCount, queuedAt}` of the latest import. */
export const LAST_IMPORT_KEY = 'lastImport';

const getToday = () => useCalendarStore.getState().today;

/** Lets a busy indicator render before work that blocks the JavaScript thread. */
function waitForNextFrame() {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Resolves to the value of parseImportFile, or to null if the user cancels. */
async function previewFile() {
  const file = await getServices().files.pickTextFile(assertImportSize);
  return file && parseImportFile({ ...file, referenceDate: getToday() });
}

async function previewPastedLines(text) {
  await waitForNextFrame();
  return parsePastedLines({ text, referenceDate: getToday() });
}

/** Every part of a list that spans export files goes to the list that the first one created. */
function resolveListId({ splitId }) {
  if (!splitId) return createId();
  const key = `importedListId/${splitId}`;
  if (!useDocumentStore.getState().lists[getLocalValue(key)]) setLocalValue(key, createId());
  return getLocalValue(key);
}

function createListEdits(list) {
  const listId = resolveListId(list);
  const taskEdits = list.tasks.map((fields) => ({
    type: 'createTask',
    targetId: createId(),
    fields: { ...fields, listId },
  }));
  if (useDocumentStore.getState().lists[listId]) return taskEdits;
  return [{ type: 'createList', targetId: listId, fields: { name: list.name } }, ...taskEdits];
}

/** Queues the `lists` of a preview as one batch, each list before its tasks. */
async function importLists(lists) {
  await waitForNextFrame();
  const storageWrite = getSyncEngine().enqueueEdits(lists.flatMap(createListEdits));
  setLocalValue(LAST_IMPORT_KEY, {
    listCount: lists.length,
    taskCount: countListTasks(lists),
    queuedAt: Date.now(),
  });
  await storageWrite;
}

/** Resolves to a `{fileName, text, taskCount}` for each file. Unsynced edits are included. */
async function createExportFiles() {
  await waitForNextFrame();
  const files = createExport({
    lists: Object.values(useDocumentStore.getState().lists),
    tasks: [...useTaskStore.getState().tasksById.values()],
    exportedAt: Date.now(),
  });
  return files.map((file, index) => {
    const suffix = files.length > 1 ? `-part-${index + 1}-of-${files.length}` : '';
    return { ...file, fileName: `focus-buddy-do-${getToday()}${suffix}.json` };
  });
}

function shareExportFile({ fileName, text }) {
  return getServices().files.shareJsonFile({ fileName, text });
}

export const transferActions = {
  previewFile,
  previewPastedLines,
  importLists,
  createExportFiles,
  shareExportFile,
};
