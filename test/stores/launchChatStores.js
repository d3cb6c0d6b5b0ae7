import { createStores } from '../../src/stores';
import { createFakeChat } from '../fakes/chat';
import { createFakeClock } from '../fakes/clock';
import { createFakeCrypto } from '../fakes/crypto';
import { createFakeStorage } from '../fakes/storage';
import { sortNewestFirst } from '../../src/domain/records';
import { createSeedPairs, NOW_MS } from '../support/seedData';

export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Creates the stores on `services` and loads what the Chat screen loads. */
export async function relaunchChatStores(services) {
  const stores = createStores(services);
  await stores.settings.load();
  await stores.chatMessages.loadFirstBatch();
  return {
    ...stores,
    services,
    getMessages: () => sortNewestFirst(stores.chatMessages.getState().recordsById).reverse(),

    /** Submits `text`, lets its request settle, and resolves to the message's current record. */
    async sendMessage(text) {
      const { id } = stores.conversation.submitMessage(text);
      await advanceTime();
      return stores.chatMessages.getRecord(id);
    },
  };
}

/** Launches on fake services and fake timers, with consent given unless `settings` says not. */
export function launchChatStores({ settings, data } = {}) {
  jest.useFakeTimers({ now: NOW_MS });
  const storage = createFakeStorage();
  const pairs = createSeedPairs({ settings: { hasChatConsent: true, ...settings }, data });
  pairs.forEach(([key, value]) => storage.values.set(key, value));
  const chat = createFakeChat();
  return relaunchChatStores({
    storage,
    chat,
    clock: createFakeClock(),
    crypto: createFakeCrypto(),
  });
}
