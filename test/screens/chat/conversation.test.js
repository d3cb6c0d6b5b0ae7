import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, FlatList } from 'react-native';

import { createFakeServices, READ_METHODS, WRITE_METHODS } from '../../fakes';
import { advanceTime, enterText, press, renderApp } from '../../renderApp';
import { buildChatMessage, buildConversation } from '../../support/chatData';
import { readStoredRecords } from '../../support/seedData';
import { openChat, sendMessage } from './openChat';

const OFFLINE_BANNER = 'Chat needs a connection — try Breathing Room meanwhile.';
const RESPONSE = { reply: 'That sounds **hard**.', cardIds: [] };

function openChatOffline() {
  const services = createFakeServices();
  services.network.setOnline(false);
  return openChat({ services });
}

async function clearChat(choice = 'Clear chat') {
  await press('More options');
  await press('Clear chat');
  await press(choice);
}

describe('sending', () => {
  test('acceptance check 10: offline, the input is disabled with the banner', async () => {
    await openChatOffline();
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Breathing Room' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toBeDisabled();
  });

  test('acceptance check 10: back online, "I feel anxious" gets a card that opens', async () => {
    const { services } = await openChatOffline();
    act(() => services.network.setOnline(true));
    await sendMessage('I feel anxious');
    await press(/, Tool/);
    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  test('shows the typing indicator until the reply, which is plain text', async () => {
    const { chat } = await openChat();
    const releaseReply = chat.holdReplies();
    await press('Help me calm down');
    expect(screen.getByLabelText('Tarn is typing')).toBeOnTheScreen();
    releaseReply(RESPONSE);
    await advanceTime();
    expect(screen.queryByLabelText('Tarn is typing')).toBeNull();
    expect(screen.getByText(RESPONSE.reply)).toBeOnTheScreen();
  });

  test('keeps text over 1,000 characters whole and names the limit', async () => {
    await openChat();
    await enterText('Message', 'a'.repeat(1002));
    expect(screen.getByText(/^2 characters over the 1,000 limit/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(1002));
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('Retry after a timeout gets the reply and adds no duplicate', async () => {
    const { chat } = await openChat();
    chat.holdReplies();
    await sendMessage('Hello');
    await advanceTime(20_000);
    chat.respond = () => RESPONSE;
    await press('Retry');
    expect(screen.getAllByText('Hello')).toHaveLength(1);
    expect(screen.getByText(RESPONSE.reply)).toBeOnTheScreen();
  });

  test('shows a message that was stored as sending as failed', async () => {
    await openChat({ data: { chat: [buildChatMessage({ status: 'sending' })] } });
    expect(screen.getByText('Couldn’t get a reply.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });
});

describe('history', () => {
  test('reads older messages when the list reaches its end', async () => {
    await openChat({ data: { chat: buildConversation(120) } });
    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
    await advanceTime();
    expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(100);
  });

  test('heads the messages of an earlier day with its date', async () => {
    await openChat({ data: { chat: [buildChatMessage({ minutesAgo: 24 * 60 })] } });
    expect(screen.getByText('Saturday 9 January')).toBeOnTheScreen();
  });

  test('reports a corrupt message', async () => {
    await openChat({ data: { chat: [buildChatMessage({ text: null })] } });
    expect(screen.getByText(/^1 message couldn’t be read/)).toBeOnTheScreen();
  });

  test('shows an error instead of the greeting after a failed read, until Retry', async () => {
    const { services } = await renderApp({ data: { chat: buildConversation(1) } });
    services.storage.failCalls(READ_METHODS);
    await press('Chat', 'tab');
    expect(screen.queryByText(/What’s going on/)).toBeNull();
    services.storage.stopFailing();
    await press('Retry');
    expect(screen.getByText('Message 1')).toBeOnTheScreen();
  });

  test('Clear chat removes the messages once confirmed', async () => {
    const { services } = await openChat({ data: { chat: buildConversation(2) } });
    await clearChat();
    expect(screen.queryByText('Message 1')).toBeNull();
    expect(readStoredRecords(services.storage, 'chat')).toEqual([]);
  });

  test('Clear chat keeps the messages when cancelled', async () => {
    await openChat({ data: { chat: buildConversation(2) } });
    await clearChat('Cancel');
    expect(screen.getByText('Message 1')).toBeOnTheScreen();
  });

  test('Clear chat reports a failure', async () => {
    const { services } = await openChat({ data: { chat: buildConversation(2) } });
    services.storage.failCalls(WRITE_METHODS);
    await clearChat();
    expect(screen.getByText(/Some messages couldn’t be deleted/)).toBeOnTheScreen();
  });
});

describe('screen readers', () => {
  async function collectAnnouncements(beforeReply, settings) {
    const app = await openChat({ settings, data: { chat: buildConversation(2) } });
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    const releaseReply = app.chat.holdReplies();
    await sendMessage('Hello');
    await beforeReply?.(app);
    releaseReply(RESPONSE);
    await advanceTime();
    return announce.mock.calls.flat();
  }

  test('hear a new reply', async () => {
    expect(await collectAnnouncements()).toEqual([RESPONSE.reply]);
  });

  test('hear nothing on another tab', async () => {
    expect(await collectAnnouncements(() => press('Home', 'tab'))).toEqual([]);
  });

  test('hear nothing behind the lock', async () => {
    async function lockApp({ services, changeAppState }) {
      services.authentication.authenticate = async () => 'cancelled';
      await changeAppState('background');
      await changeAppState('active');
    }
    expect(await collectAnnouncements(lockApp, { lockEnabled: true })).toEqual([]);
  });
});

describe('without a conversation', () => {
  test('points to Self-Interview when Chat is off', async () => {
    await openChat({ settings: { chatEnabled: false } });
    expect(screen.getByRole('button', { name: 'Try Self-Interview' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  test('says that Chat is unavailable in a build with no configuration', async () => {
    const services = createFakeServices();
    services.chat.isConfigured = false;
    await openChat({ services });
    expect(screen.getByRole('heading', { name: 'Chat is unavailable' })).toBeOnTheScreen();
  });
});
