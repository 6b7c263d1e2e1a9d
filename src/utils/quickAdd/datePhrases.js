// chrono-node alone reads dates into "SAT practice" or "1/2 of worksheet", so these patterns select
// the phrases and chrono-node only resolves them.
import { addCalendarDays, parseCalendarDate } from '@focus-buddy-do/functions/domain/calendarDates';
import { getNextDueDate } from '@focus-buddy-do/functions/domain/repeats';
import { getCalendarDate, getClockTime, parseDateComponents } from './dateComponents';

const FULL_WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
const WEEKDAY = `(?:${FULL_WEEKDAY}|mon|tues?|wed|thu|thurs?|fri|sat|sun)`;
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const ORDINAL = '\\d{1,2}(?:st|nd|rd|th)';
const DAY = `(?:${ORDINAL}|\\d{1,2})`;
const DAY_AND_MONTH = `(?:${MONTH} ${DAY}|(?:the )?${DAY} (?:of )?${MONTH})`;
const ABSOLUTE_DATE = `(?:${WEEKDAY},? )?${DAY_AND_MONTH}(?:,? \\d{4})?|\\d{4}-\\d{2}-\\d{2}`;
const DAY_PERIOD = '(?: (?:morning|afternoon|evening|night))?';
const RELATIVE_DAY = `(?:today|tonight|(?:(?:the )?day after )?tomorrow|tmrw?)${DAY_PERIOD}`;
const RELATIVE_WEEKDAY = `(?:(?:this|next) )?${WEEKDAY}(?: (?:this|next) week)?${DAY_PERIOD}`;
const OFFSET = 'in (?:\\d{1,3}|a|one|two|three|four) (?:day|week|month)s?|next (?:week|month)';
const NAMED_DATE = `${ABSOLUTE_DATE}|${RELATIVE_DAY}|${RELATIVE_WEEKDAY}`;
const PREPOSITION = '(?:due (?:on|by)|due|on|by|starting(?: on)?)';
const DATE = `(?:${PREPOSITION} )?(?:${NAMED_DATE}|${OFFSET})|${PREPOSITION} the ${ORDINAL}`;

const TIME_12_HOUR = '(?:1[0-2]|0?[1-9])(?:[:.][0-5]\\d)? ?(?:[ap]m|[ap]\\.m\\.?)';
// A one-digit hour without am or pm ("dinner at 7:30") is ambiguous.
const TIME_24_HOUR = '(?:[01]\\d|2[0-3]):[0-5]\\d';

const REPEAT_RULE_BY_PHRASE = {
  'every day': 'daily',
  'every weekday': 'weekdays',
  'every workday': 'weekdays',
  'every week': 'weekly',
  'every month': 'monthly',
  'every year': 'yearly',
  everyday: 'daily',
  daily: 'daily',
  weekly: 'weekly',
  monthly: 'monthly',
  yearly: 'yearly',
};
const REPEAT = `${Object.keys(REPEAT_RULE_BY_PHRASE).join('|')}|every ${WEEKDAY}${DAY_PERIOD}`;

const LEADING_PREPOSITION_PATTERN = new RegExp(`^(?:${PREPOSITION} )?(?:the )?`, 'i');
const ORDINAL_PATTERN = new RegExp(`^${ORDINAL}$`, 'i');
const LEADING_TIME_PATTERN = new RegExp(`^ (?:at )?(?:${TIME_12_HOUR}|${TIME_24_HOUR})`, 'i');
const TRAILING_SCHEDULE_PATTERN = new RegExp(`\\b(?:${DATE}|${REPEAT}),? $`, 'i');
const RANGE_START_PATTERN = new RegExp(`\\b(?:${NAMED_DATE})(?:,| [-–/])? $`, 'i');
const DATE_MENTION_PATTERN = new RegExp(
  `\\b(?:${FULL_WEEKDAY}s?|tomorrow|weekend|every|${ORDINAL}|${ABSOLUTE_DATE}|${OFFSET}|` +
    "\\d+[/.]\\d+)(?![\\w'’])",
  'i',
);

// The longest gap between two dates with the same day of the month, such as 31 August to 31 October.
const MAX_DAY_OF_MONTH_GAP = 61;

function findNextDayOfMonth(dayOfMonth, referenceDate) {
  for (let dayCount = 0; dayCount < MAX_DAY_OF_MONTH_GAP; dayCount += 1) {
    const date = addCalendarDays(referenceDate, dayCount);
    if (parseCalendarDate(date).getDate() === dayOfMonth) return date;
  }
  return null;
}

function resolveUpcomingDate(dateText, referenceDate) {
  if (ORDINAL_PATTERN.test(dateText)) {
    return findNextDayOfMonth(parseInt(dateText, 10), referenceDate);
  }
  const components = parseDateComponents(dateText, referenceDate, { forwardDate: true });
  return components && getCalendarDate(components);
}

function resolveDueDate({ text, textBefore, textAfter, referenceDate }) {
  // "Gym mon, wed, fri" names several dates; "Study SAT tomorrow" does not.
  const previousDate = RANGE_START_PATTERN.exec(textBefore)?.[0];
  if (previousDate && !/^(?:SAT|sun) $/.test(previousDate)) return null;
  const isOrdinaryWord =
    /^(?:on )?(?:sat|sun)$/i.test(text) && !LEADING_TIME_PATTERN.test(textAfter);
  if (isOrdinaryWord || /\bSAT\b/.test(text)) return null;
  const dueDate = resolveUpcomingDate(text.replace(LEADING_PREPOSITION_PATTERN, ''), referenceDate);
  // A past date is the subject of the task: "Essay on 4 July 1776".
  return dueDate && dueDate >= referenceDate ? { dueDate } : null;
}

function resolveReminderTime({ text, textBefore, referenceDate }) {
  // Without a preposition or a date before it, "13:34" can be a verse and "noon" part of a name.
  const needsContext = /^(?:[\d:]+|noon)$/i.test(text);
  if (needsContext && !TRAILING_SCHEDULE_PATTERN.test(textBefore)) return null;
  const components = parseDateComponents(text.replace(/^(?:at|by|@) ?/i, ''), referenceDate);
  return components && { reminderTime: getClockTime(components) };
}

function resolveRepeatRule({ text, referenceDate }) {
  const repeatRule = REPEAT_RULE_BY_PHRASE[text.toLowerCase()];
  if (!repeatRule) {
    const weekday = text.split(' ')[1];
    return { repeatRule: 'weekly', firstDate: resolveUpcomingDate(weekday, referenceDate) };
  }
  const afterDate = addCalendarDays(referenceDate, -1);
  const firstDate = getNextDueDate({ repeatRule, anchorDate: referenceDate, afterDate });
  return { repeatRule, firstDate };
}

/** Returns whether `text` refers to a day, even in a form too uncertain to become the due date. */
export function hasDateMention(text) {
  return DATE_MENTION_PATTERN.test(text);
}

export const DUE_DATE_MATCHER = {
  kind: 'dueDate',
  trailingSource: DATE,
  inlineSource: `${PREPOSITION} (?:${NAMED_DATE})|${RELATIVE_DAY}|(?:${NAMED_DATE})(?= at \\d| ${TIME_12_HOUR})`,
  resolveValues: resolveDueDate,
};

export const REMINDER_TIME_MATCHER = {
  kind: 'reminderTime',
  trailingSource: `(?:at |by |@ ?)?(?:${TIME_12_HOUR}|${TIME_24_HOUR}|noon)`,
  inlineSource: `(?:at |by )?${TIME_12_HOUR}|at (?:${TIME_24_HOUR}|noon)`,
  resolveValues: resolveReminderTime,
};

export const REPEAT_RULE_MATCHER = {
  kind: 'repeatRule',
  trailingSource: REPEAT,
  inlineSource: `(?=every )(?:${REPEAT})`,
  resolveValues: resolveRepeatRule,
};
