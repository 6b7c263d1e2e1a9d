import { useCalendarStore } from '../stores/calendarStore';

/** Returns `{today, deviceToday, deviceTimezone, weekStartsOn, isDayBeforeMonth, uses24HourClock}`. */
export const useCalendar = () => useCalendarStore();
