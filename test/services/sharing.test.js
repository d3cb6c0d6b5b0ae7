import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';

import { createSharingService } from '../../src/services/sharing';
import { files, resetFileSystem } from './fileSystemMock';

jest.mock('expo-file-system', () => require('./fileSystemMock'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_URI = 'file:///cache/exports/journal.txt';

const sharing = createSharingService();

beforeEach(resetFileSystem);

test('shares the file as plain text', async () => {
  await sharing.shareTextFile('journal.txt', 'Dear diary');
  expect(shareAsync).toHaveBeenCalledWith(FILE_URI, {
    mimeType: 'text/plain',
    UTI: 'public.plain-text',
  });
});

test('keeps the file after the share sheet closes', async () => {
  await sharing.shareTextFile('journal.txt', 'Dear diary');
  expect(files.get(FILE_URI).content).toBe('Dear diary');
});

test('resolves when the app is backgrounded with the share sheet open', async () => {
  shareAsync.mockReturnValueOnce(new Promise(() => {}));
  const share = sharing.shareTextFile('journal.txt', 'Dear diary');
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
  await expect(share).resolves.toBeUndefined();
});

test('removes temporary files', async () => {
  await sharing.shareTextFile('journal.txt', 'Dear diary');
  await sharing.removeTemporaryFiles();
  expect(files.size).toBe(0);
});

test('resolves when there are no temporary files', async () => {
  await expect(sharing.removeTemporaryFiles()).resolves.toBeUndefined();
});
