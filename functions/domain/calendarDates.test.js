import {
  addCalendarDays,
  formatCalendarDate,
  getDayDifference,
  isCalendarDate,
  parseCalendarDate,
} from './calendarDates.js';

it.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-1-5', false],
  ['2027-01-15T00:00', false],
])('isCalendarDate(%s) is %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});

it('parses a calendar date as local midnight', () => {
  expect(parseCalendarDate('2027-01-15')).toEqual(new Date(2027, 0, 15));
});

it.each([0, 23])('formats a date picked at local hour %i as that date', (hour) => {
  expect(formatCalendarDate(new Date(2027, 0, 15, hour))).toBe('2027-01-15');
});

it.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
])('addCalendarDays(%s, %i) is %s', (date, dayCount, expected) => {
  expect(addCalendarDays(date, dayCount)).toBe(expected);
});

it.each([
  ['2027-03-15', '2027-03-13', 2],
  ['2027-01-11', '2027-01-12', -1],
])('getDayDifference(%s, %s) is %i', (laterDate, earlierDate, expected) => {
  expect(getDayDifference(laterDate, earlierDate)).toBe(expected);
});
