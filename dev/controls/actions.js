import { createSampleEntries } from '../sampleData/entries';
import { createStoragePairs } from '../sampleData/storagePairs';

/** Returns the one-off dev controls, as `{ label, run }`. */
export function createActions({ services, relaunch }) {
  async function addEntries(options) {
    const journal = createSampleEntries({ ...options, nowMs: services.clock.now() });
    await services.storage.multiSet(createStoragePairs({ journal }));
    relaunch();
  }

  return [
    { label: 'Add a few weeks of entries', run: () => addEntries({ count: 24 }) },
    { label: 'Add 5,000 entries', run: () => addEntries({ count: 5000, minLength: 1500 }) },
    { label: 'Relaunch', run: relaunch },
  ];
}
