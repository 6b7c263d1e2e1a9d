import { filterTimezoneOptions, formatUtcOffset, listTimezoneOptions } from './timezoneOptions';

it.each([
  ['UTC', 'GMT'],
  ['Europe/Berlin', 'GMT+1'],
  ['Asia/Kathmandu', 'GMT+5:45'],
  ['America/St_Johns', 'GMT−3:30'],
])('formats the January offset of %s', (timezone, expectedText) => {
  expect(formatUtcOffset(timezone, Date.parse('2027-01-12T12:00Z'))).toBe(expectedText);
});

it("lists the device's timezone first", () => {
  expect(listTimezoneOptions('Asia/Calcutta')[0].timezone).toBe('Asia/Calcutta');
});

it.each(['germany', 'MUNICH ', 'Europe/Berlin'])('finds Berlin by "%s"', (query) => {
  expect(filterTimezoneOptions(listTimezoneOptions('UTC'), query)[0].timezone).toBe(
    'Europe/Berlin',
  );
});
