import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { createPhotoLibraryService } from '../../src/services/photoLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const SKETCH_URI = 'file:///documents/sketches/lake.png?modified=1';

const photoLibrary = createPhotoLibraryService();

beforeEach(() => jest.clearAllMocks());

test('requests write-only permission', async () => {
  await photoLibrary.saveImage(SKETCH_URI);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
});

test('saves the file without the URI query', async () => {
  expect(await photoLibrary.saveImage(SKETCH_URI)).toBe('saved');
  expect(Asset.create).toHaveBeenCalledWith('file:///documents/sketches/lake.png');
});

test('saves nothing when permission is denied', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await photoLibrary.saveImage(SKETCH_URI)).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});
