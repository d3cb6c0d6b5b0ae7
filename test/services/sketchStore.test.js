import { createSketchStore } from '../../src/services/sketchStore';
import { directories, File, files, Paths, resetFileSystem } from './fileSystemMock';

jest.mock('expo-file-system', () => require('./fileSystemMock'));

const DIRECTORY_URI = 'file:///documents/sketches';
const LAKE_URI = `${DIRECTORY_URI}/lake.png`;

const sketchStore = createSketchStore();

beforeEach(resetFileSystem);
afterEach(() => jest.restoreAllMocks());

test('saves one base64 file per id', async () => {
  await sketchStore.save('lake', 'AAAA');
  await sketchStore.save('lake', 'BBBB');
  expect([...files]).toMatchObject([[LAKE_URI, { content: 'BBBB', encoding: 'base64' }]]);
});

test('keeps the previous file when a write fails partway', async () => {
  await sketchStore.save('lake', 'AAAA');
  jest.spyOn(File.prototype, 'write').mockImplementation(function writePartially() {
    files.set(this.uri, { content: 'B' });
    throw new Error('No space left on device');
  });

  await expect(sketchStore.save('lake', 'BBBB')).rejects.toThrow('No space left on device');
  expect(files.get(LAKE_URI).content).toBe('AAAA');
});

test('loads null for a missing file', async () => {
  expect(await sketchStore.load('lake')).toBeNull();
});

test('loads a different URI after each save', async () => {
  await sketchStore.save('lake', 'AAAA');
  const firstUri = await sketchStore.load('lake');
  await sketchStore.save('lake', 'BBBB');
  expect(await sketchStore.load('lake')).not.toBe(firstUri);
});

test('loads from the new location after the document directory moves', async () => {
  await sketchStore.save('lake', 'AAAA');
  Paths.document = 'file:///moved';
  new File(LAKE_URI).moveSync(new File('file:///moved/sketches/lake.png'));
  expect(await sketchStore.load('lake')).toContain('file:///moved/sketches/lake.png');
});

test('removes only the given sketch', async () => {
  await sketchStore.save('lake', 'AAAA');
  await sketchStore.save('peak', 'BBBB');
  await sketchStore.remove('peak');
  expect([...files.keys()]).toEqual([LAKE_URI]);
});

test('ignores the removal of a missing sketch', async () => {
  await expect(sketchStore.remove('lake')).resolves.toBeUndefined();
});

test('removeAll empties the directory without deleting it', async () => {
  await sketchStore.save('lake', 'AAAA');
  await sketchStore.removeAll();
  expect(files.size).toBe(0);
  expect([...directories]).toEqual([DIRECTORY_URI]);
});

test('removeAll resolves before the first save', async () => {
  await expect(sketchStore.removeAll()).resolves.toBeUndefined();
});
