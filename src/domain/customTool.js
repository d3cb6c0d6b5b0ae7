import { formatNumber } from './formatting';
import { isString, isTimestamp } from './validation';

export const CUSTOM_TOOL_FIELDS = {
  title: { maxLength: 60, emptyError: 'Give your tool a title.' },
  steps: { maxLength: 1000, emptyError: 'Write at least one step.' },
};

export function isValidCustomTool({ id, title, steps, createdAt, updatedAt }) {
  return [id, title, steps].every(isString) && [createdAt, updatedAt].every(isTimestamp);
}

export function getCustomToolContent({ title, steps }) {
  return JSON.stringify([title, steps]);
}

/** Returns the error to show for the field `name` of `CUSTOM_TOOL_FIELDS`, or null. */
export function getFieldError(name, text) {
  const { maxLength, emptyError } = CUSTOM_TOOL_FIELDS[name];
  const { length } = text.trim();
  if (length === 0) return emptyError;
  if (length <= maxLength) return null;
  return `Keep it to ${formatNumber(maxLength)} characters. That’s ${formatNumber(length - maxLength)} too many.`;
}
