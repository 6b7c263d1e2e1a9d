import { getLocalDate, isTimezone } from '@focus-buddy-do/functions/domain/timezones';
import { millisecondsInMinute } from 'date-fns/constants';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { subscribeToResume } from '../services/appState';
import { readDeviceLocale } from '../services/deviceLocale';
import { getProfile, useDocumentStore } from './documentStore';

function readCalendar() {
  const { timezone: deviceTimezone, ...formats } = readDeviceLocale();
  // Another phone can store a name that this one lacks, such as Europe/Kyiv on an older Android.
  const profileTimezone = getProfile()?.timezone;
  const timezone = isTimezone(profileTimezone) ? profileTimezone : deviceTimezone;
  return {
    ...formats,
    timezone,
    deviceTimezone,
    deviceToday: getLocalDate(Date.now(), deviceTimezone),
    today: getLocalDate(Date.now(), timezone),
  };
}

/** `timezone` and `today` follow the profile; the other fields are the device's settings. */
export const useCalendarStore = create(readCalendar);

function refreshCalendar() {
  const calendar = readCalendar();
  if (!shallow(calendar, useCalendarStore.getState())) useCalendarStore.setState(calendar);
}

/** Keeps the store current across midnight, resume and profile changes. Returns the stop function. */
export function startCalendarUpdates() {
  let timeoutId;

  // Midnight falls on a minute boundary in every timezone.
  function refreshEveryMinute() {
    refreshCalendar();
    const delayMs = millisecondsInMinute - (Date.now() % millisecondsInMinute);
    timeoutId = setTimeout(refreshEveryMinute, delayMs);
  }

  refreshEveryMinute();
  const unsubscribeFromResume = subscribeToResume(refreshCalendar);
  const unsubscribeFromProfile = useDocumentStore.subscribe((state, previousState) => {
    if (state.users !== previousState.users) refreshCalendar();
  });
  return () => {
    clearTimeout(timeoutId);
    unsubscribeFromResume();
    unsubscribeFromProfile();
  };
}
