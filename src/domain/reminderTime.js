import { format } from 'date-fns/format';

// A "reminder time" is a local `HH:mm` string.

export const DEFAULT_REMINDER_TIME = '20:00';

export function parseReminderTime(reminderTime) {
  const [hour, minute] = reminderTime.split(':').map(Number);
  return { hour, minute };
}

/** Returns a Date for pickers and formatting. Its fixed day has no daylight-saving gap. */
export function getReminderDate(reminderTime) {
  const { hour, minute } = parseReminderTime(reminderTime);
  return new Date(2020, 0, 15, hour, minute);
}

export function formatReminderTime(date) {
  return format(date, 'HH:mm');
}
