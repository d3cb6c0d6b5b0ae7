import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useConfirm } from '../../components/ConfirmProvider';
import { MenuButton } from '../../components/MenuButton';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/ToastProvider';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { useStores } from '../../hooks/useStores';
import { Conversation } from './Conversation';
import { ChatOffState, ChatUnavailableState } from './InactiveStates';

const CLEAR_CONFIRMATION = {
  icon: Trash,
  title: 'Clear this chat?',
  message: 'Every message will be deleted from this phone. This can’t be undone.',
  confirmLabel: 'Clear chat',
  isDestructive: true,
};

function hasHistory({ recordsById, corruptCount, newerFormatCount }) {
  return recordsById.size + corruptCount + newerFormatCount > 0;
}

function ChatMenu() {
  const { conversation } = useStores();
  const confirm = useConfirm();
  const showToast = useToast();

  async function clearChat() {
    if (!(await confirm(CLEAR_CONFIRMATION))) return;
    const isCleared = await conversation.clearHistory();
    showToast({
      message: isCleared ? 'Chat cleared' : 'Some messages couldn’t be deleted. Try again.',
    });
  }

  const items = [{ icon: Trash, label: 'Clear chat', isDestructive: true, onPress: clearChat }];
  return <MenuButton title="This chat" items={items} />;
}

function ChatBody() {
  const { chat } = useServices();
  const [isEnabled] = useSetting('chatEnabled');
  if (!chat.isConfigured) return <ChatUnavailableState />;
  return isEnabled ? <Conversation /> : <ChatOffState />;
}

export function ChatScreen() {
  const { chatMessages } = useStores();
  const canClear = useStore(chatMessages, hasHistory);

  useEffect(() => {
    chatMessages.loadFirstBatch();
  }, [chatMessages]);

  // The view spans from the window's top to the tab bar, so it needs no keyboard offset: its
  // padding is the height by which the keyboard rises above the tab bar.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen isTab title="Chat" actions={canClear && <ChatMenu />}>
        <ChatBody />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
