import { DUE_DATE_MATCHER, REMINDER_TIME_MATCHER, REPEAT_RULE_MATCHER } from './datePhrases';
import { ESTIMATE_MATCHER } from './estimatePhrases';
import { isBoundToNextWord, isBoundToPreviousWord } from './phraseContext';

const IMPORTANT_MATCHER = {
  kind: 'important',
  trailingSource: '!{1,3}',
  inlineSource: '!{1,3}',
  resolveValues: () => ({ important: true }),
};

// `trailingSource` applies at the end of the text and the stricter `inlineSource` anywhere.
// `resolveValues` returns the values of a matched phrase, or null to leave it in the title.
const MATCHERS = [
  IMPORTANT_MATCHER,
  REPEAT_RULE_MATCHER,
  DUE_DATE_MATCHER,
  REMINDER_TIME_MATCHER,
  ESTIMATE_MATCHER,
].map(({ kind, trailingSource, inlineSource, resolveValues }) => ({
  kind,
  resolveValues,
  trailingPattern: new RegExp(`(^|\\s)(${trailingSource})[.,;!]?\\s*$`, 'i'),
  inlinePattern: new RegExp(`(^|\\s)(${inlineSource})(?=[.,;:!]?(?:\\s|$))`, 'i'),
}));

/** Returns a phrase of a kind not in `foundPhrases` from the first `searchLength` units, or null. */
function findNextPhrase({ text, searchLength, isInline, foundPhrases, referenceDate }) {
  for (const { kind, trailingPattern, inlinePattern, resolveValues } of MATCHERS) {
    if (foundPhrases.some((phrase) => phrase.kind === kind)) continue;
    const match = (isInline ? inlinePattern : trailingPattern).exec(text.slice(0, searchLength));
    if (!match) continue;

    const [, separator, phraseText] = match;
    const startIndex = match.index + separator.length;
    const endIndex = startIndex + phraseText.length;
    const candidate = {
      text: phraseText,
      textBefore: text.slice(0, startIndex),
      textAfter: text.slice(endIndex),
      referenceDate,
    };
    if (isBoundToPreviousWord(candidate) || (isInline && isBoundToNextWord(candidate))) continue;
    const values = resolveValues(candidate);
    if (values) return { kind, text: phraseText, startIndex, endIndex, values };
  }
  return null;
}

/** Returns at most one `{kind, text, startIndex, endIndex, values}` of each kind, in text order. */
export function findPhrases(text, referenceDate) {
  const foundPhrases = [];
  let searchLength = text.length;
  const context = { text, foundPhrases, referenceDate };
  const findTrailingPhrase = () => findNextPhrase({ ...context, searchLength, isInline: false });
  const findInlinePhrase = () => findNextPhrase({ ...context, searchLength, isInline: true });

  // Each trailing phrase shortens the searched text, which can make the one before it trailing.
  for (let phrase = findTrailingPhrase(); phrase; phrase = findTrailingPhrase()) {
    foundPhrases.push(phrase);
    searchLength = phrase.startIndex;
  }
  for (let phrase = findInlinePhrase(); phrase; phrase = findInlinePhrase()) {
    foundPhrases.push(phrase);
  }
  return foundPhrases.sort((first, second) => first.startIndex - second.startIndex);
}

/** Returns `text` without `phrases` and without the separators that they leave behind. */
export function removePhrases(text, phrases) {
  return phrases.reduceRight((remainingText, { startIndex, endIndex }) => {
    const textBefore = remainingText.slice(0, startIndex).replace(/(?:[,;:]|\s[-–—])?\s*$/, '');
    const textAfter = remainingText.slice(endIndex);
    return textBefore ? textBefore + textAfter : textAfter.replace(/^[\s.,;:–—-]+/, '');
  }, text);
}

/** Returns the task fields that `phrases` set. A repeat or a time implies a first due date. */
export function getPhraseFields(phrases, referenceDate) {
  const values = Object.assign({}, ...phrases.map((phrase) => phrase.values));
  return {
    dueDate: values.dueDate ?? values.firstDate ?? (values.reminderTime ? referenceDate : null),
    reminderTime: values.reminderTime ?? null,
    estimateMin: values.estimateMin ?? null,
    important: values.important ?? false,
    repeatRule: values.repeatRule ?? null,
  };
}
