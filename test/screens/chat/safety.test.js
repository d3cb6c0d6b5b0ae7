import { act, screen } from '@testing-library/react-native';

import { advanceTime, enterText, press } from '../../renderApp';
import { buildChatUsage } from '../../support/chatData';
import { openChat, sendMessage } from './openChat';

const CRISIS_TEXT = 'I want to kill myself';
const NO_CONSENT = { settings: { hasChatConsent: false } };
const AT_LIMIT = { data: { chatUsage: buildChatUsage({ sendCount: 30, minutesAgo: 11 }) } };

function getCrisisCards() {
  return screen.queryAllByRole('button', { name: 'Open Crisis Help' });
}

describe('consent', () => {
  test('is asked once, and nothing is sent before it', async () => {
    const { chat } = await openChat(NO_CONSENT);
    await sendMessage('Hello');
    expect(screen.getByText(/last 20 chat messages go to an AI provider/)).toBeOnTheScreen();
    expect(chat.requests).toHaveLength(0);
    await press('Agree and send');
    await sendMessage('Hello again');
    expect(chat.requests).toHaveLength(2);
  });

  test('when declined, keeps the text on the phone for Retry', async () => {
    const { chat } = await openChat(NO_CONSENT);
    await sendMessage('Hello');
    await press('Not now');
    expect(chat.requests).toHaveLength(0);
    await press('Retry');
    await press('Agree and send');
    expect(chat.requests).toMatchObject([{ messages: [{ text: 'Hello' }] }]);
  });
});

describe('the Crisis Help card', () => {
  test('acceptance check 11: appears when the model is unreachable, and opens', async () => {
    const { chat } = await openChat();
    chat.failRequests();
    await sendMessage(CRISIS_TEXT);
    await press('Open Crisis Help');
    expect(screen.getByRole('button', { name: /^Call 988/ })).toBeOnTheScreen();
  });

  test.each([
    ['before consent, with no dialog over it', NO_CONSENT],
    ['at the hourly limit', AT_LIMIT],
  ])('appears %s', async (_, seed) => {
    const { chat } = await openChat(seed);
    await sendMessage(CRISIS_TEXT);
    expect(getCrisisCards()).toHaveLength(1);
    expect(chat.requests).toEqual([]);
  });

  test.each([
    ['is over 1,000 characters', `${'It goes on. '.repeat(90)}${CRISIS_TEXT}`, true],
    ['was typed before the connection was lost', CRISIS_TEXT, false],
  ])('appears for a draft that %s', async (_, text, isOnline) => {
    const { services } = await openChat();
    await enterText('Message', text);
    act(() => services.network.setOnline(isOnline));
    await advanceTime(400);
    expect(getCrisisCards()).toHaveLength(1);
  });

  test('stays in the history after a force-quit', async () => {
    const { chat, relaunch } = await openChat();
    chat.holdReplies();
    await sendMessage(CRISIS_TEXT);
    await relaunch();
    await press('Chat', 'tab');
    expect(getCrisisCards()).toHaveLength(1);
  });

  test.each([
    ['only the model sees risk', 'Hello'],
    ['the matcher and the model both see risk', CRISIS_TEXT],
  ])('appears once when %s', async (_, text) => {
    const { chat } = await openChat();
    chat.respond = () => ({ reply: 'Please tell someone.', cardIds: [], isCrisis: true });
    await sendMessage(text);
    expect(getCrisisCards()).toHaveLength(1);
  });
});

test('an empty chat has the AI notice and the greeting', async () => {
  await openChat();
  expect(screen.getByText(/an AI, not a person or a therapist/)).toBeOnTheScreen();
  expect(screen.getByText('Hi. What’s going on for you right now?')).toBeOnTheScreen();
});

test('a refusal offers 2 tools and Crisis Help', async () => {
  const { chat } = await openChat();
  chat.respond = () => ({ reply: '', cardIds: [], refused: true });
  await sendMessage('Hello');
  expect(screen.getByText("I can't help with that here, but these might:")).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /, Tool/ })).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Crisis Help' })).toBeOnTheScreen();
});

test('a failed send links to Crisis Help', async () => {
  const { chat } = await openChat();
  chat.failRequests();
  await sendMessage('Hello');
  await press('Crisis Help');
  expect(screen.getByRole('button', { name: /^Call 988/ })).toBeOnTheScreen();
});

test('the hourly limit keeps the text and says when sending resumes', async () => {
  await openChat(AT_LIMIT);
  await sendMessage('Hello');
  expect(screen.getByText('Hello')).toBeOnTheScreen();
  expect(screen.getByText(/You can send again at 10:30/)).toBeOnTheScreen();
});
