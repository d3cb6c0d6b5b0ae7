import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A "day" is a `YYYY-MM-DD` string. It has no time zone, so travel and daylight saving keep it.

/** Returns the local day of `date`, which is a Date, epoch milliseconds or an ISO timestamp. */
export function formatDay(date) {
  return format(date, 'yyyy-MM-dd');
}

/** Returns local midnight of `day`. */
export function parseDay(day) {
  return parseISO(day);
}

/** "Sunday 10 January", with the year added when it differs from the year of `today`. */
export function formatLongDay(day, today) {
  const isSameYear = day.slice(0, 4) === today.slice(0, 4);
  return format(parseDay(day), isSameYear ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}

/** "January 2027". */
export function formatMonth(day) {
  return format(parseDay(day), 'MMMM yyyy');
}

/** "Sun". */
export function formatWeekday(day) {
  return format(parseDay(day), 'EEE');
}

export function formatTime(date, uses24HourClock) {
  return format(date, uses24HourClock ? 'H:mm' : 'h:mm aaa');
}

export function getTimeOfDay(date) {
  const hour = new Date(date).getHours();
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}
