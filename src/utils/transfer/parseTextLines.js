import { parseQuickAdd } from '../quickAdd/parseQuickAdd';
import { assertTaskCount } from './importLimits';
import { createTaskDraft } from './taskDrafts';

const TAB_AS_SPACES = '    ';
// One stray leading space does not make a line a step.
const MIN_STEP_INDENT = 2;

const HEADING_PATTERN = /^#{1,6}\s+(\S.*)/;
const DIVIDER_PATTERN = /^[-*_=`\s]*$/;
const LIST_MARKER_PATTERN = /^(?:(?:[-*+–—]|\(?\d{1,5}[.)])(?:\s+|$)|[•◦▪‣·●○]\s*)/;
const CHECKBOX_PATTERN = /^(?:\[[\sx]?\](?!\()|[☐☑☒✓✔✅]\uFE0F?)\s*/i;
const CHECK_MARK_PATTERN = /[x☑☒✓✔✅]/i;

function parseLine(line) {
  const content = line.trim().replace(LIST_MARKER_PATTERN, '');
  const checkbox = CHECKBOX_PATTERN.exec(content)?.[0] ?? '';
  return {
    indent: line.replace(/\t/g, TAB_AS_SPACES).search(/\S/),
    title: content.slice(checkbox.length),
    done: CHECK_MARK_PATTERN.test(checkbox),
  };
}

function groupLines(text, listName) {
  const groups = [{ name: listName, items: [] }];
  let taskCount = 0;
  for (const line of text.split(/\n+/)) {
    const heading = HEADING_PATTERN.exec(line.trim());
    if (heading) {
      groups.push({ name: heading[1], items: [] });
      continue;
    }
    const item = parseLine(line);
    if (DIVIDER_PATTERN.test(item.title)) continue;

    const { items } = groups.at(-1);
    const parentItem = items.at(-1);
    if (parentItem && item.indent >= parentItem.indent + MIN_STEP_INDENT) {
      parentItem.steps.push(item);
    } else {
      taskCount += 1;
      assertTaskCount(taskCount);
      items.push({ ...item, steps: [] });
    }
  }
  return groups[0].items.length > 0 ? groups : groups.slice(1);
}

function parseItem({ title, done, steps }, referenceDate) {
  const { parts, ...fields } = parseQuickAdd(title, referenceDate);
  return createTaskDraft({ ...fields, done, steps });
}

/**
 * Parses one task a line, read as in quick add, into `{draftLists, warnings}`. An indented line is
 * a step of the task above it, and a Markdown heading starts a list.
 */
export function parseTextLines({ text, listName, referenceDate }) {
  const draftLists = groupLines(text, listName).map(({ name, items }) => ({
    name,
    drafts: items.map((item) => parseItem(item, referenceDate)),
  }));
  return { draftLists, warnings: [] };
}
