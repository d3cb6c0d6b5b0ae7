export function createFakePhotoLibrary() {
  const photoLibrary = {
    isPermissionGranted: true,
    shouldFailWrites: false,
    savedUris: [],

    async saveImage(uri) {
      if (!photoLibrary.isPermissionGranted) {
        return 'denied';
      }
      if (photoLibrary.shouldFailWrites) {
        throw new Error('No space left on device');
      }
      photoLibrary.savedUris.push(uri);
      return 'saved';
    },
  };
  return photoLibrary;
}
