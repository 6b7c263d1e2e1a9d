import { listSteps } from '@focus-buddy-do/functions/domain/tasks';
import { truncateText } from '@focus-buddy-do/functions/domain/text';
import { normalizeSearchText } from '../normalizeSearchText';
import { splitWords } from '../splitWords';
import { isListedAsDone } from './taskIndex';

const MAX_SNIPPET_LENGTH = 80;
const SNIPPET_LEADING_LENGTH = 20;
const INDEXING_SLICE_SIZE = 500;

// Task documents are immutable, so an entry is valid for as long as its key exists.
const searchTextByTask = new WeakMap();

// Saves a lookup for each task on each keystroke.
const searchTextsByTaskArray = new WeakMap();

function normalizeDetails({ notes, steps }) {
  let details = notes;
  for (const stepId in steps) {
    details += `\n${steps[stepId].title}`;
  }
  return normalizeSearchText(details);
}

function getSearchText(task) {
  let searchText = searchTextByTask.get(task);
  if (!searchText) {
    searchText = { title: normalizeSearchText(task.title), details: normalizeDetails(task) };
    searchTextByTask.set(task, searchText);
  }
  return searchText;
}

function getSearchTexts(tasks) {
  if (!searchTextsByTaskArray.has(tasks)) {
    searchTextsByTaskArray.set(tasks, tasks.map(getSearchText));
  }
  return searchTextsByTaskArray.get(tasks);
}

/**
 * Normalizes the text of `tasks` ahead of the first query, yielding to the event loop between
 * slices. Returns the stop function. searchTasks normalizes any task that is not indexed yet.
 */
export function startSearchIndexing(tasks) {
  let timeoutId;
  function scheduleSlice(startIndex) {
    if (startIndex >= tasks.length) return;
    timeoutId = setTimeout(() => {
      const endIndex = startIndex + INDEXING_SLICE_SIZE;
      tasks.slice(startIndex, endIndex).forEach(getSearchText);
      scheduleSlice(endIndex);
    });
  }
  scheduleSlice(0);
  return () => clearTimeout(timeoutId);
}

/** Returns 'title' if the title alone has every word, 'details' if the task does, otherwise null. */
function getMatchKind(searchText, words) {
  let matchKind = 'title';
  for (const word of words) {
    if (searchText.title.includes(word)) continue;
    if (!searchText.details.includes(word)) return null;
    matchKind = 'details';
  }
  return matchKind;
}

function splitQuery(query) {
  return splitWords(normalizeSearchText(query));
}

/**
 * Returns, as `{open, done}`, the tasks whose title, notes and steps together contain every word of
 * `query`. Matches on the title alone come first, and ties keep their order. `tasks` is immutable.
 */
export function searchTasks(tasks, query) {
  const words = splitQuery(query);
  if (words.length === 0) return { open: [], done: [] };

  const openMatches = { title: [], details: [] };
  const doneMatches = { title: [], details: [] };
  getSearchTexts(tasks).forEach((searchText, index) => {
    const matchKind = getMatchKind(searchText, words);
    if (!matchKind) return;
    const task = tasks[index];
    const matches = isListedAsDone(task) ? doneMatches : openMatches;
    matches[matchKind].push(task);
  });
  return {
    open: openMatches.title.concat(openMatches.details),
    done: doneMatches.title.concat(doneMatches.details),
  };
}

/** Normalization changes lengths, so an index into normalized text is mapped back by character. */
function findCharacterIndex(characters, normalizedIndex) {
  let normalizedLength = 0;
  return characters.findIndex((character) => {
    normalizedLength += normalizeSearchText(character).length;
    return normalizedLength > normalizedIndex;
  });
}

function createSnippet(line, word) {
  const characters = Array.from(line);
  const matchIndex = findCharacterIndex(characters, normalizeSearchText(line).indexOf(word));
  let text = line;
  if (matchIndex > SNIPPET_LEADING_LENGTH) {
    const leadingText = characters.slice(matchIndex - SNIPPET_LEADING_LENGTH, matchIndex).join('');
    text = `…${leadingText.replace(/^\S*\s/, '')}${characters.slice(matchIndex).join('')}`;
  }
  const snippet = truncateText(text, MAX_SNIPPET_LENGTH);
  return snippet === text ? snippet : `${snippet.trimEnd()}…`;
}

/**
 * Returns a one-line excerpt of the note or step that contains the first word of `query` that the
 * title lacks, or null if the title contains every word.
 */
export function getSearchSnippet(task, query) {
  const { title } = getSearchText(task);
  const word = splitQuery(query).find((queryWord) => !title.includes(queryWord));
  if (!word) return null;

  const lines = [...task.notes.split('\n'), ...listSteps(task.steps).map((step) => step.title)];
  const matchingLine = lines.find((line) => normalizeSearchText(line).includes(word));
  return matchingLine ? createSnippet(matchingLine.trim(), word) : null;
}
