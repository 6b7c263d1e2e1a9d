// The words around a phrase decide whether it schedules the task or belongs to the title.
import { splitWords } from '../splitWords';

function createWordSet(...wordGroups) {
  return new Set(wordGroups.join(' ').split(' '));
}

// A phrase after one of these completes it: "Move meeting to Friday", "Shop Black Friday".
const BINDING_WORDS = createWordSet(
  'a an the my our your next last first second third fourth other each every per',
  'about after at before between by for from of past since than through till to under until within',
  'and or & not except is was',
  'ash black casual cyber easter freaky good palm pancake shrove super taco',
);

// A phrase inside the title must be followed by one of these. Any other word can make it a
// modifier ("on Friday prayers"), a range ("3pm to 5pm") or another timezone ("5pm EST").
const CLAUSE_WORDS = createWordSet('about after at before by for if in on re with today tomorrow');

const CONTINUATION_WORDS = createWordSet('and or & to through until is');

// "Call back in 10 min" has no estimate, and "Meeting 3 - 5pm" does not start at 5pm.
const NUMBER_PREFIX_PATTERN = /(?:\bin|\d ?(?:[ap]m)? [-–]) $/i;
// The date in "Plan next week" is the object of the verb.
const PLANNING_VERB_PATTERN = /^(?:plan|organi[sz]e|schedule|cancel) $/i;
const PREPOSITION_PATTERN = /^(?:at|by|due|every|for|on|starting) /i;

const CAPITALIZED_UNIT_PATTERN = / (?:Days?|Night|Minutes|Hours)\b/;
const CAPITALIZED_ADVERB_PATTERN = /^(?:Today|Tomorrow|Tonight|Daily|Weekly|Monthly)\b/;

/** Matches "Watch 60 Minutes" and "Read USA Today". A title's first word is capitalized anyway. */
function isProperName(text, previousWords) {
  const followsName = previousWords.length > 1 && /^[A-Z]/.test(previousWords.at(-1));
  return (
    CAPITALIZED_UNIT_PATTERN.test(text) || (followsName && CAPITALIZED_ADVERB_PATTERN.test(text))
  );
}

/** Returns whether the words before `text` make it part of the title. */
export function isBoundToPreviousWord({ text, textBefore }) {
  if (text.startsWith('!') || PREPOSITION_PATTERN.test(text)) return false;
  const previousWords = splitWords(textBefore);
  return (
    BINDING_WORDS.has(previousWords.at(-1)?.toLowerCase()) ||
    isProperName(text, previousWords) ||
    (/^\d/.test(text) ? NUMBER_PREFIX_PATTERN : PLANNING_VERB_PATTERN).test(textBefore)
  );
}

/** Returns whether the words after a phrase that does not end the text make it part of the title. */
export function isBoundToNextWord({ text, textBefore, textAfter }) {
  if (text.startsWith('!')) return false;
  const [nextWord = ''] = splitWords(textAfter);
  if (textBefore === '') {
    // "Tomorrow call mum" has a date; "Tomorrow Never Dies" and "5am club" have none.
    return /^[A-Z]/.test(nextWord) || /^\d/.test(text) || CONTINUATION_WORDS.has(nextWord);
  }
  return /^[^\d.,;:!(]/.test(nextWord) && !CLAUSE_WORDS.has(nextWord.toLowerCase());
}
