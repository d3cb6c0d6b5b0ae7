import { downloadUrl } from './download';

export function createPhotoLibraryStub() {
  return {
    async saveImage(uri) {
      downloadUrl('sketch.png', uri);
      return 'saved';
    },
  };
}
