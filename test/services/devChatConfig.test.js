import { NativeModules, Platform } from 'react-native';

import { getDevChatConfig } from '../../dev/chatConfig';

afterEach(() => {
  jest.restoreAllMocks();
  delete process.env.EXPO_PUBLIC_CHAT_EMULATOR;
  delete window.location;
});

test('points a phone at the emulator on the host of its bundle', () => {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL: 'http://bundle-host.test:8081/index.bundle?dev=true' });

  expect(getDevChatConfig()).toEqual({
    projectId: 'demo-tarn',
    region: 'us-central1',
    emulator: { host: 'bundle-host.test', port: 18471 },
  });
});

test('points a browser at the host of its page', () => {
  jest.replaceProperty(Platform, 'OS', 'web');
  window.location = { hostname: 'page-host.test' };

  expect(getDevChatConfig().emulator.host).toBe('page-host.test');
});

test('returns null when the emulator did not start', () => {
  process.env.EXPO_PUBLIC_CHAT_EMULATOR = 'off';

  expect(getDevChatConfig()).toBeNull();
});
