export function createBackupStores() {
  return {};
}
