import { createStoragePairs } from '../../dev/sampleData/storagePairs';
import { createStores } from '../../src/stores';
import { createFakeCrypto } from '../fakes/crypto';
import { createFakeStorage } from '../fakes/storage';
import { buildBreathingMonths, buildBreathingSession } from '../support/breathingData';
import { DAY_MS, NOW_MS } from '../support/seedData';

function createSeededStores(data, nowMs = NOW_MS) {
  const storage = createFakeStorage();
  createStoragePairs(data).forEach(([key, value]) => storage.values.set(key, value));
  const clock = { now: () => nowMs };
  return { storage, ...createStores({ storage, clock, crypto: createFakeCrypto() }) };
}

test('a stored round count out of range falls back to the default choice', async () => {
  const { breathingChoice } = createSeededStores({
    breathingChoice: { patternId: 'breathing-box', rounds: 21 },
  });
  await breathingChoice.load();
  expect(breathingChoice.getValue()).toEqual({ patternId: 'breathing-even', rounds: 5 });
});

test('a month with an invalid session hides no other month', async () => {
  const validSession = buildBreathingSession();
  const invalidSession = buildBreathingSession({ daysAgo: 40, feeling: 6 });
  const { breathingSessions } = createSeededStores({
    breathingSessions: buildBreathingMonths([validSession, invalidSession]),
  });
  await breathingSessions.load();
  expect(breathingSessions.getState().events).toEqual([validSession]);
});

test('a new session does not overwrite a month in a newer format', async () => {
  const { breathingSessions, storage } = createSeededStores({});
  const newerValue = '{"version":2,"data":{}}';
  storage.values.set('tarn:breathingSessions:2027-01', newerValue);
  const session = breathingSessions.append(buildBreathingSession());
  await breathingSessions.updateEvent(session, { feeling: 3 });
  expect(storage.values.get('tarn:breathingSessions:2027-01')).toBe(newerValue);
});

test('a new session comes first after the clock is set backwards', async () => {
  const data = { breathingSessions: buildBreathingMonths([buildBreathingSession()]) };
  const { breathingSessions } = createSeededStores(data, NOW_MS - DAY_MS);
  await breathingSessions.load();
  const fields = { patternId: 'breathing-box', rounds: 1, durationSec: 16, feeling: null };
  breathingSessions.append(fields);
  expect(breathingSessions.getState().events[0]).toMatchObject(fields);
});

test('a restore unites the sessions of a month', () => {
  const sessions = [buildBreathingSession(), buildBreathingSession({ daysAgo: 1 })];
  const [localMonth, backupMonth] = sessions.flatMap((session) => buildBreathingMonths([session]));
  const { definition } = createSeededStores({})
    .persistence.getCollections()
    .find((collection) => collection.definition.name === 'breathingSessions');
  expect(definition.merge(localMonth, backupMonth).events).toEqual(
    expect.arrayContaining(sessions),
  );
});
