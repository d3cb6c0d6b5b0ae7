import { downloadFile } from './download';

function describeFile(file) {
  return {
    name: file.name,
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** Writes a backup as a download, and picks one through a file input. */
export function createBackupFilesStub() {
  return {
    pickDirectory: async () => ({ name: 'Downloads' }),

    async writeFile(directory, fileName, bytes) {
      const file = new File([bytes], fileName, { type: 'application/octet-stream' });
      downloadFile(file);
      return { ...describeFile(file), remove: async () => {} };
    },

    pickFile() {
      return new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.addEventListener('change', () => resolve(describeFile(input.files[0])));
        input.addEventListener('cancel', () => resolve(null));
        input.click();
      });
    },
  };
}
