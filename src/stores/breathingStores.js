import { EVEN_BREATHING_ID } from '../data/content';
import { DEFAULT_ROUNDS, isValidRoundCount, isValidSession } from '../domain/breathing';
import { isString } from '../domain/validation';
import { createLogStore } from './createLogStore';
import { createValueStore } from './createValueStore';

/** The pattern and round count that were last chosen in the Breathing Room. */
function createBreathingChoiceStore(dependencies) {
  return createValueStore(
    {
      name: 'breathingChoice',
      defaultValue: { patternId: EVEN_BREATHING_ID, rounds: DEFAULT_ROUNDS },
      isValid: ({ patternId, rounds }) => isString(patternId) && isValidRoundCount(rounds),
    },
    dependencies,
  );
}

export function createBreathingStores(dependencies) {
  return {
    breathingChoice: createBreathingChoiceStore(dependencies),
    breathingSessions: createLogStore(
      { name: 'breathingSessions', isValidEvent: isValidSession },
      dependencies,
    ),
  };
}
