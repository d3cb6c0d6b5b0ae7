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

    failRequests() {
      chat.respond = () => Promise.reject(new Error('The model is unreachable.'));
    },

    /** Keeps requests pending until the returned function is called with their response. */
    holdReplies() {
      let release;
      const response = new Promise((resolve) => {
        release = resolve;
      });
      chat.respond = () => response;
      return release;
    },
  };
  return chat;
}
