const { HttpsError } = require('firebase-functions/https');
const logger = require('firebase-functions/logger');

/**
 * Logs a failure and returns its callable error. `message` must not contain request text, model
 * output or the message of a caught error: providers and JSON.parse quote their input.
 */
function createLoggedError(code, message) {
  logger.warn(message, { code });
  return new HttpsError(code, message);
}

module.exports = { createLoggedError };
