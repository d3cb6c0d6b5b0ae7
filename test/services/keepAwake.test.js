import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createKeepAwakeService } from '../../src/services/keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const keepAwake = createKeepAwakeService();

test('deactivates the tag that it activated', async () => {
  await keepAwake.activate();
  await keepAwake.deactivate();
  const [tag] = activateKeepAwakeAsync.mock.lastCall;
  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});

test.each([
  ['activate', activateKeepAwakeAsync],
  ['deactivate', deactivateKeepAwake],
])('resolves when the native %s call fails', async (method, nativeCall) => {
  nativeCall.mockRejectedValueOnce(new Error('The current activity is no longer available'));
  await expect(keepAwake[method]()).resolves.toBeUndefined();
});
