import { Directory, File } from 'expo-file-system';

import { createBackupFilesService } from '../../src/services/backupFiles';

jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: { pickFileAsync: jest.fn() },
}));

const BACKUP_BYTES = Uint8Array.of(1, 2, 3);
const STORED_BYTES = Uint8Array.of(1, 2);

const backupFiles = createBackupFilesService();

function createNativeFile() {
  return {
    name: 'msf:42',
    size: 2,
    write: jest.fn(),
    delete: jest.fn(),
    bytes: async () => STORED_BYTES,
  };
}

test('returns the picked directory', async () => {
  const directory = {};
  Directory.pickDirectoryAsync.mockResolvedValue(directory);
  expect(await backupFiles.pickDirectory()).toBe(directory);
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'returns null when the directory picker rejects with %s',
  async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue({ code });
    expect(await backupFiles.pickDirectory()).toBeNull();
  },
);

test('rejects for any other directory picker error', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(new Error('No view controller'));
  await expect(backupFiles.pickDirectory()).rejects.toThrow('No view controller');
});

test('writes the bytes to a new binary file in the directory', async () => {
  const nativeFile = createNativeFile();
  const directory = { createFile: jest.fn(() => nativeFile) };
  await backupFiles.writeFile(directory, 'backup.tarn', BACKUP_BYTES);
  expect(directory.createFile).toHaveBeenCalledWith('backup.tarn', 'application/octet-stream');
  expect(nativeFile.write).toHaveBeenCalledWith(BACKUP_BYTES);
});

test('reads a written file back from the file system', async () => {
  const directory = { createFile: createNativeFile };
  const file = await backupFiles.writeFile(directory, 'backup.tarn', BACKUP_BYTES);
  expect(await file.readBytes()).toBe(STORED_BYTES);
});

test("names a written file by its file name, not Android's document id", async () => {
  const directory = { createFile: createNativeFile };
  const file = await backupFiles.writeFile(directory, 'backup.tarn', BACKUP_BYTES);
  expect(file.name).toBe('backup.tarn');
});

test('deletes the new file when writing to it fails', async () => {
  const nativeFile = createNativeFile();
  nativeFile.write.mockImplementation(() => {
    throw new Error('No space left on device');
  });
  const write = backupFiles.writeFile({ createFile: () => nativeFile }, 'a.tarn', BACKUP_BYTES);
  await expect(write).rejects.toThrow('No space left on device');
  expect(nativeFile.delete).toHaveBeenCalled();
});

test('removes a written file', async () => {
  const nativeFile = createNativeFile();
  const directory = { createFile: () => nativeFile };
  await (await backupFiles.writeFile(directory, 'backup.tarn', BACKUP_BYTES)).remove();
  expect(nativeFile.delete).toHaveBeenCalled();
});

test('picks a file of any type', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: createNativeFile() });
  expect(await backupFiles.pickFile()).toMatchObject({ size: 2 });
  expect(File.pickFileAsync).toHaveBeenCalledWith({ mimeTypes: ['*/*'] });
});

test('returns null when the file picker is cancelled', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });
  expect(await backupFiles.pickFile()).toBeNull();
});
