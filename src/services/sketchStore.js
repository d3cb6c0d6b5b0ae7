import { Directory, File, Paths } from 'expo-file-system';

// Resolved on each call, because iOS moves the document directory between installs.
// plugins/withIosBackupExclusion.js names the same directory.
function getSketchDirectory() {
  return new Directory(Paths.document, 'sketches');
}

function getSketchFile(id) {
  return new File(getSketchDirectory(), `${id}.png`);
}

export function createSketchStore() {
  return {
    /** Writes a temporary file first, so that a failed write leaves the previous PNG intact. */
    async save(id, pngBase64) {
      const directory = getSketchDirectory();
      directory.create({ idempotent: true });
      const temporaryFile = new File(directory, 'pending.tmp');
      temporaryFile.write(pngBase64, { encoding: 'base64' });
      temporaryFile.moveSync(getSketchFile(id), { overwrite: true });
    },

    /** Resolves to a URI, or null. Its query changes on each save, since Image caches by URI. */
    async load(id) {
      const file = getSketchFile(id);
      return file.exists ? `${file.uri}?modified=${file.lastModified}` : null;
    },

    async remove(id) {
      const file = getSketchFile(id);
      if (file.exists) {
        file.delete();
      }
    },

    /** Keeps the directory itself, which carries the iOS backup exclusion. */
    async removeAll() {
      const directory = getSketchDirectory();
      if (directory.exists) {
        directory.list().forEach((file) => file.delete());
      }
    },
  };
}
