import { Linking } from 'react-native';

import { createLinksService } from '../../src/services/links';

const links = createLinksService();

test('opens a URL', async () => {
  await links.openUrl('tel:988');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:988');
});

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  await expect(links.openUrl('tel:988')).rejects.toThrow('Unable to open URL');
});

test('opens the system settings', async () => {
  await links.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});
