import { getXpedition } from '../data/content';
import { isString, isStringArray, isTimestamp } from './validation';

export function isValidProgress({ xpeditionId, startedAt, doneItemIds, completedAt, updatedAt }) {
  return (
    isString(xpeditionId) &&
    isTimestamp(startedAt) &&
    isStringArray(doneItemIds) &&
    (completedAt === null || isTimestamp(completedAt)) &&
    isTimestamp(updatedAt)
  );
}

export function findProgress(records, xpeditionId) {
  return records.find((record) => record.xpeditionId === xpeditionId);
}

/**
 * Compares `record` (undefined before the start) with the current items of `xpedition`. An id that
 * a content update removed is not counted, and an added item does not undo a completion.
 */
export function summarizeProgress(xpedition, record) {
  const { itemIds } = xpedition;
  const doneItemIds = itemIds.filter((id) => record?.doneItemIds.includes(id));
  const nextItemId = itemIds.find((id) => !doneItemIds.includes(id));
  return {
    doneItemIds,
    nextItemId,
    percent: Math.floor((doneItemIds.length * 100) / itemIds.length),
    isStarted: record !== undefined,
    isCompleted: nextItemId === undefined || Boolean(record?.completedAt),
  };
}

/** Returns `{ xpedition, progress }` for each unfinished Xpedition, most recently used first. */
export function listInProgress(records) {
  return records
    .filter((record) => getXpedition(record.xpeditionId))
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
    .map((record) => {
      const xpedition = getXpedition(record.xpeditionId);
      return { xpedition, progress: summarizeProgress(xpedition, record) };
    })
    .filter(({ progress }) => !progress.isCompleted);
}

export function createProgress(xpeditionId, timestamp) {
  return {
    xpeditionId,
    startedAt: timestamp,
    doneItemIds: [],
    completedAt: null,
    updatedAt: timestamp,
  };
}

export function addDoneItem(record, itemId, timestamp) {
  const doneItemIds = [...record.doneItemIds, itemId];
  const isLastItem = getXpedition(record.xpeditionId).itemIds.every((id) =>
    doneItemIds.includes(id),
  );
  const completedAt = record.completedAt ?? (isLastItem ? timestamp : null);
  return { ...record, doneItemIds, completedAt, updatedAt: timestamp };
}

/** The union of two records of one Xpedition, for a restore. */
export function mergeProgress(localRecord, backupRecord) {
  return {
    ...localRecord,
    startedAt: [localRecord.startedAt, backupRecord.startedAt].sort()[0],
    doneItemIds: [...new Set([...localRecord.doneItemIds, ...backupRecord.doneItemIds])],
    completedAt: localRecord.completedAt ?? backupRecord.completedAt,
  };
}
