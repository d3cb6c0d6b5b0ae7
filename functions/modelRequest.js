const { zodResponseFormat } = require('openai/helpers/zod');

const { MAX_OUTPUT_TOKENS } = require('./limits');
const { modelOutputSchema } = require('./modelOutput');
const { SYSTEM_INSTRUCTION } = require('./systemInstruction');

const MODEL_ROLES = { user: 'user', bot: 'assistant' };
const RESPONSE_FORMAT = zodResponseFormat(modelOutputSchema, 'chat_reply');

/** Returns the body of the Chat Completions request. */
function createModelRequest({ modelId, messages, knownIds }) {
  return {
    model: modelId,
    max_completion_tokens: MAX_OUTPUT_TOKENS,
    response_format: RESPONSE_FORMAT,
    messages: [
      { role: 'system', content: SYSTEM_INSTRUCTION },
      // A slug can spell a sentence, so knownIds gets the user's role. It stays out of the
      // instruction and out of the schema, which a provider may add to its system prompt.
      { role: 'user', content: JSON.stringify({ knownIds }) },
      ...messages.map(({ role, text }) => ({ role: MODEL_ROLES[role], content: text })),
    ],
  };
}

module.exports = { createModelRequest };
