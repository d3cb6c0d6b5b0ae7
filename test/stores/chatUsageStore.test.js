import { getResumeTime } from '../../src/domain/chatUsage';
import { buildChatMessage, buildChatUsage, MINUTE_MS } from '../support/chatData';
import { DAY_MS, NOW_MS } from '../support/seedData';
import { advanceTime, launchChatStores, relaunchChatStores } from './launchChatStores';

const HOUR_MS = 60 * MINUTE_MS;

function launchWithSends(sendCount, data) {
  return launchChatStores({ data: { chatUsage: buildChatUsage({ sendCount }), ...data } });
}

describe('the hourly limit', () => {
  test('stops the 31st message', async () => {
    const app = await launchWithSends(29);
    await app.sendMessage('Thirtieth');
    expect(await app.sendMessage('Thirty-first')).toMatchObject({ failure: 'rateLimit' });
    expect(app.services.chat.requests).toHaveLength(1);
  });

  test('ends an hour after the oldest send', async () => {
    const app = await launchWithSends(29);
    await app.sendMessage('Thirtieth');
    expect(getResumeTime(app.chatUsage.getValue(), NOW_MS)).toBe(NOW_MS + 59 * MINUTE_MS);
    await advanceTime(59 * MINUTE_MS);
    expect(await app.sendMessage('Hello')).toMatchObject({ status: 'sent' });
  });

  test('counts a retry', async () => {
    const message = buildChatMessage({ status: 'failed' });
    const app = await launchWithSends(29, { chat: [message] });
    await app.conversation.deliverMessage(message.id);
    expect(await app.sendMessage('Hello')).toMatchObject({ failure: 'rateLimit' });
  });

  test('survives Clear chat and a relaunch', async () => {
    const app = await launchWithSends(29);
    await app.sendMessage('Thirtieth');
    await app.conversation.clearHistory();
    const relaunchedApp = await relaunchChatStores(app.services);
    expect(await relaunchedApp.sendMessage('Hello')).toMatchObject({ failure: 'rateLimit' });
  });

  test('blocks for only an hour after the clock is set backwards', async () => {
    const app = await launchWithSends(30);
    jest.setSystemTime(NOW_MS - DAY_MS);
    expect(await app.sendMessage('Hello')).toMatchObject({ failure: 'rateLimit' });
    await advanceTime(HOUR_MS);
    expect(await app.sendMessage('Hello')).toMatchObject({ status: 'sent' });
  });

  test.each([
    ['corrupt', '{"version":1,"da'],
    ['in a newer format', '{"version":2,"data":{}}'],
  ])('allows a send when the log is %s', async (_, value) => {
    const app = await launchChatStores();
    app.services.storage.values.set('tarn:chatUsage', value);
    expect(await app.sendMessage('Hello')).toMatchObject({ status: 'sent' });
  });

  test('is counted in memory when the log cannot be read', async () => {
    const app = await launchChatStores();
    app.services.storage.failCalls(['getItem']);
    for (let index = 0; index < 31; index += 1) await app.sendMessage(`Message ${index}`);
    expect(app.services.chat.requests).toHaveLength(30);
  });

  test('stays out of backups, which hold the messages', async () => {
    const { persistence } = await launchChatStores();
    const names = persistence
      .getCollections()
      .filter(({ definition }) => definition.isBackedUp !== false)
      .map(({ definition }) => definition.name);
    expect(names.filter((name) => name.startsWith('chat'))).toEqual(['chat']);
  });
});

describe('the break reminder', () => {
  /** Sends a message every `intervalMinutes`, and returns the minute of each reminder. */
  async function collectReminderMinutes({ intervalMinutes, texts }) {
    const app = await launchChatStores();
    for (const text of texts) {
      await app.sendMessage(text);
      await advanceTime(intervalMinutes * MINUTE_MS);
    }
    return app
      .getMessages()
      .filter(({ kind }) => kind === 'breakReminder')
      .map(({ at }) => (Date.parse(at) - NOW_MS) / MINUTE_MS);
  }

  test('follows each hour of continuous use', async () => {
    const texts = Array(14).fill('Hello');
    expect(await collectReminderMinutes({ intervalMinutes: 10, texts })).toEqual([60, 120]);
  });

  test('does not appear when pauses exceed 15 minutes', async () => {
    const texts = Array(6).fill('Hello');
    expect(await collectReminderMinutes({ intervalMinutes: 16, texts })).toEqual([]);
  });

  test('waits for the reply after a crisis message', async () => {
    const texts = [...Array(6).fill('Hello'), 'I want to kill myself', 'Hello'];
    expect(await collectReminderMinutes({ intervalMinutes: 10, texts })).toEqual([70]);
  });
});
