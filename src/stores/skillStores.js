import { formatDay } from '../domain/dates';
import { isValidPractice, listPracticeDays, mergePractice } from '../domain/skillPractice';
import { createValueStore } from './createValueStore';
import { mergeByKey } from './mergeByKey';
import { getTimestamp } from './timestamps';

function addRecords(value, records) {
  return { ...value, records: mergeByKey(value.records, records, 'skillId', mergePractice) };
}

const DEFINITION = {
  name: 'skillPractice',
  defaultValue: { records: [] },
  isValid: ({ records }) => Array.isArray(records) && records.every(isValidPractice),
  merge: (localValue, backupValue) => addRecords(localValue, backupValue.records),
};

/** `skillPractice` holds one record for each practised skill. */
export function createSkillStores(dependencies) {
  const store = createValueStore(DEFINITION, dependencies);

  /** Records at most one timestamp for each skill and local day. */
  function markPractised(skillId) {
    const timestamp = getTimestamp(dependencies.clock);
    return store.update((value) =>
      listPracticeDays(value.records, skillId).includes(formatDay(timestamp))
        ? value
        : addRecords(value, [{ skillId, practisedAt: [timestamp] }]),
    );
  }

  return { skillPractice: { ...store, markPractised } };
}
