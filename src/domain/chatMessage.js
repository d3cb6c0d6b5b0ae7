import { isBoolean, isString, isStringArray, isTimestamp } from './validation';

export const MAX_MESSAGE_LENGTH = 1000;

const MAX_REQUEST_MESSAGE_COUNT = 20;

const ROLES = ['user', 'bot'];
const STATUSES = ['sending', 'sent', 'failed'];
const KINDS = ['text', 'refusal', 'breakReminder'];
const FAILURES = [null, 'noConsent', 'rateLimit', 'noReply'];

/**
 * Returns a chat message. Besides the fields of the data model it has:
 * - `kind`: 'text' for the user's and the model's words; the app writes the other kinds;
 * - `failure`: why `status` is 'failed', otherwise null;
 * - `isCrisis`: true when the Crisis Help card follows the message.
 */
export function createChatMessage({ id, nowMs, role, text, ...fields }) {
  const at = new Date(nowMs).toISOString();
  const defaults = { kind: 'text', cardIds: [], status: 'sent', failure: null, isCrisis: false };
  return { id, role, text, ...defaults, at, updatedAt: at, ...fields };
}

export function isValidChatMessage(message) {
  return (
    isString(message.id) &&
    ROLES.includes(message.role) &&
    KINDS.includes(message.kind) &&
    isString(message.text) &&
    isStringArray(message.cardIds) &&
    STATUSES.includes(message.status) &&
    FAILURES.includes(message.failure) &&
    isBoolean(message.isCrisis) &&
    isTimestamp(message.at) &&
    isTimestamp(message.updatedAt)
  );
}

/** True when `text` is not blank and has at most `MAX_MESSAGE_LENGTH` characters once trimmed. */
export function isSendableText(text) {
  const { length } = text.trim();
  return length > 0 && length <= MAX_MESSAGE_LENGTH;
}

/**
 * Returns the `messages` field of the request for `message`: the delivered messages before it,
 * then `message`, oldest first. `history` is newest first. A refused message is omitted, because a
 * provider's content filter would reject every later request that contained it.
 */
export function buildRequestMessages(message, history) {
  const deliveredMessages = history.filter(({ id, role, kind, status }, index) => {
    const wasRefused = role === 'user' && history[index - 1]?.kind === 'refusal';
    return id < message.id && kind === 'text' && status === 'sent' && !wasRefused;
  });
  return [message, ...deliveredMessages]
    .slice(0, MAX_REQUEST_MESSAGE_COUNT)
    .reverse()
    .map(({ role, text }) => ({ role, text }));
}
