/** The union of two lists. `mergeRecord(local, backup)` combines records with an equal `keyName`. */
export function mergeByKey(localRecords, backupRecords, keyName, mergeRecord) {
  const recordsByKey = new Map(localRecords.map((record) => [record[keyName], record]));
  for (const backupRecord of backupRecords) {
    const key = backupRecord[keyName];
    const localRecord = recordsByKey.get(key);
    recordsByKey.set(key, localRecord ? mergeRecord(localRecord, backupRecord) : backupRecord);
  }
  return [...recordsByKey.values()];
}
