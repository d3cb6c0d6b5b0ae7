import { ROUTES } from '../routes';

export const SKILLS_SCREENS = {
  [ROUTES.skills]: {
    getComponent: () => require('../../screens/skills/SkillsScreen').SkillsScreen,
  },
  [ROUTES.skillDetail]: {
    getComponent: () => require('../../screens/skills/SkillDetailScreen').SkillDetailScreen,
  },
};
