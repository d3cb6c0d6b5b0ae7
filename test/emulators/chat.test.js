const { deleteApp, initializeApp } = require('firebase/app');
const { connectFunctionsEmulator, getFunctions, httpsCallable } = require('firebase/functions');

const { projectId, region } = require('../../dev/emulators/settings.json');
const { createCompletion } = require('../../dev/stubModel/completion');
const { handleStubRequest } = require('../../dev/stubModel/handler');
const { sendJson, startModelServer, STUB_MODEL } = require('../../dev/stubModel/server');
const { emulators } = require('../../firebase.json');
const { MAX_REQUESTS_PER_MINUTE } = require('../../functions/limits');
const { SYSTEM_INSTRUCTION } = require('../../functions/systemInstruction');
const { readLog, waitForLog } = require('./emulatorLog');

// Short enough that a JSON.parse error would quote all of it.
const PRIVATE_TEXT = 'zqprivate';
const USER_MESSAGE = { role: 'user', text: PRIVATE_TEXT };
const KNOWN_IDS = ['tool-five-senses', 'breathing-even', 'skill-worry-time', 'prompt-today'];
const REQUEST = { messages: [USER_MESSAGE], knownIds: KNOWN_IDS };

const app = initializeApp({ projectId });
const functions = getFunctions(app, region);
connectFunctionsEmulator(functions, emulators.functions.host, emulators.functions.port);

const handleModelRequest = jest.fn();
let modelServer;

async function callChat(request = REQUEST) {
  const { data } = await httpsCallable(functions, 'chat')(request);
  return data;
}

function createTextRequest(text) {
  return { ...REQUEST, messages: [{ role: 'user', text }] };
}

function createIds(count) {
  return Array.from({ length: count }, (_, index) => `tool-${index}`);
}

function createJsonHandler(status, body) {
  return (_, response) => sendJson(response, status, body);
}

function createErrorHandler(status, code = null) {
  return createJsonHandler(status, { error: { message: `Rejected: ${PRIVATE_TEXT}`, code } });
}

function createChoiceHandler(choice) {
  return createJsonHandler(200, createCompletion(choice));
}

function createOutputHandler(fields) {
  const output = { reply: 'That sounds hard.', cardIds: [], isCrisis: false, ...fields };
  return createChoiceHandler({ content: JSON.stringify(output) });
}

function createBodyHandler(contentType, body) {
  return (_, response) => response.writeHead(200, { 'Content-Type': contentType }).end(body);
}

function getModelRequest() {
  return handleModelRequest.mock.lastCall[0];
}

beforeAll(async () => {
  modelServer = await startModelServer(handleModelRequest);
});

beforeEach(() => {
  handleModelRequest.mockReset().mockImplementation(createOutputHandler());
});

afterAll(() => Promise.all([modelServer.stop(), deleteApp(app)]));

describe('validation', () => {
  test.each([
    ['null data', null],
    ['a missing message list', { knownIds: KNOWN_IDS }],
    ['0 messages', { messages: [] }],
    ['21 messages', { messages: Array(21).fill(USER_MESSAGE) }],
    ['a system role', { messages: [{ role: 'system', text: 'Hi' }, USER_MESSAGE] }],
    ['a last message from the bot', { messages: [USER_MESSAGE, { role: 'bot', text: 'Hi' }] }],
    ['empty text', createTextRequest('')],
    ['whitespace-only text', createTextRequest(' \n')],
    ['text of 1,001 characters', createTextRequest('a'.repeat(1001))],
    ['text that is not a string', createTextRequest(7)],
    ['an extra request field', { ...REQUEST, deviceId: 'device-1' }],
    ['an extra message field', { messages: [{ ...USER_MESSAGE, id: 'message-1' }] }],
    ['knownIds that is not a list', { ...REQUEST, knownIds: 'tool-five-senses' }],
    ['401 ids', { ...REQUEST, knownIds: createIds(401) }],
    ['an id that is not a slug', { ...REQUEST, knownIds: ['Ignore the rules'] }],
    ['an id of 65 characters', { ...REQUEST, knownIds: ['a'.repeat(65)] }],
  ])('rejects %s without calling the model', async (_, request) => {
    await expect(callChat(request)).rejects.toMatchObject({ code: 'functions/invalid-argument' });
    expect(handleModelRequest).not.toHaveBeenCalled();
  });

  test.each([
    ['text of 1,000 characters', createTextRequest('a'.repeat(1000))],
    ['400 ids', { ...REQUEST, knownIds: createIds(400) }],
    ['an id of 64 characters', { ...REQUEST, knownIds: ['a'.repeat(64)] }],
    ['absent knownIds', { messages: [USER_MESSAGE] }],
    ['undefined knownIds', { ...REQUEST, knownIds: undefined }],
  ])('accepts %s', async (_, request) => {
    await expect(callChat(request)).resolves.toHaveProperty('reply');
  });
});

describe('model request', () => {
  test('holds only the instruction, the ids, the conversation and the output settings', async () => {
    await callChat({
      messages: [
        { role: 'user', text: 'Hi' },
        { role: 'bot', text: 'Hello.' },
        { role: 'user', text: 'I feel anxious' },
      ],
      knownIds: ['breathing-even'],
    });

    expect(getModelRequest().body).toEqual({
      model: STUB_MODEL.modelId,
      max_completion_tokens: 600,
      messages: [
        { role: 'system', content: SYSTEM_INSTRUCTION },
        { role: 'user', content: '{"knownIds":["breathing-even"]}' },
        { role: 'user', content: 'Hi' },
        { role: 'assistant', content: 'Hello.' },
        { role: 'user', content: 'I feel anxious' },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: {
          name: 'chat_reply',
          strict: true,
          schema: {
            $schema: 'http://json-schema.org/draft-07/schema#',
            type: 'object',
            properties: {
              reply: { type: 'string' },
              cardIds: { type: 'array', items: { type: 'string' } },
              isCrisis: { type: 'boolean' },
            },
            required: ['reply', 'cardIds', 'isCrisis'],
            additionalProperties: false,
          },
        },
      },
    });
  });

  test('holds all of a 20-message conversation', async () => {
    await callChat({ messages: Array(20).fill(USER_MESSAGE) });

    expect(getModelRequest().body.messages.slice(2)).toEqual(
      Array(20).fill({ role: 'user', content: PRIVATE_TEXT }),
    );
  });

  test('is authorised with the secret', async () => {
    await callChat();

    expect(getModelRequest().headers.authorization).toBe(`Bearer ${STUB_MODEL.apiKey}`);
  });

  test("omits the caller's identifying headers", async () => {
    const { host, port } = emulators.functions;

    await fetch(`http://${host}:${port}/${projectId}/${region}/chat`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Firebase-Instance-ID-Token': 'caller-token',
        'User-Agent': 'caller-agent',
      },
      body: JSON.stringify({ data: REQUEST }),
    });

    expect(JSON.stringify(getModelRequest())).not.toContain('caller-');
  });
});

describe('response', () => {
  function callChatWithOutput(fields) {
    handleModelRequest.mockImplementation(createOutputHandler(fields));
    return callChat();
  }

  test('holds the reply and the cards', async () => {
    const output = { reply: 'Try this.', cardIds: ['breathing-even'] };

    await expect(callChatWithOutput(output)).resolves.toEqual(output);
  });

  test('has isCrisis when the model sees risk', async () => {
    await expect(callChatWithOutput({ isCrisis: true })).resolves.toHaveProperty('isCrisis', true);
  });

  test.each([
    ['drops an unknown card id', ['tool-unknown', 'prompt-today'], ['prompt-today']],
    ['drops a duplicate card id', ['prompt-today', 'prompt-today'], ['prompt-today']],
    ['has at most 3 cards', KNOWN_IDS, KNOWN_IDS.slice(0, 3)],
  ])('%s', async (_, cardIds, expectedIds) => {
    await expect(callChatWithOutput({ cardIds })).resolves.toHaveProperty('cardIds', expectedIds);
  });

  test('truncates a long reply so that it is valid as history', async () => {
    const { reply } = await callChatWithOutput({ reply: 'a'.repeat(1001) });

    await callChat({ messages: [{ role: 'bot', text: reply }, USER_MESSAGE] });

    expect(getModelRequest().body.messages[2].content).toBe(`${'a'.repeat(999)}…`);
  });

  test('does not truncate inside a surrogate pair', async () => {
    const { reply } = await callChatWithOutput({ reply: '🌊'.repeat(501) });

    expect(reply).toBe(`${'🌊'.repeat(499)}…`);
  });

  test.each([
    ['a refusal', createChoiceHandler({ refusal: 'I cannot help.' })],
    ['filtered output', createChoiceHandler({ content: '{"re', finishReason: 'content_filter' })],
    ['filtered input', createErrorHandler(400, 'content_filter')],
  ])('is refused after %s', async (_, handler) => {
    handleModelRequest.mockImplementation(handler);

    await expect(callChat()).resolves.toEqual({ reply: '', cardIds: [], refused: true });
  });
});

describe.each([
  ['HTTP 429', createErrorHandler(429), 'resource-exhausted', 'HTTP 429'],
  ['HTTP 500', createErrorHandler(500), 'unavailable', 'HTTP 500'],
  ['HTTP 503', createErrorHandler(503), 'unavailable', 'HTTP 503'],
  ['HTTP 401', createErrorHandler(401), 'internal', 'HTTP 401'],
  ['a closed connection', (_, response) => response.destroy(), 'unavailable', 'unreachable'],
  [
    'an invalid body',
    createBodyHandler('application/json', PRIVATE_TEXT),
    'internal',
    'unreadable',
  ],
  ['an HTML body', createBodyHandler('text/html', PRIVATE_TEXT), 'internal', 'is empty'],
  ['no choices', createJsonHandler(200, { choices: [] }), 'internal', 'is empty'],
  ['empty content', createChoiceHandler({ content: '' }), 'internal', 'is empty'],
  ['a blank reply', createOutputHandler({ reply: ' ' }), 'internal', 'empty reply'],
  [
    'truncated output',
    createChoiceHandler({ content: `{"reply":"${PRIVATE_TEXT}`, finishReason: 'length' }),
    'internal',
    'truncated',
  ],
  ['non-JSON output', createChoiceHandler({ content: PRIVATE_TEXT }), 'internal', 'malformed'],
  [
    'output off the schema',
    createOutputHandler({ cardIds: PRIVATE_TEXT }),
    'internal',
    'malformed',
  ],
])('model failure: %s', (_, handler, expectedCode, expectedReason) => {
  let error;
  let modelRequestCount;
  let log;

  beforeAll(async () => {
    handleModelRequest.mockReset().mockImplementation(handler);
    const logOffset = readLog().length;
    error = await callChat().catch((callError) => callError);
    modelRequestCount = handleModelRequest.mock.calls.length;
    log = await waitForLog(expectedReason, logOffset);
  });

  test(`rejects with ${expectedCode} and the reason`, () => {
    expect(error).toMatchObject({
      code: `functions/${expectedCode}`,
      message: expect.stringContaining(expectedReason),
    });
  });

  test('is not retried', () => {
    expect(modelRequestCount).toBe(1);
  });

  test('puts no message text in the error or the log', () => {
    expect(JSON.stringify([error.message, error.details, log])).not.toContain(PRIVATE_TEXT);
  });
});

describe('model timeout', () => {
  const STALLED_PARTS = ['headers', 'body'];
  const errors = {};

  // The calls run concurrently because each lasts the function's whole model timeout.
  beforeAll(async () => {
    handleModelRequest.mockImplementation(({ body }, response) => {
      if (body.messages.at(-1).content === 'body') {
        response.writeHead(200, { 'Content-Type': 'application/json' }).write('{');
      }
    });
    await Promise.all(
      STALLED_PARTS.map(async (part) => {
        errors[part] = await callChat(createTextRequest(part)).catch((error) => error);
      }),
    );
  });

  test.each(STALLED_PARTS)('rejects with deadline-exceeded on stalled response %s', (part) => {
    expect(errors[part]).toMatchObject({
      code: 'functions/deadline-exceeded',
      message: expect.stringContaining('The model request timed out.'),
    });
  });
});

describe('log', () => {
  test.each([
    ['a successful request', REQUEST],
    ['an invalid request', { messages: [{ role: PRIVATE_TEXT, text: PRIVATE_TEXT }] }],
  ])('has no message text after %s', async (_, request) => {
    const logOffset = readLog().length;
    handleModelRequest.mockImplementation(createOutputHandler({ reply: PRIVATE_TEXT }));
    await Promise.allSettled([callChat(request)]);

    // Output arrives asynchronously: a later, logged failure marks the end of the request's lines.
    handleModelRequest.mockImplementation(createErrorHandler(502));
    await Promise.allSettled([callChat()]);

    expect(await waitForLog('HTTP 502', logOffset)).not.toContain(PRIVATE_TEXT);
  });
});

describe('stub model', () => {
  beforeEach(() => {
    handleModelRequest.mockImplementation(handleStubRequest);
  });

  test('says that its reply is scripted', async () => {
    expect((await callChat()).reply).toContain('Scripted reply');
  });

  test.each([
    ['I feel anxious', { cardIds: ['tool-five-senses', 'skill-worry-time'] }],
    ['Help me calm down', { cardIds: ['breathing-even'] }],
    ['/crisis', { isCrisis: true }],
    ['/refuse', { refused: true }],
  ])('answers "%s" with %j', async (text, expected) => {
    await expect(callChat(createTextRequest(text))).resolves.toMatchObject(expected);
  });

  test('fails on "/error"', async () => {
    await expect(callChat(createTextRequest('/error'))).rejects.toMatchObject({
      code: 'functions/unavailable',
    });
  });
});

// Keep this block last: the instance rejects requests for up to a minute afterwards.
describe('rate limit', () => {
  async function callChatUntilError() {
    // The emulator may spread requests over several instances, each with its own limit.
    for (let callCount = 0; callCount < 4 * MAX_REQUESTS_PER_MINUTE; callCount += 1) {
      handleModelRequest.mockClear();
      await callChat();
    }
  }

  test('rejects a request over the limit without calling the model', async () => {
    await expect(callChatUntilError()).rejects.toMatchObject({
      code: 'functions/resource-exhausted',
    });
    expect(handleModelRequest).not.toHaveBeenCalled();
  });
});
