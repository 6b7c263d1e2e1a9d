import { getLocalDate, getUtcOffsetMinutes, isTimezone } from './timezones.js';

it.each([
  ['UTC', true],
  ['Asia/Kolkata', true],
  ['Europe/Kyiv', true],
  ['Europe/Atlantis', false],
  ['', false],
])('isTimezone(%j) is %s', (timezone, expected) => {
  expect(isTimezone(timezone)).toBe(expected);
});

it.each([
  ['2027-01-15T07:59Z', 'America/Los_Angeles', '2027-01-14'],
  ['2027-01-15T08:00Z', 'America/Los_Angeles', '2027-01-15'],
  ['2027-01-14T11:00Z', 'Pacific/Auckland', '2027-01-15'],
])('the local date at %s in %s is %s', (isoTime, timezone, expected) => {
  expect(getLocalDate(Date.parse(isoTime), timezone)).toBe(expected);
});

it.each([
  ['2027-01-15T23:00:45Z', 'Europe/Berlin', 60],
  ['2027-07-15T12:00Z', 'Europe/Berlin', 120],
  ['2027-01-15T12:00Z', 'Asia/Kolkata', 330],
  ['2027-01-01T02:00Z', 'Pacific/Honolulu', -600],
])('the UTC offset at %s in %s is %i minutes', (isoTime, timezone, expected) => {
  expect(getUtcOffsetMinutes(Date.parse(isoTime), timezone)).toBe(expected);
});
