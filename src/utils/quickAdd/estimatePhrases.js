import { MAX_ESTIMATE_MIN } from '@focus-buddy-do/functions/domain/tasks';

const HOUR_UNIT = '(?:hours?|hrs?|h)';
const MINUTE_UNIT = '(?:minutes?|mins?|m)';
const HOURS = `(\\d{1,2}(?:[.,]\\d{1,2})?) ?${HOUR_UNIT}(?: ?([0-5]?\\d) ?${MINUTE_UNIT}|([0-5]\\d))?`;
const MINUTES = `(\\d{1,3}) ?${MINUTE_UNIT}`;
const HOURS_PATTERN = new RegExp(HOURS, 'i');
const MINUTES_PATTERN = new RegExp(MINUTES, 'i');

const MEASUREMENT_CONTEXT_PATTERN =
  /\b(?:run|jog|sprints?|swim|dive|row|freestyle|buy|order|measure|cut|cable|cord|rope|hose|wire|raise)\b/i;

/** A bare "m" also stands for metres and millions: "Run 400m", "HDMI lead 2m", "Raise 5M". */
function isAmbiguousUnit({ text, textBefore, minuteCount }) {
  if (!/m$/i.test(text)) return false;
  const isTypicalLength = minuteCount < 5 || minuteCount % 100 === 0;
  return isTypicalLength || text.endsWith('M') || MEASUREMENT_CONTEXT_PATTERN.test(textBefore);
}

function parseMinuteCount({ text, textBefore }) {
  const hoursMatch = HOURS_PATTERN.exec(text);
  if (hoursMatch) {
    const [, hours, minutesWithUnit, minutesWithoutUnit] = hoursMatch;
    const extraMinuteCount = Number(minutesWithUnit ?? minutesWithoutUnit ?? 0);
    return Math.round(Number(hours.replace(',', '.')) * 60) + extraMinuteCount;
  }
  const minuteCount = Number(MINUTES_PATTERN.exec(text)[1]);
  return isAmbiguousUnit({ text, textBefore, minuteCount }) ? null : minuteCount;
}

function resolveEstimate(candidate) {
  const estimateMin = parseMinuteCount(candidate);
  return estimateMin && estimateMin <= MAX_ESTIMATE_MIN ? { estimateMin } : null;
}

export const ESTIMATE_MATCHER = {
  kind: 'estimateMin',
  trailingSource: `(?:for |~)?(?:${HOURS}|${MINUTES})`,
  inlineSource: `for (?:${HOURS}|${MINUTES})`,
  resolveValues: resolveEstimate,
};
