import { downloadFile } from './download';

export function createSharingStub() {
  return {
    async shareTextFile(fileName, text) {
      downloadFile(new File([text], fileName, { type: 'text/plain' }));
    },

    async removeTemporaryFiles() {},
  };
}
