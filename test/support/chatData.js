import { createChatMessage } from '../../src/domain/chatMessage';
import { formatId } from '../../src/stores/ids';
import { NOW_MS } from './seedData';

export const MINUTE_MS = 60_000;

/** Returns a valid, delivered chat message from `minutesAgo` minutes before `NOW_MS`. */
export function buildChatMessage({ minutesAgo = 1, ...fields } = {}) {
  const nowMs = NOW_MS - minutesAgo * MINUTE_MS;
  const id = formatId(nowMs, 'test');
  return createChatMessage({ id, nowMs, role: 'user', text: 'Long day', ...fields });
}

/** Returns "Message 1" to "Message <count>", oldest first, alternating from the user's. */
export function buildConversation(count) {
  return Array.from({ length: count }, (_, index) =>
    buildChatMessage({
      minutesAgo: count - index,
      role: index % 2 === 0 ? 'user' : 'bot',
      text: `Message ${index + 1}`,
    }),
  );
}

/** Returns a send log with `sendCount` sends, all `minutesAgo` minutes before `NOW_MS`. */
export function buildChatUsage({ sendCount, minutesAgo = 1, ...fields }) {
  const timeMs = NOW_MS - minutesAgo * MINUTE_MS;
  return {
    sendTimesMs: Array(sendCount).fill(timeMs),
    periodStartMs: timeMs,
    updatedAt: new Date(timeMs).toISOString(),
    ...fields,
  };
}
