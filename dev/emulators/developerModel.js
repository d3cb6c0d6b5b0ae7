const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

function readDotenv(filePath) {
  return fs.existsSync(filePath) ? parseEnv(fs.readFileSync(filePath, 'utf8')) : {};
}

/**
 * Returns the `{ baseUrl, modelId, apiKey }` that .env.local and .secret.local in
 * `functionsDirectory` configure, or null when they name no endpoint.
 */
function readDeveloperModel(functionsDirectory) {
  const parameters = readDotenv(path.join(functionsDirectory, '.env.local'));
  const secrets = readDotenv(path.join(functionsDirectory, '.secret.local'));
  if (!parameters.CHAT_MODEL_BASE_URL) {
    return null;
  }
  if (!parameters.CHAT_MODEL_ID) {
    throw new Error('functions/.env.local sets CHAT_MODEL_BASE_URL but not CHAT_MODEL_ID.');
  }
  if (!secrets.CHAT_MODEL_API_KEY) {
    throw new Error('functions/.secret.local does not set CHAT_MODEL_API_KEY.');
  }
  return {
    baseUrl: parameters.CHAT_MODEL_BASE_URL,
    modelId: parameters.CHAT_MODEL_ID,
    apiKey: secrets.CHAT_MODEL_API_KEY,
  };
}

module.exports = { readDeveloperModel };
