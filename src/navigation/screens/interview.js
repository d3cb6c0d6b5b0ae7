export const INTERVIEW_SCREENS = {};
