import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStorageService } from '../../src/services/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createStorageService();

beforeEach(async () => {
  await AsyncStorage.clear();
  await storage.multiSet(Object.entries({ first: '1', second: '2' }));
});

test('reads a written value', async () => {
  await storage.setItem('third', '3');
  expect(await storage.getItem('third')).toBe('3');
});

test('reads a batch as key-value pairs, with null for a missing key', async () => {
  const entries = await storage.multiGet(['first', 'missing']);
  expect(Object.fromEntries(entries)).toEqual({ first: '1', missing: null });
});

test('removes one key', async () => {
  await storage.removeItem('first');
  expect(await storage.getAllKeys()).toEqual(['second']);
});

test('removes a batch of keys', async () => {
  await storage.multiRemove(['first', 'second']);
  expect(await storage.getAllKeys()).toEqual([]);
});
