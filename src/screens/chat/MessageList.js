import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { formatDay, formatLongDay } from '../../domain/dates';
import { useToday } from '../../hooks/useNow';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme/layout';
import { ConversationStatus } from './ConversationStatus';
import { HistoryStart } from './HistoryStart';
import { MessageRow } from './MessageRow';

/** Returns the heading of a message that starts a day; the history starts with none for today. */
function getDayLabel(message, olderMessage, today) {
  const day = formatDay(message.at);
  const olderDay = olderMessage ? formatDay(olderMessage.at) : today;
  if (day === olderDay) return null;
  return day === today ? 'Today' : formatLongDay(day, today);
}

/** The history as an inverted list: `messages` is newest first, and offset 0 is the bottom. */
export function MessageList({ ref, messages, isOnline, hasCrisisDraft, onRetry }) {
  const { chatMessages, conversation } = useStores();
  const attemptsById = useStore(conversation, (state) => state.attemptsById);
  const today = useToday();

  function renderMessage({ item: message, index }) {
    const olderMessage = messages[index + 1];
    // A reply does not repeat the card that is directly above it.
    const repeatsCrisisCard = message.role === 'bot' && olderMessage?.isCrisis === true;
    return (
      <MessageRow
        message={message}
        dayLabel={getDayLabel(message, olderMessage, today)}
        hasCrisisCard={message.isCrisis && !repeatsCrisisCard}
        hasFailed={message.status !== 'sent' && !attemptsById.has(message.id)}
        canRetry={isOnline}
        onRetry={onRetry}
      />
    );
  }

  function loadOlderMessages() {
    // After a failed read only Retry reads again, so that the list cannot loop on the failure.
    if (chatMessages.getState().status === 'ready') chatMessages.loadNextBatch();
  }

  return (
    <FlatList
      ref={ref}
      inverted
      data={messages}
      renderItem={renderMessage}
      ListHeaderComponent={
        <ConversationStatus
          isOnline={isOnline}
          isAwaitingReply={attemptsById.size > 0}
          hasCrisisDraft={hasCrisisDraft}
        />
      }
      ListFooterComponent={<HistoryStart isEmpty={messages.length === 0} />}
      onEndReached={loadOlderMessages}
      initialNumToRender={12}
      // Android clips subviews by default, which can blank the rows of a transformed list.
      removeClippedSubviews={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so 'flex-end' puts a short conversation at the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.gutter,
    paddingTop: 8,
    paddingBottom: SPACING.gap,
  },
});
