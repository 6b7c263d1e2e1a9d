import { MAX_ESTIMATE_MIN } from '@focus-buddy-do/functions/domain/tasks';
import { createTaskDraft, quoteText } from './taskDrafts';
import { parseTodoistDate } from './todoistDates';
import { getRowType } from './todoistRows';

// Columns that define the outline, and Todoist's bookkeeping, which the user did not write.
const STRUCTURE_COLUMNS = [
  'TYPE',
  'CONTENT',
  'INDENT',
  'PRIORITY',
  'AUTHOR',
  'IS_COLLAPSED',
  'TIMEZONE',
  'META',
  'DATE_LANG',
  'DEADLINE_LANG',
  'REMINDER_DATE_LANG',
  'DURATION_UNIT',
];
const TASK_COLUMNS = [...STRUCTURE_COLUMNS, 'DESCRIPTION', 'DATE', 'DEADLINE', 'DURATION'];

function formatCell(row, columnName) {
  const label = columnName[0] + columnName.slice(1).toLowerCase().replace(/_/g, ' ');
  const unit = columnName === 'DURATION' && row.DURATION_UNIT ? ` ${row.DURATION_UNIT}` : '';
  return `${label}: ${row[columnName]}${unit}`;
}

function listOtherColumns(row, knownColumns) {
  return Object.keys(row).filter((columnName) => !knownColumns.includes(columnName));
}

/** Returns 1 (highest) to 4, or NaN for an unreadable cell. */
export function getPriority(row) {
  const priority = Number((row.PRIORITY ?? '4').replace(/^p/i, ''));
  return [1, 2, 3, 4].includes(priority) ? priority : NaN;
}

function getEstimateMin(row) {
  const minuteCount = Number(row.DURATION);
  const isInMinutes = /^minutes?$/i.test(row.DURATION_UNIT ?? 'minute');
  const isInRange =
    Number.isInteger(minuteCount) && minuteCount >= 1 && minuteCount <= MAX_ESTIMATE_MIN;
  return isInMinutes && isInRange ? minuteCount : null;
}

/** Returns the draft for a top-level row. Its @labels stay in the title, where search finds them. */
export function createDraftFromRow(row, referenceDate) {
  const draft = createTaskDraft({
    title: row.CONTENT,
    important: getPriority(row) === 1,
    estimateMin: getEstimateMin(row),
  });

  function moveToNotes(columnName, problem) {
    const noteLine = formatCell(row, columnName);
    draft.noteLines.push(noteLine);
    draft.problems.push(`${quoteText(noteLine)} ${problem}, so it goes in the notes.`);
  }

  for (const columnName of ['DATE', 'DEADLINE'].filter((name) => row[name])) {
    const { fields, problem } = draft.fields.dueDate
      ? { problem: 'is a second date' }
      : parseTodoistDate({
          text: row[columnName],
          language: row[`${columnName}_LANG`],
          referenceDate,
        });
    Object.assign(draft.fields, fields);
    if (problem) moveToNotes(columnName, problem);
  }
  if (row.DURATION && !draft.fields.estimateMin) {
    moveToNotes('DURATION', `isn't 1 to ${MAX_ESTIMATE_MIN} minutes`);
  }
  if (getRowType(row) !== 'task') moveToNotes('TYPE', "isn't task, section or note");
  if (Number.isNaN(getPriority(row))) moveToNotes('PRIORITY', "isn't 1 to 4");
  if (row.INDENT && Number.isNaN(Number(row.INDENT))) moveToNotes('INDENT', "isn't a number");
  for (const columnName of listOtherColumns(row, TASK_COLUMNS)) {
    moveToNotes(columnName, 'has no field in this app');
  }
  if (row.DESCRIPTION) draft.noteLines.push(row.DESCRIPTION);
  return draft;
}

/** A step has only a title, so the other cells of `row` go to the notes of its task. */
export function addStepFromRow(draft, row) {
  draft.steps.push({ title: row.CONTENT, done: false });
  const columnNames = listOtherColumns(row, STRUCTURE_COLUMNS);
  if (getPriority(row) === 1) columnNames.push('PRIORITY');
  if (columnNames.length === 0) return;

  const details = columnNames.sort().map((columnName) => formatCell(row, columnName));
  draft.noteLines.push(`${row.CONTENT} (${details.join('; ')})`);
  draft.problems.push('Steps have only a title, so their other details go in the notes.');
}
