const TIMESTAMP_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T\d\d:\d\d:\d\d\.\d{3}Z$/;
const DAY_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

export function isString(value) {
  return typeof value === 'string';
}

export function isBoolean(value) {
  return typeof value === 'boolean';
}

export function isStringArray(value) {
  return Array.isArray(value) && value.every(isString);
}

/** True for the output of `Date.prototype.toISOString`. */
export function isTimestamp(value) {
  return isString(value) && TIMESTAMP_PATTERN.test(value) && !Number.isNaN(Date.parse(value));
}

/** True for a `YYYY-MM-DD` string that names a day of the calendar. */
export function isDay(value) {
  if (!isString(value) || !DAY_PATTERN.test(value)) return false;
  const [year, month, day] = value.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1, day)).getUTCDate() === day;
}

/** True for an integer from 1 to 5, and for null, which means "not rated". */
export function isOptionalRating(value) {
  return value === null || (Number.isInteger(value) && value >= 1 && value <= 5);
}
