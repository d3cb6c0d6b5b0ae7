export const TOOLKIT_SCREENS = {};
