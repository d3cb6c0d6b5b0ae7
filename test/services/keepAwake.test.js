import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createKeepAwakeService } from '../../src/services/keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('deactivates the tag that it activated', async () => {
  const keepAwake = createKeepAwakeService();
  await keepAwake.activate();
  await keepAwake.deactivate();
  const [tag] = activateKeepAwakeAsync.mock.lastCall;
  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});
