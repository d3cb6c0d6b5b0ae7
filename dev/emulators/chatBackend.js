const { handleStubRequest } = require('../stubModel/handler');
const { startModelServer, STUB_MODEL } = require('../stubModel/server');
const { startEmulators } = require('./firebaseEmulators');

/**
 * Starts the Functions emulator and resolves to `{ stop }`. The function calls `model`, or the stub
 * model server, started here, when `model` is absent.
 */
async function startChatBackend({ model, functionsHost, signal }) {
  const stubServer = model ? null : await startModelServer(handleStubRequest);
  try {
    const emulators = await startEmulators({
      names: ['functions'],
      model: model ?? STUB_MODEL,
      functionsHost,
      onOutput: (chunk) => process.stdout.write(chunk),
      signal,
    });
    return { stop: () => Promise.all([emulators.stop(), stubServer?.stop()]) };
  } catch (error) {
    await stubServer?.stop();
    throw error;
  }
}

module.exports = { startChatBackend };
