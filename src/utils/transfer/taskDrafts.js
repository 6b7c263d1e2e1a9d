// Every format is parsed into drafts, which have no length limits. This module fits them to the
// task schema and reports what had to move or be left out.
import { MAX_LIST_NAME_LENGTH } from '@focus-buddy-do/functions/domain/lists';
import {
  MAX_NOTES_LENGTH,
  MAX_STEP_COUNT,
  MAX_TITLE_LENGTH,
  TASK_DEFAULTS,
} from '@focus-buddy-do/functions/domain/tasks';
import { truncateText } from '@focus-buddy-do/functions/domain/text';
import { formatNumber } from '../formatNumbers';

const MAX_QUOTE_LENGTH = 40;

/** Returns the first `maxLength` code points of `text`, and the remainder. */
function splitText(text, maxLength) {
  if (text.length <= maxLength) return [text, ''];
  // A code point has at most two UTF-16 units; the slice bounds the work for a very long text.
  const head = truncateText(text.slice(0, 2 * maxLength), maxLength);
  return [head.trimEnd(), text.slice(head.length).trimStart()];
}

function joinLines(text) {
  return text.trim().replace(/[\n\t]+/g, ' ');
}

/** Returns the start of `text` in quotation marks, for a message. */
export function quoteText(text, maxLength = MAX_QUOTE_LENGTH) {
  const [head, remainder] = splitText(joinLines(text), maxLength);
  return `“${head}${remainder ? '…' : ''}”`;
}

/** `steps` holds `{title, done}`; each of `problems` is a sentence that becomes a warning. */
export function createTaskDraft({ title, notes = '', steps = [], ...fields }) {
  return { title, fields, steps, noteLines: notes ? [notes] : [], problems: [] };
}

/** Returns a warning that concerns no single task. */
export function createWarning(message) {
  return { taskTitle: null, message };
}

export function omitDefaultFields(fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== TASK_DEFAULTS[name]),
  );
}

function fitSteps(draftSteps) {
  const steps = {};
  const overflowLines = [];
  const problems = [];
  draftSteps.forEach(({ title: fullTitle, done }, sortIndex) => {
    if (sortIndex >= MAX_STEP_COUNT) {
      overflowLines.push(`${done ? '✓' : '•'} ${fullTitle}`);
      return;
    }
    const [title, remainder] = splitText(joinLines(fullTitle), MAX_TITLE_LENGTH);
    steps[`step-${sortIndex + 1}`] = { title, sortIndex, ...(done && { done }) };
    if (remainder) {
      overflowLines.push(`Step ${sortIndex + 1}: …${remainder}`);
      problems.push(`Step ${sortIndex + 1} is too long, so the rest of it goes in the notes.`);
    }
  });
  if (draftSteps.length > MAX_STEP_COUNT) {
    problems.push(`A task can have ${MAX_STEP_COUNT} steps, so the others go in the notes.`);
  }
  return { steps, overflowLines, problems };
}

function fitTask(draft) {
  const [title, titleRemainder] = splitText(joinLines(draft.title), MAX_TITLE_LENGTH);
  const { steps, overflowLines, problems: stepProblems } = fitSteps(draft.steps);
  const problems = [...new Set(draft.problems), ...stepProblems];
  const noteLines = [...draft.noteLines, ...overflowLines];
  if (titleRemainder) {
    noteLines.unshift(`…${titleRemainder}`);
    problems.push(
      `The title is over ${MAX_TITLE_LENGTH} characters, so the rest goes in the notes.`,
    );
  }
  const [notes, omittedText] = splitText(noteLines.join('\n').trim(), MAX_NOTES_LENGTH);

  const createTaskWarning = (problem) => ({
    taskTitle: title,
    message: `${quoteText(title)}: ${problem}`,
  });
  const warnings = problems.map(createTaskWarning);
  if (omittedText) {
    const problem = `The notes are over ${formatNumber(MAX_NOTES_LENGTH)} characters, so the rest doesn't fit.`;
    warnings.push({ ...createTaskWarning(problem), omittedText });
  }
  const fields = omitDefaultFields({ title, notes, ...draft.fields });
  return { fields: draft.steps.length > 0 ? { ...fields, steps } : fields, warnings };
}

/** Converts `{name, drafts}` to `{list: {name, tasks}, warnings}`, within every length limit. */
export function fitList({ name: fullName, drafts, ...listFields }) {
  const [name, omittedText] = splitText(joinLines(fullName), MAX_LIST_NAME_LENGTH);
  const results = drafts.map(fitTask);
  const warnings = results.flatMap((result) => result.warnings);
  if (omittedText) {
    const message = `The list name ${quoteText(name)} is over ${MAX_LIST_NAME_LENGTH} characters, so the rest doesn't fit.`;
    warnings.unshift({ ...createWarning(message), omittedText });
  }
  return { list: { ...listFields, name, tasks: results.map((result) => result.fields) }, warnings };
}
