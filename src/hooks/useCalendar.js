import { useCalendarStore } from '../stores/calendarStore';

/**
 * Returns `{today, timezone, deviceToday, deviceTimezone, weekStartsOn, isDayBeforeMonth,
 * uses24HourClock}`. Unlike the profile's, this `timezone` is always one that the device supports.
 */
export const useCalendar = () => useCalendarStore();
