// The words around a phrase decide whether it schedules the task or belongs to the title.

function createWordSet(...wordGroups) {
  return new Set(wordGroups.join(' ').split(' '));
}

// A phrase after one of these completes it: "Move meeting to Friday", "Black Friday", "in 10 min".
const BINDING_WORDS = createWordSet(
  'a an the my our your this that next last first second third fourth other each every per',
  'about after at before between by for from in of past since than through till to under until within',
  'and or & not except is was plan',
  'ash black casual cyber easter freaky good palm pancake shrove super taco',
);

// A phrase inside the title must be followed by one of these. Any other word can make it a
// modifier ("on Friday prayers"), a range ("3pm to 5pm") or another timezone ("5pm EST").
const CLAUSE_WORDS = createWordSet('about after at before by for if in on re with');

const LIST_OR_RANGE_PATTERN = /^(?:and|or|to|through|until|is|&)$/;
const TIME_RANGE_START_PATTERN = /\d ?(?:[ap]m)? [-–] $/i;
const CAPITALIZED_COMMON_WORD_PATTERN =
  /\b(?:Today|Tomorrow|Tonight|Days?|Night|Daily|Weekly|Monthly)\b/;

function splitWords(text) {
  return text.split(/\s+/).filter(Boolean);
}

/** Returns whether the words before `text` make it part of the title. */
export function isBoundToPreviousWord({ text, textBefore }) {
  const words = splitWords(textBefore);
  const previousWord = words[words.length - 1] ?? '';
  // The first word of a title is capitalized anyway, so it is no evidence of a name ("USA Today").
  const isProperName =
    words.length > 1 && /^[A-Z]/.test(previousWord) && CAPITALIZED_COMMON_WORD_PATTERN.test(text);
  const hasOwnPreposition = /^(?:at|by|due|every|for|on|starting) |^!/i.test(text);
  return (
    isProperName ||
    (/^\d/.test(text) && TIME_RANGE_START_PATTERN.test(textBefore)) ||
    (!hasOwnPreposition && BINDING_WORDS.has(previousWord.toLowerCase()))
  );
}

/** Returns whether the words after a phrase that does not end the text make it part of the title. */
export function isBoundToNextWord({ text, textBefore, textAfter }) {
  if (text.startsWith('!')) return false;
  const [nextWord = ''] = splitWords(textAfter);
  if (textBefore === '') {
    // "Tomorrow call mum" has a date; "Tomorrow Never Dies" and "5am club" have none.
    return /^[A-Z]/.test(nextWord) || /^\d/.test(text) || LIST_OR_RANGE_PATTERN.test(nextWord);
  }
  return /^[a-z&–-]/i.test(nextWord) && !CLAUSE_WORDS.has(nextWord.toLowerCase());
}
