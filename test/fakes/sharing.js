export function createFakeSharing() {
  const sharing = {
    shouldFailWrites: false,
    sharedFiles: [],
    temporaryFileNames: [],

    async shareTextFile(fileName, text) {
      if (sharing.shouldFailWrites) {
        throw new Error('No space left on device');
      }
      sharing.temporaryFileNames.push(fileName);
      sharing.sharedFiles.push({ fileName, text });
    },

    async removeTemporaryFiles() {
      sharing.temporaryFileNames = [];
    },
  };
  return sharing;
}
