const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

// Characters without a canonical decomposition, and the curly quotes that phone keyboards insert.
const REPLACEMENT_BY_CHARACTER = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACEABLE_PATTERN = new RegExp(`[${Object.keys(REPLACEMENT_BY_CHARACTER).join('')}]`, 'g');

/** Folds case and accents. Apply it to both the query and the searched text. */
export function normalizeSearchText(text) {
  const lowercaseText = text.toLowerCase();
  // On Hermes, `normalize` calls into the platform, which is too slow to do for every task.
  if (!NON_ASCII_PATTERN.test(lowercaseText)) {
    return lowercaseText;
  }
  return lowercaseText
    .normalize('NFD')
    .replace(COMBINING_ACCENT_PATTERN, '')
    .replace(REPLACEABLE_PATTERN, (character) => REPLACEMENT_BY_CHARACTER[character]);
}
