// When both versions of a record are kept, the backup's gets the id `<original id>--<number>`,
// which sorts next to the original. Records with the same original id are versions of one record.
const COPY_SUFFIX_PATTERN = /--\d+$/;

/** The id of a bounded value is undefined. */
export function getOriginalId(id) {
  return id?.replace(COPY_SUFFIX_PATTERN, '');
}

function areEqual(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

function selectNewer(localRecord, backupRecord) {
  return (backupRecord.updatedAt ?? '') > (localRecord.updatedAt ?? '')
    ? backupRecord
    : localRecord;
}

function moveToId(record, id) {
  return record.id === undefined ? record : { ...record, id };
}

function reserveCopyId(id, usedIds) {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const copyId = `${getOriginalId(id)}--${copyNumber}`;
    if (!usedIds.has(copyId)) {
      usedIds.add(copyId);
      return copyId;
    }
  }
}

/**
 * Decides how to restore the backup's `{ id, record }`. `localVersions` holds the `read` result of
 * each stored version of it, and `usedIds` every id on the phone or in the backup.
 *
 * Returns `{ outcome, write?, corruptValue? }`. `outcome` is 'added', 'updated', 'unchanged',
 * 'keptBoth' or 'skipped'. `corruptValue` must be copied to a recovery key before `write`.
 */
export function planRestore({ id, record }, { localVersions, usedIds, definition }) {
  const { getContent = () => null, merge = selectNewer } = definition;
  const matches = localVersions.filter(
    (local) => local.record && areEqual(getContent(local.record), getContent(record)),
  );
  const match = matches.find((local) => local.id === id) ?? matches[0];
  if (match) {
    const mergedRecord = merge(match.record, moveToId(record, match.id));
    if (mergedRecord === match.record || areEqual(mergedRecord, match.record)) {
      return { outcome: 'unchanged' };
    }
    return { outcome: 'updated', write: { id: match.id, record: mergedRecord } };
  }

  const local = localVersions.find((version) => version.id === id);
  if (!local?.record && !local?.problem) return { outcome: 'added', write: { id, record } };

  if (record.id !== undefined) {
    const copyId = reserveCopyId(id, usedIds);
    const write = { id: copyId, record: moveToId(record, copyId) };
    return { outcome: local.record ? 'keptBoth' : 'added', write };
  }

  // A bounded value or a month of a log has only one possible key.
  if (local.problem === 'corrupt' && local.value !== undefined) {
    return { outcome: 'added', write: { id, record }, corruptValue: local.value };
  }
  return { outcome: 'skipped' };
}
