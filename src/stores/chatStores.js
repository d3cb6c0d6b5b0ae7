import { createChatMessageStore } from './chatMessageStore';
import { createChatUsageStore } from './chatUsageStore';
import { createConversationStore } from './conversationStore';

export function createChatStores(dependencies) {
  const chatMessages = createChatMessageStore(dependencies);
  const chatUsage = createChatUsageStore(dependencies);
  const conversation = createConversationStore({ ...dependencies, chatMessages, chatUsage });
  return { chatMessages, chatUsage, conversation };
}
