import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { startCalendarUpdates, useCalendarStore } from './calendarStore';
import { useDocumentStore } from './documentStore';

let stopCalendarUpdates;

const setProfileTimezone = (timezone) =>
  useDocumentStore.setState({ users: { maya: { timezone } } });

function resumeApp() {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener('active');
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-12T22:59:30Z') });
  setProfileTimezone('Europe/Berlin');
  stopCalendarUpdates = startCalendarUpdates();
});

afterEach(() => {
  stopCalendarUpdates();
  jest.useRealTimers();
});

it("advances today at midnight in the profile's timezone", () => {
  jest.advanceTimersByTime(30_000);

  expect(useCalendarStore.getState().today).toBe('2027-01-13');
});

it('recomputes today on resume', () => {
  jest.setSystemTime(Date.parse('2027-01-15T12:00Z'));

  resumeApp();

  expect(useCalendarStore.getState().today).toBe('2027-01-15');
});

it("recomputes today when the profile's timezone changes", () => {
  setProfileTimezone('Pacific/Auckland');

  expect(useCalendarStore.getState().today).toBe('2027-01-13');
});

it("uses the device's timezone if Intl refuses the profile's", () => {
  getCalendars.mockReturnValueOnce([{ timeZone: 'Pacific/Auckland' }]);

  setProfileTimezone('Europe/Unknown');

  expect(useCalendarStore.getState().today).toBe('2027-01-13');
});

it("uses UTC if Intl refuses the device's timezone", () => {
  getCalendars.mockReturnValueOnce([{ timeZone: 'GMT+05:30' }]);

  resumeApp();

  expect(useCalendarStore.getState().deviceTimezone).toBe('UTC');
});

it("reads the formats from the device's locale", () => {
  getLocales.mockReturnValueOnce([{ languageTag: 'en-US' }]);
  getCalendars.mockReturnValueOnce([{ timeZone: 'UTC', uses24hourClock: false, firstWeekday: 1 }]);

  resumeApp();

  expect(useCalendarStore.getState()).toMatchObject({
    weekStartsOn: 0,
    uses24HourClock: false,
    isDayBeforeMonth: false,
  });
});
