// The emulator does not enforce deployment options, so these tests load the function directly.
jest.mock('firebase-functions/logger', () => ({ warn: jest.fn() }));
jest.mock('../../functions/modelClient', () => ({ requestCompletion: jest.fn() }));

const { chat } = require('../../functions');

const MODEL_VARIABLES = {
  CHAT_MODEL_BASE_URL: 'http://127.0.0.1/v1',
  CHAT_MODEL_ID: 'stub',
  CHAT_MODEL_API_KEY: 'stub-key',
};

test('caps instances and concurrent requests', () => {
  expect(chat.__endpoint).toMatchObject({ maxInstances: 3, concurrency: 20 });
});

test.each(Object.keys(MODEL_VARIABLES))(
  'is a failed precondition with an empty %s',
  async (name) => {
    Object.assign(process.env, MODEL_VARIABLES, { [name]: '' });

    await expect(
      chat.run({ data: { messages: [{ role: 'user', text: 'Hi' }] } }),
    ).rejects.toMatchObject({ code: 'failed-precondition' });
  },
);
