import Papa from 'papaparse';
import { ImportError } from './ImportError';
import { assertTaskCount } from './importLimits';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 10_000;
const IDENTIFYING_COLUMNS = ['TYPE', 'DESCRIPTION', 'PRIORITY', 'INDENT', 'DATE'];

function normalizeColumnName(cell) {
  return cell
    .trim()
    .toUpperCase()
    .replace(/[\s-]+/g, '_');
}

function isHeader(columnNames) {
  return (
    columnNames.includes('CONTENT') &&
    IDENTIFYING_COLUMNS.some((name) => columnNames.includes(name))
  );
}

/** Returns `{columnNames, delimiter, bodyIndex}`, or null if `text` has no Todoist header. */
export function findTodoistHeader(text) {
  let bodyIndex = 0;
  for (const line of text.slice(0, HEADER_SEARCH_LENGTH).split('\n')) {
    bodyIndex += line.length + 1;
    if (!/content/i.test(line)) continue;
    for (const delimiter of DELIMITERS) {
      const columnNames = Papa.parse(line, { delimiter }).data[0].map(normalizeColumnName);
      if (isHeader(columnNames)) return { columnNames, delimiter, bodyIndex };
    }
  }
  return null;
}

function createRow(cells, columnNames) {
  const row = {};
  cells.forEach((cell, columnIndex) => {
    const value = cell.trim();
    if (!value) return;
    const name = columnNames[columnIndex];
    row[name && !(name in row) ? name : `COLUMN ${columnIndex + 1}`] = value;
  });
  return row;
}

function isEmptyOrRepeatedHeader(row) {
  return Object.entries(row).every(([name, value]) => normalizeColumnName(value) === name);
}

export function getRowType(row) {
  return row.TYPE?.toLowerCase() ?? 'task';
}

export function isIndented(row) {
  return Number(row.INDENT) > 1;
}

/**
 * Returns the rows below the header, each mapping a column name to its non-empty trimmed cell.
 * Parsing stops at the first row past the task limit.
 */
export function readTodoistRows(text, { columnNames, delimiter, bodyIndex }) {
  const rows = [];
  let taskCount = 0;

  function addRow({ data: cells, errors }) {
    if (errors.length > 0) {
      const lineNumber = text.slice(0, bodyIndex + errors[0].index).split('\n').length;
      throw new ImportError(
        `Line ${lineNumber} has a missing or misplaced quotation mark. Fix it or export the file again.`,
      );
    }
    const row = createRow(cells, columnNames);
    if (isEmptyOrRepeatedHeader(row)) return;
    if (row.CONTENT && getRowType(row) === 'task' && !isIndented(row)) taskCount += 1;
    assertTaskCount(taskCount);
    rows.push(row);
  }

  Papa.parse(text.slice(bodyIndex), { delimiter, newline: '\n', step: addRow });
  return rows;
}
