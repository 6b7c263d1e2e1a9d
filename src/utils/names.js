import { splitWords } from './splitWords';

export function getFirstName(displayName) {
  return splitWords(displayName)[0];
}

/** Returns the first letter, digit or emoji of up to `maxCount` words. */
export function getInitials(displayName, maxCount) {
  return splitWords(displayName)
    .map((word) => Array.from(word.replace(/^[("'[]+/, ''))[0])
    .slice(0, maxCount)
    .join('')
    .toUpperCase();
}
