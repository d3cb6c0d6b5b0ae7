import { isDay, isStringArray } from '../domain/validation';
import { createValueStore } from './createValueStore';

/** Holds the rotation that `advanceRotation` describes. */
export function createDailyPromptStore(dependencies) {
  return createValueStore(
    {
      name: 'dailyPrompt',
      defaultValue: { day: null, shownIds: [] },
      isValid: ({ day, shownIds }) => (day === null || isDay(day)) && isStringArray(shownIds),
      isBackedUp: false,
    },
    dependencies,
  );
}
