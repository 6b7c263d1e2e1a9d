import { formatClockTime, formatLongDate, formatRelativeDate, parseTimeOfDay } from './formatDates';

const calendar = { today: '2027-01-12', isDayBeforeMonth: true };

it.each([
  ['2027-01-10', '10 Jan'],
  ['2027-01-11', 'Yesterday'],
  ['2027-01-12', 'Today'],
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-18', 'Monday'],
  ['2027-01-19', '19 Jan'],
  ['2028-01-12', '12 Jan 2028'],
])('formats %s as %s', (date, expectedText) => {
  expect(formatRelativeDate(date, calendar)).toBe(expectedText);
});

it("follows the device's date order", () => {
  expect(formatRelativeDate('2027-03-01', { ...calendar, isDayBeforeMonth: false })).toBe('Mar 1');
});

it.each([
  [true, '17:30'],
  [false, '5:30 PM'],
])('formats a time for uses24HourClock %s', (uses24HourClock, expectedText) => {
  expect(formatClockTime(parseTimeOfDay('17:30'), { uses24HourClock })).toBe(expectedText);
});

it('parses a time of day on a future date, where no former UTC offset applies', () => {
  expect(parseTimeOfDay('00:00').getTime()).toBeGreaterThan(Date.now());
});

it.each([
  [true, 'Monday, 5 March 2040'],
  [false, 'Monday, March 5, 2040'],
])('formats a long date in another year for isDayBeforeMonth %s', (isDayBeforeMonth, expected) => {
  expect(formatLongDate('2040-03-05', { ...calendar, isDayBeforeMonth })).toBe(expected);
});
