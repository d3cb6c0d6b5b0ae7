// Runs the Functions emulator and the stub model on loopback until SIGINT or SIGTERM.
const { startChatBackend } = require('../../dev/emulators/chatBackend');
const { createShutdownSignal } = require('../../dev/emulators/shutdownSignal');

async function serveChatBackend() {
  const signal = createShutdownSignal();
  const backend = await startChatBackend({ signal });
  signal.addEventListener('abort', backend.stop);
  console.log('The chat backend is ready.');
}

serveChatBackend();
