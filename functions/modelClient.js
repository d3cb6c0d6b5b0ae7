const { APIConnectionError, OpenAI } = require('openai');

const { createLoggedError } = require('./errors');
const { MODEL_TIMEOUT_MS } = require('./limits');

function createCallableError(error) {
  if (error instanceof APIConnectionError) {
    return createLoggedError('unavailable', 'The model endpoint is unreachable.');
  }
  if (!error.status) {
    return createLoggedError('internal', 'The model response is unreadable.');
  }
  const message = `The model endpoint returned HTTP ${error.status}.`;
  if (error.status === 429) {
    return createLoggedError('resource-exhausted', message);
  }
  return createLoggedError(error.status >= 500 ? 'unavailable' : 'internal', message);
}

/**
 * Sends `modelRequest` once. Resolves to `{ completion }`, or to `{ isFiltered: true }` when the
 * provider's content filter rejects the input. Rejects with a callable error.
 */
async function requestCompletion({ baseUrl, apiKey }, modelRequest) {
  // The package's debug log contains request bodies; logLevel overrides OPENAI_LOG.
  const client = new OpenAI({ baseURL: baseUrl, apiKey, maxRetries: 0, logLevel: 'off' });
  // The package's own timeout option ends at the response headers; a signal also covers the body.
  const signal = AbortSignal.timeout(MODEL_TIMEOUT_MS);

  try {
    return { completion: await client.chat.completions.create(modelRequest, { signal }) };
  } catch (error) {
    if (signal.aborted) {
      throw createLoggedError('deadline-exceeded', 'The model request timed out.');
    }
    if (error.code === 'content_filter') {
      return { isFiltered: true };
    }
    throw createCallableError(error);
  }
}

module.exports = { requestCompletion };
