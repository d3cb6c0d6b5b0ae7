import { WRITE_METHODS } from '../fakes/storage';
import { buildConversation } from '../support/chatData';
import { advanceTime, launchChatStores, relaunchChatStores } from './launchChatStores';

const UNREADABLE_PAIRS = [
  ['tarn:chat:corrupt', '{"version":1,"da'],
  ['tarn:chat:newer', '{"version":2,"data":{}}'],
];

function launchWithMessages(count) {
  return launchChatStores({ data: { chat: buildConversation(count) } });
}

function getMessageKeys({ services }) {
  return [...services.storage.values.keys()].filter((key) => key.startsWith('tarn:chat:'));
}

test('opens 5,000 messages with one batch read of the newest', async () => {
  const app = await launchWithMessages(5000);
  const batchReads = app.services.storage.calls.filter(({ method }) => method === 'multiGet');
  expect(batchReads.map(({ keys }) => keys.length)).toEqual([50]);
  expect(app.getMessages().at(-1).text).toBe('Message 5000');
});

test('counts unreadable messages and loads the others', async () => {
  const { services } = await launchWithMessages(2);
  UNREADABLE_PAIRS.forEach(([key, value]) => services.storage.values.set(key, value));
  const app = await relaunchChatStores(services);
  expect(app.chatMessages.getState()).toMatchObject({ corruptCount: 1, newerFormatCount: 1 });
  expect(app.getMessages()).toHaveLength(2);
});

describe('removeAll', () => {
  test('removes unloaded and unreadable messages too', async () => {
    const app = await launchWithMessages(250);
    UNREADABLE_PAIRS.forEach(([key, value]) => app.services.storage.values.set(key, value));
    expect(await app.chatMessages.removeAll()).toBe(true);
    expect(getMessageKeys(app)).toEqual([]);
  });

  test('removes 5,000 messages with one storage call', async () => {
    const app = await launchWithMessages(5000);
    await app.chatMessages.removeAll();
    const writes = app.services.storage.calls.filter(({ method }) =>
      WRITE_METHODS.includes(method),
    );
    expect(writes.map(({ keys }) => keys.length)).toEqual([5000]);
  });

  test('updates the state once', async () => {
    const app = await launchWithMessages(250);
    const listener = jest.fn();
    app.chatMessages.subscribe(listener);
    await app.chatMessages.removeAll();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('discards a batch that was being read', async () => {
    const app = await launchWithMessages(120);
    const { storage } = app.services;
    const { multiGet } = storage;
    storage.multiGet = async (keys) => {
      const pairs = await multiGet(keys);
      return new Promise((resolve) => setTimeout(resolve, 1000, pairs));
    };
    app.chatMessages.loadNextBatch();
    await advanceTime();
    app.chatMessages.removeAll();
    await advanceTime(1000);
    expect(app.getMessages()).toEqual([]);
  });

  test('keeps a message whose write failed from being stored later', async () => {
    const app = await launchChatStores();
    app.services.storage.failCalls(WRITE_METHODS);
    await app.sendMessage('Hello');
    app.services.storage.stopFailing();
    await app.chatMessages.removeAll();
    await app.persistence.retryFailures();
    expect(getMessageKeys(app)).toEqual([]);
  });

  test('completes on a second attempt after a failure', async () => {
    const app = await launchWithMessages(250);
    app.services.storage.failCalls(WRITE_METHODS);
    await app.chatMessages.removeAll();
    app.services.storage.stopFailing();
    await app.chatMessages.removeAll();
    expect(getMessageKeys(app)).toEqual([]);
  });

  test('reports a failure and keeps the messages', async () => {
    const app = await launchWithMessages(2);
    app.services.storage.failCalls(WRITE_METHODS);
    expect(await app.chatMessages.removeAll()).toBe(false);
    expect(app.getMessages()).toHaveLength(2);
  });
});
