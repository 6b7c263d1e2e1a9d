import { string } from 'yup';

// With the `u` flag this matches only unpaired surrogates. They have no UTF-8 encoding, so Firestore
// fails the whole commit that contains one.
const UNPAIRED_SURROGATE_PATTERN = /[\ud800-\udfff]/gu;

export function countCodePoints(text) {
  return Array.from(text).length;
}

/** Returns the first `maxLength` code points of `text`, so that no surrogate pair is split. */
export function truncateText(text, maxLength) {
  return Array.from(text).slice(0, maxLength).join('');
}

/**
 * Returns a schema for user-entered text whose length, in code points after trimming, is in
 * [minLength, maxLength]. Forms show the messages, so `label` is the field's on-screen name.
 */
export function createTextSchema({ label, minLength = 0, maxLength }) {
  const tooShortMessage =
    minLength === 1 ? `${label} can't be empty` : `${label} needs at least ${minLength} characters`;
  const tooLongMessage = `${label} can have up to ${maxLength.toLocaleString('en-US')} characters`;

  return string()
    .transform((text) => text?.trim().replace(UNPAIRED_SURROGATE_PATTERN, '\ufffd'))
    .test('length', (text, context) => {
      if (typeof text !== 'string') return true;
      const length = countCodePoints(text.trim());
      if (length < minLength) return context.createError({ message: tooShortMessage });
      if (length > maxLength) return context.createError({ message: tooLongMessage });
      return true;
    });
}
