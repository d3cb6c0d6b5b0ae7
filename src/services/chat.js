import { initializeApp } from 'firebase/app';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

const DEFAULT_REGION = 'us-central1';
const TIMEOUT_MS = 20_000;

/** Returns `{ projectId, region }`, or null when the build has no Firebase project id. */
export function readChatConfig() {
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const region = process.env.EXPO_PUBLIC_FIREBASE_REGION || DEFAULT_REGION;
  return projectId ? { projectId, region } : null;
}

function createChatCallable({ projectId, region, emulator }) {
  const functions = getFunctions(initializeApp({ projectId }), region);
  if (emulator) {
    connectFunctionsEmulator(functions, emulator.host, emulator.port);
  }
  return httpsCallable(functions, 'chat', { timeout: TIMEOUT_MS });
}

/**
 * Creates the client of the `chat` callable. Firebase is initialised by the first `send`.
 *
 * @param config `{ projectId, region, emulator?: { host, port } }`, or null for no chat.
 */
export function createChatService(config) {
  let callChat;

  return {
    isConfigured: Boolean(config),

    /**
     * Resolves to `{ reply, cardIds, refused?, isCrisis? }`; `reply` is empty when `refused`.
     * Rejects with a `FunctionsError`: its code is `functions/deadline-exceeded` on timeout.
     */
    async send({ messages, knownIds }) {
      if (!config) {
        throw new Error('Cannot send: createChatService received no config.');
      }
      callChat ??= createChatCallable(config);
      const { data } = await callChat({
        // The ids and timestamps of stored messages stay on the device.
        messages: messages.map(({ role, text }) => ({ role, text })),
        knownIds,
      });
      return data;
    },
  };
}
