import { isCalendarDate } from '@focus-buddy-do/functions/domain/calendarDates';
import { getCalendarDate, getClockTime, parseDateComponents } from '../quickAdd/dateComponents';
import { findPhrases, getPhraseFields, removePhrases } from '../quickAdd/findPhrases';

const MAX_DATE_LENGTH = 80;
const ISO_DATE_PATTERN = /^(\d{4}-\d{2}-\d{2})(?:[T ]((?:[01]\d|2[0-3]):[0-5]\d)(?::\d{2})?)?$/;
const REPEAT_PATTERN = /^(?:every|daily|weekly|monthly|yearly)/i;
const NUMERIC_DATE_PATTERN = /(?:^|\s)(\d{1,2})[/.-](\d{1,2})(?!\d| ?[ap]m)/i;
const UNREADABLE_RESULT = { fields: {}, problem: "can't be read" };

function isAmbiguousDate(text) {
  const match = NUMERIC_DATE_PATTERN.exec(text);
  if (!match) return false;
  const [first, second] = match.slice(1).map(Number);
  return first !== second && first <= 12 && second <= 12;
}

/** Rewrites Todoist's own repeat forms ("every! day", "every 15th", "every 3 May") for quick add. */
function normalizeRepeatText(text) {
  return text
    .toLowerCase()
    .replace(/^every!/, 'every')
    .replace(/^every (\d{1,2})(?:st|nd|rd|th)?(?=$| at )/, 'every month on the $1th')
    .replace(/^every (?=\d|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec))/, 'every year on ')
    .replace(' from ', ' starting ');
}

function parseRepeat(text, referenceDate) {
  const repeatText = normalizeRepeatText(text);
  const phrases = findPhrases(repeatText, referenceDate);
  const { dueDate, reminderTime, repeatRule, estimateMin } = getPhraseFields(
    phrases,
    referenceDate,
  );
  if (!repeatRule || estimateMin || removePhrases(repeatText, phrases) !== '') {
    return { fields: {}, problem: "is a repeat that this app doesn't have" };
  }
  return { fields: { dueDate, reminderTime, repeatRule } };
}

function parseSingleDate(text, referenceDate) {
  // A date without a year takes the nearest one, so that an overdue task stays overdue.
  let components = parseDateComponents(text, referenceDate);
  if (components?.isOnlyWeekdayComponent()) {
    components = parseDateComponents(text, referenceDate, { forwardDate: true });
  } else if (!components?.isCertain('day')) {
    return UNREADABLE_RESULT;
  }

  const dueDate = getCalendarDate(components);
  if (!isCalendarDate(dueDate)) return UNREADABLE_RESULT;
  if (components.isCertain('timezoneOffset')) {
    return { fields: { dueDate }, problem: 'has its own timezone and gets no reminder' };
  }
  const reminderTime = components.isCertain('hour') ? getClockTime(components) : null;
  const fields = { dueDate, reminderTime };
  const year = String(components.get('year'));
  if (components.isDateWithUnknownYear() && !referenceDate.startsWith(year)) {
    return { fields, problem: `has no year and is taken as ${year}` };
  }
  return { fields };
}

/**
 * Returns `{fields, problem?}` for a DATE or DEADLINE cell. `problem` completes the sentence
 * "The date …".
 */
export function parseTodoistDate({ text, language = 'en', referenceDate }) {
  const [, dueDate, reminderTime = null] = ISO_DATE_PATTERN.exec(text) ?? [];
  if (dueDate && isCalendarDate(dueDate)) return { fields: { dueDate, reminderTime } };

  // Words of another language can look English: Spanish "mar 15" is Tuesday the 15th.
  const isReadable = /^en/i.test(language) || /^\d/.test(text);
  if (!isReadable || text.length > MAX_DATE_LENGTH) return UNREADABLE_RESULT;
  if (isAmbiguousDate(text)) return { fields: {}, problem: 'could be day or month first' };

  const parseText = REPEAT_PATTERN.test(text) ? parseRepeat : parseSingleDate;
  return parseText(text.replace(/\s+/g, ' '), referenceDate);
}
