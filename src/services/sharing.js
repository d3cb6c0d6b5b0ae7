import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';

function getExportDirectory() {
  return new Directory(Paths.cache, 'exports');
}

// plugins/withShareSheetDismissal.js dismisses the iOS sheet in the background, and UIKit does not
// document that this calls the completion handler that settles `shareAsync`.
function showShareSheet(uri) {
  let subscription;
  const backgrounding = new Promise((resolve) => {
    subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') resolve();
    });
  });
  const share = shareAsync(uri, { mimeType: 'text/plain', UTI: 'public.plain-text' });
  return Promise.race([share, backgrounding]).finally(() => subscription.remove());
}

export function createSharingService() {
  return {
    /**
     * Resolves when the share sheet closes, also on cancel, or the app is backgrounded. The file
     * stays until `removeTemporaryFiles`, because on Android the receiving app reads it later.
     */
    async shareTextFile(fileName, text) {
      const directory = getExportDirectory();
      directory.create({ idempotent: true });
      const file = new File(directory, fileName);
      file.write(text);
      await showShareSheet(file.uri);
    },

    async removeTemporaryFiles() {
      const directory = getExportDirectory();
      if (directory.exists) {
        directory.delete();
      }
    },
  };
}
