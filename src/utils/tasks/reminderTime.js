/** The time of day (HH:mm) of the reminder for a dated task that has no `reminderTime`. */
export const DEFAULT_REMINDER_TIME = '09:00';
