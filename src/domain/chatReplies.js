import { EVEN_BREATHING_ID, getContentItem } from '../data/content';

/** Each phrase has the cards that its reply shows when the model gave none. */
export const QUICK_REPLIES = [
  { text: 'I feel anxious', cardIds: ['tool-five-senses', 'skill-body-alarm'] },
  { text: 'Help me calm down', cardIds: [EVEN_BREATHING_ID, 'tool-drop-anchor'] },
  { text: 'I feel low', cardIds: ['tool-kind-voice', 'tool-two-minute-start'] },
  { text: 'I’m angry', cardIds: ['tool-step-away', 'skill-under-the-anger'] },
  { text: 'I feel lonely', cardIds: ['tool-low-effort-hello', 'skill-loneliness-small-steps'] },
  { text: 'I can’t sleep', cardIds: ['tool-awake-at-night', 'tool-word-shuffle'] },
];

export const BREAK_REMINDER = {
  kind: 'breakReminder',
  text: 'You’ve been chatting for an hour. I’m an AI, not a person or a therapist. This could be a good moment to take a break.',
};

const REFUSAL = {
  kind: 'refusal',
  text: "I can't help with that here, but these might:",
  cardIds: ['tool-five-senses', 'tool-ask-to-be-heard'],
};

function normalizePhrase(text) {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function getFallbackCardIds(userText) {
  const phrase = normalizePhrase(userText);
  return QUICK_REPLIES.find(({ text }) => normalizePhrase(text) === phrase)?.cardIds ?? [];
}

/** Returns the bot message's fields for the function's `response` to `userText`. */
export function createReplyFields(response, userText) {
  const isCrisis = response.isCrisis === true;
  if (response.refused) return { ...REFUSAL, isCrisis };
  const knownCardIds = [...new Set(response.cardIds)].filter(getContentItem);
  const cardIds = knownCardIds.length > 0 ? knownCardIds : getFallbackCardIds(userText);
  return { text: response.reply, cardIds, isCrisis };
}
