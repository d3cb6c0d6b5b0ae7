import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function getExportDirectory() {
  return new Directory(Paths.cache, 'exports');
}

export function createSharingService() {
  return {
    /**
     * Resolves when the share sheet closes, also on cancel. The file stays until
     * `removeTemporaryFiles`, because on Android the receiving app reads it later.
     */
    async shareTextFile(fileName, text) {
      const directory = getExportDirectory();
      directory.create({ idempotent: true });
      const file = new File(directory, fileName);
      file.write(text);
      await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.plain-text' });
    },

    async removeTemporaryFiles() {
      const directory = getExportDirectory();
      if (directory.exists) {
        directory.delete();
      }
    },
  };
}
