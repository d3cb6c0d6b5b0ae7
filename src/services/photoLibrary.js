import { Asset, requestPermissionsAsync } from 'expo-media-library';

const WRITE_ONLY = true;

export function createPhotoLibraryService() {
  return {
    /** Resolves to 'saved' or 'denied'. */
    async saveImage(uri) {
      const { granted } = await requestPermissionsAsync(WRITE_ONLY);
      if (!granted) {
        return 'denied';
      }
      // sketchStore.load appends a query, and Asset.create derives the type from the extension.
      const [fileUri] = uri.split('?');
      await Asset.create(fileUri);
      return 'saved';
    },
  };
}
