import { BackupError, rejectAs } from './BackupError';
import { splitIntoBatches } from './batches';
import { getOriginalId, planRestore } from './restorePlan';

function groupByOriginalId(ids) {
  const groups = new Map();
  for (const id of ids) {
    const originalId = getOriginalId(id);
    groups.set(originalId, [...(groups.get(originalId) ?? []), id]);
  }
  return groups;
}

async function restoreCollection({ collection, items, persistence, onBatchRestored }) {
  const { definition } = collection;
  const localIds = collection.selectIds(await persistence.listKeys());
  const localIdGroups = groupByOriginalId(localIds);
  const usedIds = new Set([...localIds, ...items.map(({ id }) => id)]);
  // Includes `id` itself, which another store action can write after the keys were listed.
  const getVersionIds = ({ id }) => [id, ...(localIdGroups.get(getOriginalId(id)) ?? [])];

  for (const batch of splitIntoBatches(items)) {
    const results = await collection.readBatch([...new Set(batch.flatMap(getVersionIds))]);
    const resultsById = new Map(results.map((result) => [result.id, result]));
    const plans = batch.map((item) => {
      const localVersions = [...new Set(getVersionIds(item))].map((id) => resultsById.get(id));
      return planRestore(item, { localVersions, usedIds, definition });
    });
    for (const { write, corruptValue } of plans) {
      if (corruptValue === undefined) continue;
      await persistence.copyToRecoveryKey(collection.getKey(write.id), corruptValue);
    }
    await collection.writeRestored(plans.map(({ write }) => write).filter(Boolean));
    onBatchRestored(plans);
  }
}

/**
 * Merges the result of `openBackup` into storage and the loaded stores; it removes nothing, and
 * running it again changes nothing more. Resolves to the count of each `planRestore` outcome.
 */
export async function restoreBackup({ backup, onProgress }, { persistence }) {
  // An earlier attempt can have left records only in memory, where they would count as restored.
  await persistence.retryFailedWrites();
  if (persistence.writeStatus.getState().failedKeys.length > 0) {
    throw new BackupError('restoreInterrupted');
  }

  const totalCount = Object.values(backup.counts).reduce((total, count) => total + count, 0);
  const outcomes = { added: 0, updated: 0, unchanged: 0, keptBoth: 0, skipped: 0 };
  let restoredCount = 0;

  function onBatchRestored(plans) {
    for (const { outcome } of plans) outcomes[outcome] += 1;
    restoredCount += plans.length;
    onProgress(restoredCount / totalCount);
  }

  for (const [collection, items] of backup.itemsByCollection) {
    const restoration = restoreCollection({ collection, items, persistence, onBatchRestored });
    await rejectAs('restoreInterrupted', restoration);
  }
  return outcomes;
}
