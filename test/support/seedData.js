import { createStoragePairs } from '../../dev/sampleData/storagePairs';
import { createEntry } from '../../src/domain/journalEntry';
import { formatId } from '../../src/stores/ids';
import { DEFAULT_SETTINGS } from '../../src/stores/settingsStore';

/** Sunday 10 January 2027, 9:41 local time. */
export const NOW_MS = new Date(2027, 0, 10, 9, 41).getTime();

export const DAY_MS = 86_400_000;

/** Returns a valid journal entry written `daysAgo` days before `NOW_MS`. */
export function buildEntry({ daysAgo = 0, prompt, ...fields } = {}) {
  const nowMs = NOW_MS - daysAgo * DAY_MS;
  return { ...createEntry({ id: formatId(nowMs, 'test'), nowMs, prompt }), ...fields };
}

/** Returns the storage pairs of an install that holds `data` and is past the introduction. */
export function createSeedPairs({ isFirstRun = false, settings, data }) {
  if (isFirstRun) return [];
  const storedSettings = { ...DEFAULT_SETTINGS, hasSeenIntroduction: true, ...settings };
  return createStoragePairs({ settings: storedSettings, ...data });
}

/** Returns the records that the fake `storage` holds for the collection `name`, oldest first. */
export function readStoredRecords(storage, name) {
  return [...storage.values.keys()]
    .filter((key) => key.startsWith(`tarn:${name}:`))
    .sort()
    .map((key) => JSON.parse(storage.values.get(key)).data);
}
