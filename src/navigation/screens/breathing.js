export const BREATHING_SCREENS = {};
