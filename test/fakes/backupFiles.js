function describeFile({ name, bytes, size = bytes.length }) {
  return { name, size, readBytes: async () => bytes.slice() };
}

/**
 * `writtenFiles` lists each `{ name, bytes }` written. Set `fileToPick` to such an object, with an
 * optional `size`. A null `fileToPick` or `directoryToPick` cancels that picker.
 */
export function createFakeBackupFiles() {
  const backupFiles = {
    directoryToPick: { name: 'Backups' },
    fileToPick: null,
    shouldFailWrites: false,
    shouldTruncateWrites: false,
    writtenFiles: [],

    pickDirectory: async () => backupFiles.directoryToPick,

    async writeFile(directory, fileName, bytes) {
      if (backupFiles.shouldFailWrites) {
        throw new Error('No space left on device');
      }
      // Matches iOS, which does not overwrite or rename.
      if (backupFiles.writtenFiles.some(({ name }) => name === fileName)) {
        throw new Error(`File '${fileName}' already exists`);
      }
      const byteCount = backupFiles.shouldTruncateWrites ? bytes.length - 1 : bytes.length;
      const file = { name: fileName, bytes: bytes.slice(0, byteCount) };
      backupFiles.writtenFiles.push(file);
      return {
        ...describeFile(file),
        async remove() {
          backupFiles.writtenFiles = backupFiles.writtenFiles.filter((other) => other !== file);
        },
      };
    },

    pickFile: async () => backupFiles.fileToPick && describeFile(backupFiles.fileToPick),
  };
  return backupFiles;
}
