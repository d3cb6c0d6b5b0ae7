import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { LoadErrorState, LoadingState } from '../../components/LoadStates';
import { ScrollBody } from '../../components/ScrollBody';
import { sortNewestFirst } from '../../domain/records';
import { useStores } from '../../hooks/useStores';
import { AiNotice } from './AiNotice';
import { Composer } from './Composer';
import { ConsentDialog } from './ConsentDialog';
import { CRISIS_CARD_ANNOUNCEMENT } from './CrisisHelpCard';
import { MessageList } from './MessageList';
import { useAnnouncements } from './useAnnouncements';
import { useIsOnline } from './useIsOnline';

export function Conversation() {
  const { chatMessages, conversation, settings } = useStores();
  const status = useStore(chatMessages, (state) => state.status);
  const recordsById = useStore(chatMessages, (state) => state.recordsById);
  const isClearing = useStore(conversation, (state) => state.isClearing);
  const messages = useMemo(() => sortNewestFirst(recordsById), [recordsById]);
  const isOnline = useIsOnline();
  const listRef = useRef(null);
  const [consentMessageId, setConsentMessageId] = useState(null);
  const [hasCrisisDraft, setHasCrisisDraft] = useState(false);

  useAnnouncements(messages, status === 'loading');

  useEffect(() => {
    if (!hasCrisisDraft) return;
    listRef.current?.scrollToOffset({ offset: 0 });
    AccessibilityInfo.announceForAccessibility(CRISIS_CARD_ANNOUNCEMENT);
  }, [hasCrisisDraft]);

  const retryMessage = useCallback(
    (id) => {
      if (!settings.getValue().hasChatConsent) return setConsentMessageId(id);
      conversation.deliverMessage(id);
      listRef.current?.scrollToOffset({ offset: 0 });
    },
    [conversation, settings],
  );

  function submitDraft(draft) {
    const message = conversation.submitMessage(draft);
    if (message === null) return false;
    // Neither the keyboard nor the consent dialog may cover the Crisis Help card.
    if (message.isCrisis) Keyboard.dismiss();
    else if (message.failure === 'noConsent') setConsentMessageId(message.id);
    listRef.current?.scrollToOffset({ offset: 0 });
    return true;
  }

  function grantConsent() {
    setConsentMessageId(null);
    settings.change({ hasChatConsent: true });
    retryMessage(consentMessageId);
  }

  function renderHistory() {
    if (isClearing) return <LoadingState label="Clearing chat" />;
    if (messages.length === 0 && status === 'loading') return <LoadingState label="Loading chat" />;
    if (messages.length === 0 && status === 'error') {
      return (
        <ScrollBody isAboveBar>
          <LoadErrorState
            title="Your chat couldn’t be loaded"
            onRetry={chatMessages.loadFirstBatch}
          />
        </ScrollBody>
      );
    }
    return (
      <MessageList
        ref={listRef}
        messages={messages}
        isOnline={isOnline}
        hasCrisisDraft={hasCrisisDraft}
        onRetry={retryMessage}
      />
    );
  }

  return (
    <>
      <AiNotice />
      {renderHistory()}
      <Composer isOnline={isOnline} onSubmit={submitDraft} onCrisisChange={setHasCrisisDraft} />
      {consentMessageId !== null && (
        <ConsentDialog onAgree={grantConsent} onDecline={() => setConsentMessageId(null)} />
      )}
    </>
  );
}
