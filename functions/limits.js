module.exports = {
  MAX_MESSAGE_COUNT: 20,
  // Also bounds a reply, which the client sends back as history.
  MAX_TEXT_LENGTH: 1000,
  MAX_KNOWN_ID_COUNT: 400,
  MAX_ID_LENGTH: 64,
  MAX_CARD_COUNT: 3,
  MAX_OUTPUT_TOKENS: 600,
  // Below the client's 20 s timeout, so that the client receives the error.
  MODEL_TIMEOUT_MS: 15_000,
  FUNCTION_TIMEOUT_SECONDS: 30,
  MAX_INSTANCE_COUNT: 3,
  MAX_CONCURRENT_REQUESTS: 20,
  MAX_REQUESTS_PER_MINUTE: 120,
};
