export function createChatStores() {
  return {};
}
