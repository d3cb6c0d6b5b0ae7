import { createStoragePairs } from '../../dev/sampleData/storagePairs';
import { createStores } from '../../src/stores';
import { createBackup } from '../../src/stores/backup/createBackup';
import { openBackup, readBackupFile } from '../../src/stores/backup/readBackup';
import { restoreBackup } from '../../src/stores/backup/restoreBackup';
import { createFakeBackupFiles } from '../fakes/backupFiles';
import { createFakeCrypto } from '../fakes/crypto';
import { createFakeSketchStore } from '../fakes/sketchStore';
import { createFakeStorage } from '../fakes/storage';
import { NOW_MS } from './seedData';

export const RECOVERY_CODE = '0123456789ACDEFHJKMNPRTVWXY012';

function ignoreProgress() {}

/** Every store of the app, without its screens, on fake storage that holds `data`. */
export function createPhone(data = {}, storage = createFakeStorage()) {
  createStoragePairs(data).forEach(([key, value]) => storage.values.set(key, value));
  const services = {
    storage,
    backupFiles: createFakeBackupFiles(),
    clock: { now: () => NOW_MS },
    crypto: createFakeCrypto(),
    sketchStore: createFakeSketchStore(),
  };
  const stores = createStores(services);
  const dependencies = { ...services, persistence: stores.persistence };

  async function open(bytes, { code = RECOVERY_CODE, size = bytes.length } = {}) {
    const validBytes = await readBackupFile({ size, readBytes: async () => bytes }, dependencies);
    return openBackup({ bytes: validBytes, code, onProgress: ignoreProgress }, dependencies);
  }

  return {
    ...services,
    stores,
    open,
    relaunch: () => createPhone({}, storage),

    /** Resolves to the result of `createBackup` and the file's `bytes`. */
    async backUp(onProgress = ignoreProgress) {
      const options = { directory: {}, code: RECOVERY_CODE, onProgress };
      const result = await createBackup(options, dependencies);
      return { ...result, bytes: services.backupFiles.writtenFiles.pop().bytes };
    },

    async restore(bytes, onProgress = ignoreProgress) {
      return restoreBackup({ backup: await open(bytes), onProgress }, dependencies);
    },
  };
}

/** Resolves to the bytes of a backup of a phone that holds `data`. */
export async function buildBackupBytes(data) {
  return (await createPhone(data).backUp()).bytes;
}
