import { Directory, File } from 'expo-file-system';

const PICKER_CANCELLED_CODES = [
  'ERR_FILE_PICKING_CANCELLED', // iOS
  'ERR_PICKER_CANCELLED', // Android
];

// For any more specific type, Android appends that type's extension to the file name.
const BACKUP_MIME_TYPE = 'application/octet-stream';

function describeFile(file, name) {
  return { name, size: file.size, readBytes: () => file.bytes() };
}

export function createBackupFilesService() {
  return {
    /** Resolves to a handle for `writeFile`, or to null on cancel. */
    async pickDirectory() {
      try {
        return await Directory.pickDirectoryAsync();
      } catch (error) {
        if (PICKER_CANCELLED_CODES.includes(error.code)) {
          return null;
        }
        throw error;
      }
    },

    /** Never overwrites: if `fileName` exists, iOS rejects and Android numbers the new file. */
    async writeFile(directory, fileName, bytes) {
      const file = directory.createFile(fileName, BACKUP_MIME_TYPE);
      try {
        file.write(bytes);
      } catch (error) {
        // A partial file would look like a backup.
        file.delete();
        throw error;
      }
      return { ...describeFile(file, fileName), remove: async () => file.delete() };
    },

    /** Resolves to null on cancel. `size` can be null, and on Android `name` can be opaque. */
    async pickFile() {
      const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
      return canceled ? null : describeFile(file, file.name);
    },
  };
}
