/** Replace `respond(request)` to change the reply, to reject, or to stay pending. */
export function createFakeChat() {
  const chat = {
    isConfigured: true,
    requests: [],
    respond: () => ({ reply: 'That sounds like a lot. I am here with you.', cardIds: [] }),

    async send(request) {
      chat.requests.push(request);
      return chat.respond(request);
    },
  };
  return chat;
}
