import { initializeApp } from 'firebase/app';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { createChatService, readChatConfig } from '../../src/services/chat';

jest.mock('firebase/app', () => ({ initializeApp: jest.fn() }));
jest.mock('firebase/functions', () => ({
  connectFunctionsEmulator: jest.fn(),
  getFunctions: jest.fn(),
  httpsCallable: jest.fn(),
}));

const CONFIG = { projectId: 'demo-tarn', region: 'europe-west1' };
const REQUEST = { messages: [{ role: 'user', text: 'Hi' }], knownIds: ['breathing-even'] };
const RESPONSE = { reply: 'Hello.', cardIds: ['breathing-even'] };

const app = { name: 'app' };
const functions = { name: 'functions' };
const callable = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  initializeApp.mockReturnValue(app);
  getFunctions.mockReturnValue(functions);
  httpsCallable.mockReturnValue(callable);
  callable.mockResolvedValue({ data: RESPONSE });
});

describe('readChatConfig', () => {
  beforeEach(() => {
    delete process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
    delete process.env.EXPO_PUBLIC_FIREBASE_REGION;
  });

  test('returns null without a project id', () => {
    expect(readChatConfig()).toBeNull();
  });

  test('returns the project id and the region', () => {
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'demo-tarn';
    process.env.EXPO_PUBLIC_FIREBASE_REGION = 'europe-west1';

    expect(readChatConfig()).toEqual(CONFIG);
  });

  test('defaults the region to us-central1', () => {
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'demo-tarn';

    expect(readChatConfig().region).toBe('us-central1');
  });
});

describe('createChatService', () => {
  test.each([
    [CONFIG, true],
    [null, false],
  ])('with config %j, isConfigured is %s', (config, expected) => {
    expect(createChatService(config).isConfigured).toBe(expected);
  });

  test('rejects a send without a config', async () => {
    await expect(createChatService(null).send(REQUEST)).rejects.toThrow('no config');
  });

  test('does not initialise Firebase before the first send', () => {
    createChatService(CONFIG);

    expect(initializeApp).not.toHaveBeenCalled();
  });

  test('initialises Firebase once, with only the project id', async () => {
    const service = createChatService(CONFIG);

    await service.send(REQUEST);
    await service.send(REQUEST);

    expect(initializeApp.mock.calls).toEqual([[{ projectId: 'demo-tarn' }]]);
  });

  test('calls chat in the configured region with a 20 s timeout', async () => {
    await createChatService(CONFIG).send(REQUEST);

    expect(getFunctions).toHaveBeenCalledWith(app, 'europe-west1');
    expect(httpsCallable).toHaveBeenCalledWith(functions, 'chat', { timeout: 20_000 });
  });

  test('sends only the role and the text of a message', async () => {
    const storedMessage = { id: 'message-1', role: 'user', text: 'Hi', at: '2027-01-10' };

    await createChatService(CONFIG).send({ ...REQUEST, messages: [storedMessage] });

    expect(callable).toHaveBeenCalledWith(REQUEST);
  });

  test('resolves to the response data', async () => {
    await expect(createChatService(CONFIG).send(REQUEST)).resolves.toEqual(RESPONSE);
  });

  test('rejects with the error of the callable', async () => {
    const error = Object.assign(new Error('timeout'), { code: 'functions/deadline-exceeded' });
    callable.mockRejectedValue(error);

    await expect(createChatService(CONFIG).send(REQUEST)).rejects.toBe(error);
  });

  test('connects to the emulator in the config', async () => {
    const emulator = { host: '127.0.0.1', port: 5001 };

    await createChatService({ ...CONFIG, emulator }).send(REQUEST);

    expect(connectFunctionsEmulator).toHaveBeenCalledWith(functions, '127.0.0.1', 5001);
  });

  test('connects to no emulator by default', async () => {
    await createChatService(CONFIG).send(REQUEST);

    expect(connectFunctionsEmulator).not.toHaveBeenCalled();
  });
});
