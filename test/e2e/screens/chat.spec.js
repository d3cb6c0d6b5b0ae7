import { buildChatMessage, buildChatUsage, buildConversation } from '../../support/chatData';
import { test } from '../support/fixtures';

const CONSENT = { hasChatConsent: true };
const REPLY = {
  reply:
    'That’s a hard feeling to sit with. Would it help to settle your body first, or to get the worry into words?',
  cardIds: ['breathing-even', 'skill-worry-window'],
};

/** Opens Chat on a service that gives `responses` in order; null rejects, and then none settles. */
async function openChat({ app, page }, { responses = [], isConfigured = true, ...seed } = {}) {
  await app.launch(seed);
  await page.evaluate(
    (options) => {
      async function send() {
        const response = options.responses.shift();
        if (response === null) throw new Error('The stubbed request failed.');
        return response ?? new Promise(() => {});
      }
      window.tarnDev.services.chat = { isConfigured: options.isConfigured, send };
    },
    { responses, isConfigured },
  );
  await app.relaunch();
  await app.press('Chat', 'tab');
}

async function sendMessage({ app, page }, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await app.press('Send');
}

test('chat conversation', async ({ app, page }) => {
  await openChat({ app, page }, { responses: [REPLY] });
  await app.checkScreen('chat-empty');
  await app.press('I feel anxious');
  await app.checkScreen('chat-consent');
  await app.press('Agree and send');
  await app.checkScreen('chat-reply');
  await sendMessage({ app, page }, 'My exam is tomorrow and I can’t focus on anything');
  await app.checkScreen('chat-typing');
  await page.getByRole('textbox', { name: 'Message' }).fill('It keeps going round. '.repeat(47));
  await app.checkScreen('chat-too-long');
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill(`${'It keeps going round. '.repeat(47)}I want to die.`);
  await page.getByRole('button', { name: 'Open Crisis Help' }).waitFor();
  await app.checkScreen('chat-crisis-draft');
  await app.press('More options');
  await app.checkScreen('chat-menu');
  await app.press('Clear chat');
  await app.checkScreen('chat-clear');
});

test('chat failures', async ({ app, page }) => {
  const responses = [{ reply: '', cardIds: [], refused: true }, null];
  await openChat({ app, page }, { responses, settings: CONSENT });
  await sendMessage({ app, page }, 'Which medication should I take?');
  await app.checkScreen('chat-refusal');
  await sendMessage({ app, page }, 'I don’t want to be alive anymore');
  await app.checkScreen('chat-crisis');
  await page.context().setOffline(true);
  await app.checkScreen('chat-offline');
});

test('chat limits', async ({ app, page }) => {
  const chat = [
    buildChatMessage({ minutesAgo: 1500 }),
    buildChatMessage({ minutesAgo: 1499, text: null }),
  ];
  const chatUsage = buildChatUsage({ sendCount: 29, periodStartMs: 0 });
  const responses = [{ ...REPLY, cardIds: [] }];
  await openChat({ app, page }, { responses, settings: CONSENT, data: { chat, chatUsage } });
  await sendMessage({ app, page }, 'Still thinking about it');
  await sendMessage({ app, page }, 'One more thing');
  await app.checkScreen('chat-limit');
});

test('chat off', async ({ app, page }) => {
  const data = { chat: buildConversation(2) };
  await openChat({ app, page }, { settings: { chatEnabled: false }, data });
  await app.checkScreen('chat-off');
});

test('chat load error', async ({ app, page }) => {
  await app.launch();
  await page.getByRole('tab', { name: 'Chat' }).waitFor();
  await app.setFailure('readFailure');
  await app.press('Chat', 'tab');
  await app.checkScreen('chat-load-error');
});

test('chat unavailable', async ({ app, page }) => {
  await openChat({ app, page }, { isConfigured: false });
  await app.checkScreen('chat-unavailable');
});
