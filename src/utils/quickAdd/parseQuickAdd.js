import { MAX_TITLE_LENGTH } from '@focus-buddy-do/functions/domain/tasks';
import { hasDateMention } from './datePhrases';
import { findPhrases, getPhraseFields, removePhrases } from './findPhrases';

// In UTF-16 units: a title of surrogate pairs, plus phrases. Longer text cannot give a valid title.
const MAX_PARSED_LENGTH = 3 * MAX_TITLE_LENGTH;

function findCertainPhrases(text, referenceDate) {
  if (text.length > MAX_PARSED_LENGTH) return [];
  // Copied text often has no-break spaces. Replacing one for one keeps the phrase indexes valid.
  const phrases = findPhrases(text.replace(/\s/g, ' '), referenceDate);
  const title = removePhrases(text, phrases);
  if (/^[\s.!]*$/.test(title)) return [];

  // A time alone implies today, which is wrong for "Monday meeting 9am".
  const hasDate = phrases.some(({ kind }) => kind === 'dueDate' || kind === 'repeatRule');
  if (!hasDate && hasDateMention(title)) {
    return phrases.filter(({ kind }) => kind !== 'reminderTime');
  }
  return phrases;
}

/**
 * Splits typed text into a title and task fields, relative to `referenceDate` (YYYY-MM-DD).
 * `parts` has a `{kind, text}` for each recognized phrase, where `kind` is the name of its field.
 * A phrase whose kind is in `ignoredKinds`, or whose meaning is uncertain, stays in the title.
 */
export function parseQuickAdd(text, referenceDate, ignoredKinds = []) {
  const trimmedText = text.trim();
  const phrases = findCertainPhrases(trimmedText, referenceDate).filter(
    ({ kind }) => !ignoredKinds.includes(kind),
  );
  return {
    title: removePhrases(trimmedText, phrases),
    ...getPhraseFields(phrases, referenceDate),
    parts: phrases.map((phrase) => ({ kind: phrase.kind, text: phrase.text })),
  };
}
