import breathingPatterns from './content/breathingPatterns.json';
import guidedJournals from './content/guidedJournals.json';
import interviewQuestions from './content/interviewQuestions.json';
import prompts from './content/prompts.json';
import skills from './content/skills.json';
import tools from './content/tools.json';
import xpeditions from './content/xpeditions.json';

export const BREATHING_PATTERNS = breathingPatterns;
export const GUIDED_JOURNALS = guidedJournals;
export const INTERVIEW_QUESTIONS = interviewQuestions;
export const PROMPTS = prompts;
export const SKILLS = skills;
export const TOOLS = tools;
export const XPEDITIONS = xpeditions;

/** Every item that an Xpedition, a recommendation or a chat card can open. */
export const CONTENT_ITEMS = [
  ...skills,
  ...tools,
  ...guidedJournals,
  ...prompts,
  ...breathingPatterns,
];

/** The pattern without breath holds, which every shortcut for a distressed user starts. */
export const EVEN_BREATHING_ID = 'breathing-even';

const ITEMS_BY_ID = new Map(CONTENT_ITEMS.map((item) => [item.id, item]));

/** Returns undefined for an unknown `id`. */
export function getContentItem(id) {
  return ITEMS_BY_ID.get(id);
}

/** Returns undefined for an unknown `id`. */
export function getXpedition(id) {
  return xpeditions.find((xpedition) => xpedition.id === id);
}
