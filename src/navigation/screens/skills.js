export const SKILLS_SCREENS = {};
