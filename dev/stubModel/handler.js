const { createCompletion } = require('./completion');
const { createScriptedOutput } = require('./scripts');
const { sendJson } = require('./server');

/** Answers the chat function's request with a scripted reply, or with the failure that it names. */
function handleStubRequest({ body }, response) {
  const [, catalogueMessage, ...conversation] = body.messages;
  const { knownIds } = JSON.parse(catalogueMessage.content);
  const text = conversation.at(-1).content;

  switch (text.trim()) {
    case '/refuse':
      sendJson(response, 200, createCompletion({ refusal: 'Scripted refusal.' }));
      break;
    case '/error':
      sendJson(response, 500, { error: { message: 'Scripted error.' } });
      break;
    case '/timeout':
      // The response stays open until the function aborts the request.
      break;
    default: {
      const content = JSON.stringify(createScriptedOutput(text, knownIds));
      sendJson(response, 200, createCompletion({ content }));
    }
  }
}

module.exports = { handleStubRequest };
