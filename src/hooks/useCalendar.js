import { useCalendarStore } from '../stores/calendarStore';

/** Returns `{today, deviceTimezone, weekStartsOn, isDayBeforeMonth, uses24HourClock}`. */
export const useCalendar = () => useCalendarStore();
