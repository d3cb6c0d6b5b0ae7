import { ROUTES } from '../routes';

export const SETTINGS_SCREENS = {
  [ROUTES.settings]: {
    getComponent: () => require('../../screens/settings/SettingsScreen').SettingsScreen,
  },
  [ROUTES.about]: {
    getComponent: () => require('../../screens/settings/AboutScreen').AboutScreen,
  },
  [ROUTES.privacy]: {
    getComponent: () => require('../../screens/settings/PrivacyScreen').PrivacyScreen,
  },
};
