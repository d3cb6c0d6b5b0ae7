/** Returns a Chat Completions response body with one choice. */
function createCompletion({ content = null, refusal = null, finishReason = 'stop' }) {
  return {
    id: 'chatcmpl-stub',
    object: 'chat.completion',
    created: 0,
    model: 'stub',
    choices: [
      { index: 0, message: { role: 'assistant', content, refusal }, finish_reason: finishReason },
    ],
  };
}

module.exports = { createCompletion };
