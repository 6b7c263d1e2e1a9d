import { splitWords } from './splitWords';

const MAX_FIRST_NAME_LENGTH = 16;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LEFT_TO_RIGHT_MARK = '\u200E';

function truncateText(text, maxLength) {
  const codePoints = Array.from(text);
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join('')}…` : text;
}

/**
 * Returns the first word of `displayName` for use in a sentence. Without the direction marks, a
 * right-to-left name would reorder an adjacent number, or reverse a sentence that it begins.
 */
export function formatFirstName(displayName) {
  const firstName = truncateText(splitWords(displayName)[0], MAX_FIRST_NAME_LENGTH);
  return RIGHT_TO_LEFT_PATTERN.test(firstName)
    ? `${LEFT_TO_RIGHT_MARK}${firstName}${LEFT_TO_RIGHT_MARK}`
    : firstName;
}

/** Returns the first letter, digit or emoji of up to `maxCount` words. */
export function getInitials(displayName, maxCount) {
  return splitWords(displayName)
    .map((word) => Array.from(word.replace(/^[("'[]+/, ''))[0])
    .slice(0, maxCount)
    .join('')
    .toUpperCase();
}
