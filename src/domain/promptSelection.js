import { getContentItem, PROMPTS } from '../data/content';
import { filterByTopic } from './topics';

// Trauma is absent: its prompts are offered only to a user who selects that topic.
const DAILY_TOPICS = [
  'happiness',
  'anxiety',
  'bestSelf',
  'relationships',
  'sadness',
  'fear',
  'anger',
];

function listGeneralPrompts() {
  return PROMPTS.filter((prompt) => !prompt.topics.includes('trauma'));
}

/**
 * Returns the rotation for `today`. `shownIds` lists the prompts of the current cycle; the last
 * one is the prompt of `day`. A new cycle starts once every prompt has been shown.
 */
export function advanceRotation(rotation, today) {
  if (rotation.day === today && getDailyPrompt(rotation)) return rotation;
  const prompts = listGeneralPrompts();
  const unshownPrompts = prompts.filter((prompt) => !rotation.shownIds.includes(prompt.id));
  if (unshownPrompts.length === 0) return advanceRotation({ day: null, shownIds: [] }, today);
  const topic = DAILY_TOPICS[rotation.shownIds.length % DAILY_TOPICS.length];
  const prompt = filterByTopic(unshownPrompts, topic)[0] ?? unshownPrompts[0];
  return { day: today, shownIds: [...rotation.shownIds, prompt.id] };
}

export function getDailyPrompt({ shownIds }) {
  return getContentItem(shownIds[shownIds.length - 1]);
}

/** Prefers a prompt that is not in the Set `answeredIds`. `randomValue` is in [0, 1). */
export function selectRandomPrompt({ topic, answeredIds, randomValue }) {
  const prompts = topic ? filterByTopic(PROMPTS, topic) : listGeneralPrompts();
  const unansweredPrompts = prompts.filter((prompt) => !answeredIds.has(prompt.id));
  const candidates = unansweredPrompts.length > 0 ? unansweredPrompts : prompts;
  return candidates[Math.floor(randomValue * candidates.length)];
}
