import { ROUTES } from '../routes';
import { BACKUP_SCREENS } from './backup';
import { BREATHING_SCREENS } from './breathing';
import { CHAT_SCREENS } from './chat';
import { EXPLORE_SCREENS } from './explore';
import { INTERVIEW_SCREENS } from './interview';
import { JOURNAL_SCREENS } from './journal';
import { SETTINGS_SCREENS } from './settings';
import { SKETCHBOOK_SCREENS } from './sketchbook';
import { SKILLS_SCREENS } from './skills';
import { TOOLKIT_SCREENS } from './toolkit';

/** Maps each route name to its `Screen` props. `getComponent` defers loading until first use. */
export const SCREENS = {
  [ROUTES.home]: { getComponent: () => require('../../screens/home/HomeScreen').HomeScreen },
  [ROUTES.crisisHelp]: {
    getComponent: () => require('../../screens/crisis/CrisisHelpScreen').CrisisHelpScreen,
    options: { animation: 'fade' },
  },
  ...BACKUP_SCREENS,
  ...BREATHING_SCREENS,
  ...CHAT_SCREENS,
  ...EXPLORE_SCREENS,
  ...INTERVIEW_SCREENS,
  ...JOURNAL_SCREENS,
  ...SETTINGS_SCREENS,
  ...SKETCHBOOK_SCREENS,
  ...SKILLS_SCREENS,
  ...TOOLKIT_SCREENS,
};
