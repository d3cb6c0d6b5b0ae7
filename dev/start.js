// `npm run dev`: runs Expo on this terminal, with the chat backend beside it.
const path = require('node:path');

const { startChatBackend } = require('./emulators/chatBackend');
const { readDeveloperModel } = require('./emulators/developerModel');
const { runNodeScript } = require('./emulators/runNodeScript');
const { createShutdownSignal } = require('./emulators/shutdownSignal');

// Tarn uses no Expo account or service, so the CLI needs no network.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const expoArguments = process.argv.slice(2);
const signal = createShutdownSignal();

/** Resolves to the running backend, or prints the reason and resolves to null. */
async function tryStartChatBackend() {
  console.log('Starting the Functions emulator…');
  try {
    const model = readDeveloperModel(path.join(__dirname, '../functions'));
    // Like Expo's server, the emulator accepts phones on the network unless --localhost is given.
    const functionsHost = expoArguments.includes('--localhost') ? '127.0.0.1' : '0.0.0.0';
    const backend = await startChatBackend({ model, functionsHost, signal });
    console.log(`Chat uses ${model ? `${model.modelId} at ${model.baseUrl}` : 'the stub model'}.`);
    return backend;
  } catch (error) {
    if (!signal.aborted) {
      console.warn(`Chat is unavailable; the rest of the app runs. ${error.message}`);
    }
    return null;
  }
}

async function runDevServers() {
  const backend = await tryStartChatBackend();
  if (signal.aborted) {
    await backend?.stop();
    return;
  }
  try {
    process.exitCode = await runNodeScript(
      require.resolve('expo/bin/cli'),
      ['start', __dirname, ...expoArguments],
      { env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_CHAT_EMULATOR: backend ? 'on' : 'off' }, signal },
    );
  } finally {
    await backend?.stop();
  }
}

runDevServers();
