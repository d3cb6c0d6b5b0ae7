import { ROUTES } from '../routes';

export const SETTINGS_SCREENS = {
  [ROUTES.settings]: {
    getComponent: () => require('../../screens/settings/SettingsScreen').SettingsScreen,
  },
};
