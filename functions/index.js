const { onCall } = require('firebase-functions/https');
const { defineSecret, defineString } = require('firebase-functions/params');

const { parseChatRequest } = require('./chatRequest');
const { createChatResponse, REFUSED_RESPONSE } = require('./chatResponse');
const { createLoggedError } = require('./errors');
const limits = require('./limits');
const { requestCompletion } = require('./modelClient');
const { createModelRequest } = require('./modelRequest');
const { createRateLimiter } = require('./rateLimiter');

const baseUrl = defineString('CHAT_MODEL_BASE_URL', {
  description: 'Base URL of a Chat Completions endpoint, without /chat/completions.',
});
const modelId = defineString('CHAT_MODEL_ID', {
  description: 'Id of a model that supports JSON Schema structured output.',
});
const apiKey = defineSecret('CHAT_MODEL_API_KEY');

// One counter for all callers of this instance: a limit per caller would need an identifier.
const rateLimiter = createRateLimiter({ limit: limits.MAX_REQUESTS_PER_MINUTE, windowMs: 60_000 });

function readModelConfig() {
  const config = { baseUrl: baseUrl.value(), modelId: modelId.value(), apiKey: apiKey.value() };
  // The openai package replaces an empty base URL with its own vendor's.
  if (!config.baseUrl || !config.modelId || !config.apiKey) {
    throw createLoggedError(
      'failed-precondition',
      'CHAT_MODEL_BASE_URL, CHAT_MODEL_ID and CHAT_MODEL_API_KEY must be set.',
    );
  }
  return config;
}

exports.chat = onCall(
  {
    region: 'us-central1',
    secrets: [apiKey],
    maxInstances: limits.MAX_INSTANCE_COUNT,
    concurrency: limits.MAX_CONCURRENT_REQUESTS,
    timeoutSeconds: limits.FUNCTION_TIMEOUT_SECONDS,
  },
  async ({ data }) => {
    const { messages, knownIds } = parseChatRequest(data);
    const config = readModelConfig();
    if (!rateLimiter.tryAcquire(Date.now())) {
      throw createLoggedError('resource-exhausted', 'The instance reached its request limit.');
    }

    const modelRequest = createModelRequest({ modelId: config.modelId, messages, knownIds });
    const { completion, isFiltered } = await requestCompletion(config, modelRequest);
    return isFiltered ? REFUSED_RESPONSE : createChatResponse(completion, knownIds);
  },
);
