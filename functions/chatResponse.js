const { createLoggedError } = require('./errors');
const { MAX_CARD_COUNT, MAX_TEXT_LENGTH } = require('./limits');
const { modelOutputSchema } = require('./modelOutput');

// The app supplies the text and the cards of a refusal.
const REFUSED_RESPONSE = { reply: '', cardIds: [], refused: true };

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

function parseModelOutput(content) {
  try {
    return modelOutputSchema.parse(JSON.parse(content));
  } catch {
    throw createLoggedError('internal', 'The model output is malformed.');
  }
}

function truncateReply(reply) {
  if (reply.length <= MAX_TEXT_LENGTH) {
    return reply;
  }
  return `${reply.slice(0, MAX_TEXT_LENGTH - 1).replace(TRAILING_HIGH_SURROGATE, '')}…`;
}

function selectCardIds(cardIds, knownIds) {
  return [...new Set(cardIds)].filter((id) => knownIds.includes(id)).slice(0, MAX_CARD_COUNT);
}

/** Converts an unvalidated `completion` to the callable's response, or throws a callable error. */
function createChatResponse(completion, knownIds) {
  const choice = completion?.choices?.[0];
  if (choice?.message?.refusal || choice?.finish_reason === 'content_filter') {
    return REFUSED_RESPONSE;
  }
  if (choice?.finish_reason === 'length') {
    throw createLoggedError('internal', 'The model output is truncated.');
  }
  if (!choice?.message?.content) {
    throw createLoggedError('internal', 'The model output is empty.');
  }

  const output = parseModelOutput(choice.message.content);
  const reply = output.reply.trim();
  if (!reply) {
    throw createLoggedError('internal', 'The model output has an empty reply.');
  }
  return {
    reply: truncateReply(reply),
    cardIds: selectCardIds(output.cardIds, knownIds),
    ...(output.isCrisis && { isCrisis: true }),
  };
}

module.exports = { createChatResponse, REFUSED_RESPONSE };
