export const SKETCHBOOK_SCREENS = {};
