import { ImportError } from './ImportError';
import { assertImportSize, assertLineCount, assertListCount } from './importLimits';
import { parseExportJson } from './parseExportJson';
import { parseTextLines } from './parseTextLines';
import { parseTodoistCsv } from './parseTodoistCsv';
import { fitList } from './taskDrafts';
import { findTodoistHeader } from './todoistRows';

const DEFAULT_LIST_NAME = 'Imported';
const ZIP_SIGNATURE = 'PK\x03\x04';

function assertPlainText(text) {
  if (text.trim() === '') throw new ImportError('This file is empty.');
  if (text.startsWith(ZIP_SIGNATURE)) {
    throw new ImportError(
      'This is a ZIP archive or a spreadsheet. Unzip it or save it as CSV, then choose the CSV file.',
    );
  }
  if (/^(?:%PDF-|\{\\rtf)/.test(text)) {
    throw new ImportError(
      'This is a PDF or rich text document. Copy its lines and paste them instead.',
    );
  }
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw new ImportError("This file isn't UTF-8 text. Save it with UTF-8 encoding and try again.");
  }
}

/** Todoist's backups name each file "Project [id].csv". */
function getListName(fileName) {
  return fileName.replace(/(?: \[\w+\])?\.\w+$/, '').trim() || DEFAULT_LIST_NAME;
}

function parseDraftLists({ fileName, text, referenceDate }) {
  if (/\.json$/i.test(fileName) || /^\s*\{\s*"/.test(text)) return parseExportJson(text);

  assertLineCount(text);
  const header = findTodoistHeader(text);
  if (!header && /\.[ct]sv$/i.test(fileName)) {
    throw new ImportError(
      "This file has no header row with Todoist's TYPE and CONTENT columns. Export the project from Todoist as CSV, or paste your tasks as lines.",
    );
  }
  const parseText = header ? parseTodoistCsv : parseTextLines;
  const result = parseText({ text, header, listName: getListName(fileName), referenceDate });
  if (result.draftLists.every(({ drafts }) => drafts.length === 0)) {
    throw new ImportError('There are no tasks to import.');
  }
  return result;
}

function parseImportText({ fileName, text: rawText, referenceDate }) {
  // UTF-8 takes at least one byte for each UTF-16 unit, so the length is a lower bound of the size.
  assertImportSize(rawText.length);
  const text = rawText.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  const { draftLists, warnings } = parseDraftLists({ fileName, text, referenceDate });
  if (draftLists.length === 0) throw new ImportError('There are no lists to import.');
  assertListCount(draftLists.length);

  const results = draftLists.map(fitList);
  return {
    lists: results.map((result) => result.list),
    warnings: warnings.concat(results.flatMap((result) => result.warnings)),
  };
}

/**
 * Parses a Todoist CSV file, this app's JSON export or lines of text into
 * `{lists: [{name, tasks, splitId?}], warnings: [{taskTitle, message, omittedText?}]}`. Each task
 * holds only non-default fields and, with a `listId`, satisfies newTaskSchema. Throws ImportError.
 */
export function parseImportFile({ fileName, text, referenceDate }) {
  assertPlainText(text);
  return parseImportText({ fileName, text, referenceDate });
}

/** Parses pasted text. The result and the errors are those of parseImportFile. */
export function parsePastedLines({ text, referenceDate }) {
  return parseImportText({ fileName: '', text, referenceDate });
}
