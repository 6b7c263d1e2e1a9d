import { assertTaskCount } from './importLimits';
import { createWarning, quoteText } from './taskDrafts';
import { getRowType, isIndented, readTodoistRows } from './todoistRows';
import { addStepFromRow, createDraftFromRow, getPriority } from './todoistTasks';

function createOmissionWarning(omittedText, reason) {
  return { ...createWarning(`${quoteText(omittedText)} is left out: ${reason}.`), omittedText };
}

/** Groups each top-level task row with its section and with the step and note rows below it. */
function groupRows(rows) {
  const groups = [];
  const warnings = [];
  let sectionRow = null;
  let group = null;
  for (const row of rows) {
    const type = getRowType(row);
    // A meta row holds only Todoist's view settings.
    if (type === 'meta') continue;

    if (type === 'section') {
      sectionRow = row;
      group = null;
    } else if (!row.CONTENT) {
      warnings.push(createOmissionWarning(Object.values(row).join(', '), 'its CONTENT is empty'));
    } else if (group && (type === 'note' || isIndented(row))) {
      group.childRows.push(row);
    } else if (type === 'note') {
      warnings.push(createOmissionWarning(row.CONTENT, 'this note has no task above it'));
    } else {
      group = { row, sectionRow, childRows: [] };
      groups.push(group);
    }
  }
  return { groups, warnings };
}

function createDraftFromGroup({ row, sectionRow, childRows }, referenceDate) {
  const draft = createDraftFromRow(row, referenceDate);
  for (const childRow of childRows) {
    if (getRowType(childRow) === 'note') draft.noteLines.push(childRow.CONTENT);
    else addStepFromRow(draft, childRow);
  }
  if (sectionRow?.CONTENT) draft.noteLines.push(`Section: ${sectionRow.CONTENT}`);
  return draft;
}

function listSectionWarnings(rows, groups) {
  const usedSectionRows = new Set(groups.map((group) => group.sectionRow));
  const warnings = [];
  for (const row of rows) {
    if (getRowType(row) !== 'section') continue;
    if (row.CONTENT && !usedSectionRows.has(row)) {
      warnings.push(createOmissionWarning(row.CONTENT, 'this section has no tasks'));
    }
    if (row.DESCRIPTION) {
      warnings.push(createOmissionWarning(row.DESCRIPTION, 'it describes a section'));
    }
  }
  return warnings;
}

/** Parses a Todoist project into `{draftLists, warnings}`. `header` comes from findTodoistHeader. */
export function parseTodoistCsv({ text, header, listName, referenceDate }) {
  const rows = readTodoistRows(text, header);
  const { groups, warnings } = groupRows(rows);
  assertTaskCount(groups.length);

  if (rows.some((row) => [2, 3].includes(getPriority(row)))) {
    warnings.push(
      createWarning("Only priority 1 becomes important. Priorities 2 and 3 aren't kept."),
    );
  }
  const drafts = groups.map((group) => createDraftFromGroup(group, referenceDate));
  return {
    draftLists: [{ name: listName, drafts }],
    warnings: warnings.concat(listSectionWarnings(rows, groups)),
  };
}
