import { parseChatRequest } from '../../functions/chatRequest';
import { CONTENT_ITEMS, getContentItem } from '../../src/data/content';
import { BREAK_REMINDER, QUICK_REPLIES } from '../../src/domain/chatReplies';
import { WRITE_METHODS } from '../fakes/storage';
import { buildChatMessage, buildConversation } from '../support/chatData';
import { buildEntry, readStoredRecords } from '../support/seedData';
import { advanceTime, launchChatStores } from './launchChatStores';

const CRISIS_TEXT = 'I want to kill myself';
const RESPONSE = { reply: 'A reply', cardIds: [] };

function getSentTexts({ services }) {
  return services.chat.requests.at(-1).messages.map(({ text }) => text);
}

describe('the request', () => {
  test('is exactly the last 20 messages and the content ids, with no identifier or journal text', async () => {
    const history = buildConversation(30);
    const journal = [buildEntry({ text: 'A private entry' })];
    const app = await launchChatStores({ data: { chat: history, journal } });
    await app.journal.loadAll();
    await app.sendMessage('  Hello  ');
    expect(app.services.chat.requests).toStrictEqual([
      {
        messages: [
          ...history.slice(-19).map(({ role, text }) => ({ role, text })),
          { role: 'user', text: 'Hello' },
        ],
        knownIds: CONTENT_ITEMS.map(({ id }) => id),
      },
    ]);
  });

  test('passes the validation of the function at its largest', async () => {
    const app = await launchChatStores({ data: { chat: buildConversation(30) } });
    await app.sendMessage('a'.repeat(1000));
    const [request] = app.services.chat.requests;
    expect(parseChatRequest(request)).toEqual(request);
  });

  test.each([
    ['stopped by declined consent', { status: 'failed', failure: 'noConsent' }],
    ['stopped by the limit', { status: 'failed', failure: 'rateLimit' }],
    ['that failed', { status: 'failed', failure: 'noReply' }],
    ['interrupted by a force-quit', { status: 'sending' }],
    ['that is a refusal', { role: 'bot', kind: 'refusal' }],
    ['that is a break reminder', { role: 'bot', ...BREAK_REMINDER }],
  ])('omits a message %s', async (_, fields) => {
    const app = await launchChatStores({ data: { chat: [buildChatMessage(fields)] } });
    await app.sendMessage('Hello');
    expect(getSentTexts(app)).toEqual(['Hello']);
  });

  test('omits a message that was refused, so that it is not refused again', async () => {
    const app = await launchChatStores({ data: { chat: buildConversation(2) } });
    app.services.chat.respond = () => ({ reply: '', cardIds: [], refused: true });
    await app.sendMessage('Filtered text');
    await app.sendMessage('Hello');
    expect(getSentTexts(app)).toEqual(['Message 1', 'Message 2', 'Hello']);
  });

  test('ends with the retried message', async () => {
    const failedMessage = buildChatMessage({ minutesAgo: 1.5, status: 'failed', text: 'Retried' });
    const app = await launchChatStores({
      data: { chat: [...buildConversation(2), failedMessage] },
    });
    await app.conversation.deliverMessage(failedMessage.id);
    expect(getSentTexts(app)).toEqual(['Message 1', 'Retried']);
  });

  test('is not made without consent', async () => {
    const app = await launchChatStores({ settings: { hasChatConsent: false } });
    expect(await app.sendMessage('Hello')).toMatchObject({ failure: 'noConsent' });
    expect(app.services.chat.requests).toEqual([]);
  });

  test.each([
    ['blank', ' \n '],
    ['over 1,000 characters', 'a'.repeat(1001)],
  ])('is not made for text that is %s', async (_, text) => {
    const app = await launchChatStores();
    expect(app.conversation.submitMessage(text)).toBeNull();
  });

  test('is made once for a double tap', async () => {
    const app = await launchChatStores();
    await Promise.all([app.sendMessage('Hello'), app.sendMessage('Hello')]);
    expect(app.services.chat.requests).toHaveLength(1);
    expect(app.getMessages().map(({ role }) => role)).toEqual(['user', 'bot']);
  });

  test('is made once for a double tap on Retry', async () => {
    const message = buildChatMessage({ status: 'failed' });
    const { conversation, services } = await launchChatStores({ data: { chat: [message] } });
    await Promise.all([message.id, message.id].map(conversation.deliverMessage));
    expect(services.chat.requests).toHaveLength(1);
  });
});

describe('the reply', () => {
  async function receiveReply(text, response) {
    const app = await launchChatStores();
    app.services.chat.respond = () => ({ ...RESPONSE, ...response });
    await app.sendMessage(text);
    return app.getMessages().at(-1);
  }

  test('drops unknown and repeated card ids', async () => {
    const cardIds = ['tool-unknown', 'breathing-box', 'breathing-box'];
    expect((await receiveReply('Hello', { cardIds })).cardIds).toEqual(['breathing-box']);
  });

  test.each([...QUICK_REPLIES.map(({ text }) => text), "i can't  sleep!"])(
    'to "%s" has bundled cards when the model gave no known one',
    async (text) => {
      const { cardIds } = await receiveReply(text, { cardIds: ['tool-unknown'] });
      expect(cardIds.filter(getContentItem)).toHaveLength(2);
    },
  );

  test('counts as a failure when it is blank', async () => {
    expect(await receiveReply('Hello', { reply: ' ' })).toMatchObject({ failure: 'noReply' });
  });

  test('times out at 20 s and not before', async () => {
    const app = await launchChatStores();
    app.services.chat.holdReplies();
    await app.sendMessage('Hello');
    await advanceTime(19_999);
    expect(app.getMessages()).toMatchObject([{ status: 'sending' }]);
    await advanceTime(1);
    expect(app.getMessages()).toMatchObject([{ status: 'failed', failure: 'noReply' }]);
  });

  test.each([
    ['the timeout', () => advanceTime(20_000), ['Hello']],
    ['Chat is turned off', (app) => app.settings.change({ chatEnabled: false }), ['Hello']],
    ['Clear chat', (app) => app.conversation.clearHistory(), []],
    ['all data is deleted', (app) => app.persistence.deleteAll(), []],
  ])('is dropped when it arrives after %s', async (_, interrupt, expectedTexts) => {
    const app = await launchChatStores();
    const releaseReply = app.services.chat.holdReplies();
    await app.sendMessage('Hello');
    await interrupt(app);
    releaseReply(RESPONSE);
    await advanceTime();
    const storedTexts = readStoredRecords(app.services.storage, 'chat').map(({ text }) => text);
    expect(storedTexts).toEqual(expectedTexts);
  });

  test('follows its message when the clock was set backwards', async () => {
    const app = await launchChatStores({ data: { chat: buildConversation(1) } });
    jest.setSystemTime(Date.now() - 86_400_000);
    app.services.chat.respond = () => RESPONSE;
    await app.sendMessage('Hello');
    expect(app.getMessages().map(({ text }) => text)).toEqual(['Message 1', 'Hello', 'A reply']);
  });

  test('is stored with its message by a retry after a failed write', async () => {
    const app = await launchChatStores();
    const { storage } = app.services;
    storage.failCalls(WRITE_METHODS);
    await app.sendMessage('Hello');
    storage.stopFailing();
    await app.persistence.retryFailures();
    expect(readStoredRecords(storage, 'chat')).toMatchObject([{ role: 'user' }, { role: 'bot' }]);
  });
});

describe('crisis detection', () => {
  test('flags a message before its request starts', async () => {
    const app = await launchChatStores();
    expect(app.conversation.submitMessage(CRISIS_TEXT).isCrisis).toBe(true);
    expect(app.services.chat.requests).toEqual([]);
  });

  test('flags a message while an earlier one awaits its reply', async () => {
    const app = await launchChatStores();
    app.services.chat.holdReplies();
    await app.sendMessage('Hello');
    expect((await app.sendMessage(CRISIS_TEXT)).isCrisis).toBe(true);
  });
});
