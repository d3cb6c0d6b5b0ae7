import { createStore } from 'zustand/vanilla';

import { CONTENT_ITEMS } from '../data/content';
import { buildRequestMessages, createChatMessage, isSendableText } from '../domain/chatMessage';
import { BREAK_REMINDER, createReplyFields } from '../domain/chatReplies';
import { detectCrisis } from '../domain/crisis';
import { sortNewestFirst } from '../domain/records';

const REPLY_TIMEOUT_MS = 20_000;

function rejectAfterTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms.`)), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/**
 * Sends the messages of `chatMessages` and adds the replies.
 *
 * `attemptsById` maps the id of each message that awaits a reply to a token for that attempt. A
 * reply is dropped once its token is gone. A message stored as 'sending' without a token was
 * cancelled, interrupted by a force-quit or restored from a backup, and counts as failed.
 */
export function createConversationStore({ chat, chatMessages, chatUsage, settings, clock }) {
  const store = createStore(() => ({ attemptsById: new Map(), isClearing: false }));

  function getHistory() {
    return sortNewestFirst(chatMessages.getState().recordsById);
  }

  function addMessage(fields) {
    const id = chatMessages.createId();
    chatMessages.save(createChatMessage({ id, nowMs: clock.now(), ...fields }));
    return id;
  }

  function setStatus(id, status, failure = null) {
    const message = chatMessages.getRecord(id);
    if (message.status !== status || message.failure !== failure) {
      chatMessages.save({ ...message, status, failure });
    }
  }

  function startAttempt(id) {
    const token = {};
    setStatus(id, 'sending');
    store.setState(({ attemptsById }) => ({ attemptsById: new Map(attemptsById).set(id, token) }));
    return {
      isCancelled: () => store.getState().attemptsById.get(id) !== token,
      finish(status, failure) {
        const attemptsById = new Map(store.getState().attemptsById);
        attemptsById.delete(id);
        setStatus(id, status, failure);
        store.setState({ attemptsById });
      },
    };
  }

  function cancelAttempts() {
    store.setState({ attemptsById: new Map() });
  }

  async function requestReply(message) {
    const request = {
      messages: buildRequestMessages(message, getHistory()),
      knownIds: CONTENT_ITEMS.map(({ id }) => id),
    };
    const response = await rejectAfterTimeout(chat.send(request), REPLY_TIMEOUT_MS);
    const reply = createReplyFields(response, message.text);
    if (!isSendableText(reply.text)) throw new Error('The reply text is blank or too long.');
    return reply;
  }

  function addReply(reply, message) {
    addMessage({ role: 'bot', ...reply });
    // A suggestion to take a break must not follow the Crisis Help card; it waits for a later reply.
    if (!message.isCrisis && !reply.isCrisis && chatUsage.claimBreakReminder()) {
      addMessage({ role: 'bot', ...BREAK_REMINDER });
    }
  }

  function canSend() {
    return settings.getValue().chatEnabled && !store.getState().isClearing;
  }

  /** Sends the undelivered message `id`, unless it already awaits a reply. */
  async function deliverMessage(id) {
    const message = chatMessages.getRecord(id);
    const isDeliverable = message !== undefined && message.status !== 'sent';
    if (!canSend() || !isDeliverable || store.getState().attemptsById.has(id)) return;
    if (!settings.getValue().hasChatConsent) return setStatus(id, 'failed', 'noConsent');

    const attempt = startAttempt(id);
    await chatUsage.refresh();
    if (attempt.isCancelled()) return;
    if (!chatUsage.reserveSend()) return attempt.finish('failed', 'rateLimit');

    const reply = await requestReply(message).catch(() => null);
    if (attempt.isCancelled()) return;
    if (reply === null) return attempt.finish('failed', 'noReply');
    attempt.finish('sent');
    addReply(reply, message);
  }

  /**
   * Adds `draft` to the history, checks it for a crisis and starts its delivery. Returns the
   * message, or null when `draft` cannot be sent. Repeating the newest message while that is
   * undelivered, as a double tap does, adds no duplicate.
   */
  function submitMessage(draft) {
    if (!canSend() || !isSendableText(draft)) return null;
    const text = draft.trim();
    const [newestMessage] = getHistory();
    const isRepeat = newestMessage?.text === text && newestMessage.status !== 'sent';
    const id = isRepeat
      ? newestMessage.id
      : addMessage({ role: 'user', text, status: 'sending', isCrisis: detectCrisis(text) });
    deliverMessage(id);
    return chatMessages.getRecord(id);
  }

  /** Removes every message and drops pending replies. Resolves to whether the removal succeeded. */
  async function clearHistory() {
    cancelAttempts();
    store.setState({ isClearing: true });
    const isCleared = await chatMessages.removeAll();
    store.setState({ isClearing: false });
    return isCleared;
  }

  settings.subscribe(({ value }) => {
    if (!value.chatEnabled) cancelAttempts();
  });

  return { ...store, submitMessage, deliverMessage, clearHistory };
}
