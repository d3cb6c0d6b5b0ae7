import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsLocked } from '../../hooks/useIsLocked';
import { useServices } from '../../hooks/useServices';
import { CRISIS_CARD_ANNOUNCEMENT } from './CrisisHelpCard';
import { getFailureText } from './failureText';

/** Returns the sentences for new replies, crisis cards and failures. Both lists are newest first. */
function describeChanges(previousMessages, messages) {
  const newestId = previousMessages[0]?.id ?? '';
  const previousById = new Map(previousMessages.map((message) => [message.id, message]));
  return [...messages]
    .reverse()
    .flatMap((message) => {
      const isNew = message.id > newestId;
      const wasSending = isNew || previousById.get(message.id)?.status === 'sending';
      return [
        isNew && message.role === 'bot' && message.text,
        isNew && message.isCrisis && CRISIS_CARD_ANNOUNCEMENT,
        wasSending && message.status === 'failed' && getFailureText(message),
      ];
    })
    .filter(Boolean);
}

/** Announces changes to `messages` to screen readers, while Chat is visible and unlocked. */
export function useAnnouncements(messages, isLoading) {
  const navigation = useNavigation();
  const { appState } = useServices();
  const isLocked = useIsLocked();
  const previousMessagesRef = useRef(null);

  useEffect(() => {
    const previousMessages = previousMessagesRef.current;
    previousMessagesRef.current = isLoading ? null : messages;
    const isVisible = navigation.isFocused() && appState.getCurrent() === 'active' && !isLocked;
    if (previousMessages === null || !isVisible) return;
    const sentences = describeChanges(previousMessages, messages);
    if (sentences.length > 0) AccessibilityInfo.announceForAccessibility(sentences.join(' '));
  }, [messages, isLoading, isLocked, navigation, appState]);
}
