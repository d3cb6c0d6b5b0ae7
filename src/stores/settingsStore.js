import { isBoolean, isString } from '../domain/validation';
import { createValueStore } from './createValueStore';

export const DEFAULT_SETTINGS = {
  hasSeenIntroduction: false,
  appearance: 'system',
  haptics: true,
  lockEnabled: false,
  reminderTime: null,
  crisisRegion: null,
  chatEnabled: true,
  hasChatConsent: false,
};

/** Corrupt settings are not a first run, and may have had the lock on. */
const RECOVERY_SETTINGS = { hasSeenIntroduction: true, lockEnabled: true };

function isValidSettings(settings) {
  const { hasSeenIntroduction, haptics, lockEnabled, chatEnabled, hasChatConsent } = settings;
  return (
    [hasSeenIntroduction, haptics, lockEnabled, chatEnabled, hasChatConsent].every(isBoolean) &&
    ['system', 'light', 'dark'].includes(settings.appearance) &&
    (settings.reminderTime === null || /^([01]\d|2[0-3]):[0-5]\d$/.test(settings.reminderTime)) &&
    (settings.crisisRegion === null || isString(settings.crisisRegion))
  );
}

export function createSettingsStore(dependencies) {
  const store = createValueStore(
    {
      name: 'settings',
      defaultValue: DEFAULT_SETTINGS,
      isValid: isValidSettings,
      // Settings describe this phone. A restore must not change its lock or its chat consent.
      isBackedUp: false,
    },
    dependencies,
  );

  store.subscribe(({ problem, value }, previousState) => {
    if (problem === 'corrupt' && previousState.problem !== 'corrupt') {
      store.setState({ value: { ...value, ...RECOVERY_SETTINGS } });
    }
  });

  return store;
}
