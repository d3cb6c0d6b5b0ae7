import { createLogStore } from '../../../src/stores/createLogStore';
import { WRITE_METHODS } from '../../fakes/storage';
import { DAY_MS } from '../../support/seedData';
import {
  CORRUPT_VALUE,
  createDependencies,
  flushPromises,
  NEWER_VALUE,
} from './createDependencies';

function launch(previousStorage) {
  const dependencies = createDependencies(previousStorage);
  const log = createLogStore({ name: 'log', isValidEvent: () => true }, dependencies);
  return { ...dependencies, log };
}

/** Resolves to a relaunched app whose stored log has one event in December and one in January. */
async function launchWithTwoMonths() {
  const { log, clock, storage } = launch();
  clock.nowMs -= 30 * DAY_MS;
  log.append({ label: 'December' });
  clock.nowMs += 29 * DAY_MS;
  log.append({ label: 'January' });
  await flushPromises();
  return launch(storage);
}

function getLabels(log) {
  return log.getState().events.map(({ label }) => label);
}

async function readAfterRelaunch(storage) {
  const { log } = launch(storage);
  await log.load();
  return getLabels(log);
}

test('each month has one key', async () => {
  const { storage } = await launchWithTwoMonths();
  expect([...storage.values.keys()]).toEqual(['tarn:log:2026-12', 'tarn:log:2027-01']);
});

test('an append before the load keeps the stored events of its month', async () => {
  const { log, storage } = await launchWithTwoMonths();
  log.append({ label: 'New' });
  await flushPromises();
  expect(await readAfterRelaunch(storage)).toEqual(['New', 'January', 'December']);
});

test('a second load resolves only when the events are complete', async () => {
  const { log } = await launchWithTwoMonths();
  log.load();
  await log.load();
  expect(getLabels(log)).toEqual(['January', 'December']);
});

test('updateEvent changes the stored event', async () => {
  const { log, storage } = launch();
  await log.updateEvent(log.append({ label: 'First' }), { label: 'Changed' });
  expect(await readAfterRelaunch(storage)).toEqual(['Changed']);
});

test('a new event sorts first with the clock set backwards', async () => {
  const { log, clock } = await launchWithTwoMonths();
  await log.load();
  clock.nowMs -= 90 * DAY_MS;
  log.append({ label: 'New' });
  expect(getLabels(log)).toEqual(['New', 'January', 'December']);
});

test.each(['getAllKeys', 'getItem'])(
  'a failed %s is an error, not an empty log',
  async (method) => {
    const { log, storage } = await launchWithTwoMonths();
    storage.failCalls([method]);
    await log.load();
    expect(log.getState().status).toBe('error');
  },
);

test('a retry of the failed reads completes the log', async () => {
  const { log, storage, persistence } = await launchWithTwoMonths();
  storage.failCalls(['getItem']);
  await log.load();
  storage.stopFailing();
  await persistence.retryFailures();
  expect([log.getState().status, getLabels(log)]).toEqual(['ready', ['January', 'December']]);
});

test('a retry stores an event whose write failed', async () => {
  const { log, storage, persistence } = launch();
  storage.failCalls(WRITE_METHODS);
  log.append({ label: 'New' });
  await flushPromises();
  storage.stopFailing();
  await persistence.retryFailures();
  expect(await readAfterRelaunch(storage)).toEqual(['New']);
});

test.each([
  ['corrupt', CORRUPT_VALUE],
  ['newer', NEWER_VALUE],
])('a %s month hides no other month', async (_, value) => {
  const { storage } = await launchWithTwoMonths();
  storage.values.set('tarn:log:2026-12', value);
  expect(await readAfterRelaunch(storage)).toEqual(['January']);
});
