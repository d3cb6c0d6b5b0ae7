import { screen } from '@testing-library/react-native';

import { createSampleEntries } from '../../../dev/sampleData/entries';
import { WRITE_METHODS } from '../../fakes';
import { advanceTime, press } from '../../renderApp';
import { buildEntry, NOW_MS } from '../../support/seedData';
import {
  AUTOSAVE_LIMIT_MS,
  getInput,
  openFromJournal,
  openNewEntry,
  openStoredEntry,
  readEntries,
  readTexts,
  selectMenuItem,
  typeText,
} from './helpers';

function listJournalWrites(app) {
  return app.services.storage.calls.filter(
    ({ method, keys }) => WRITE_METHODS.includes(method) && keys[0].startsWith('tarn:journal:'),
  );
}

async function openEntryWithFailedSave() {
  const app = await openNewEntry();
  app.services.storage.failCalls(WRITE_METHODS);
  await typeText('Every word');
  await advanceTime(AUTOSAVE_LIMIT_MS);
  return app;
}

describe('autosave', () => {
  test('shows "Saved on this phone" only after storage has accepted the write', async () => {
    const app = await openNewEntry();
    const releaseWrites = app.services.storage.holdCalls(WRITE_METHODS);
    await typeText('Slow disk');
    await advanceTime(AUTOSAVE_LIMIT_MS);
    expect(screen.getByText('Saving…')).toBeOnTheScreen();
    releaseWrites();
    await advanceTime();
    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
  });

  test('regression case 4: text typed 100 ms before backgrounding survives termination', async () => {
    const app = await openNewEntry();
    await typeText('Quick thought');
    await advanceTime(100);
    await app.changeAppState('background');
    await app.relaunch();
    expect(readTexts(app)).toEqual(['Quick thought']);
  });

  test('regression case 5: 30 s of continuous typing loses at most the last 2 s', async () => {
    const keystrokeIntervalMs = 500;
    const app = await openNewEntry();
    for (let length = 1; length <= 60; length += 1) {
      await typeText('a'.repeat(length));
      await advanceTime(keystrokeIntervalMs);
    }
    await app.relaunch();
    const lostCount = 60 - readTexts(app)[0].length;
    expect(lostCount * keystrokeIntervalMs).toBeLessThanOrEqual(AUTOSAVE_LIMIT_MS);
  });

  test('saves at once on leaving', async () => {
    const app = await openNewEntry();
    await typeText('On my way out');
    await press('Go back');
    expect(screen.queryByLabelText('Entry text')).toBeNull();
    expect(readTexts(app)).toEqual(['On my way out']);
  });

  test('regression case 6: a new entry with only whitespace leaves no record', async () => {
    const app = await openNewEntry();
    await typeText('  \n\n ');
    await advanceTime(AUTOSAVE_LIMIT_MS);
    await press('Done');
    expect(readEntries(app)).toEqual([]);
  });

  test('removes a new entry that was autosaved and then emptied', async () => {
    const app = await openNewEntry();
    await typeText('Never mind');
    await advanceTime(AUTOSAVE_LIMIT_MS);
    await typeText('');
    await press('Done');
    expect(readEntries(app)).toEqual([]);
  });

  test('writes nothing when an entry is opened and closed without editing', async () => {
    const app = await openStoredEntry(buildEntry({ text: 'Stored' }));
    await advanceTime(AUTOSAVE_LIMIT_MS);
    await app.changeAppState('inactive');
    await app.changeAppState('active');
    await press('Done');
    expect(listJournalWrites(app)).toEqual([]);
  });

  test('regression case 7: an entry deleted during a pending autosave does not return', async () => {
    const app = await openStoredEntry(buildEntry({ text: 'Stored' }));
    await typeText('Stored, and edited');
    await selectMenuItem('Delete entry');
    await press('Delete');
    await advanceTime(AUTOSAVE_LIMIT_MS);
    await app.relaunch();
    expect(readEntries(app)).toEqual([]);
  });

  test('regression case 8: an autosave rewrites neither the value nor the selection', async () => {
    await openNewEntry();
    await typeText('にほんg ');
    await advanceTime(AUTOSAVE_LIMIT_MS);
    expect(getInput()).toHaveDisplayValue('にほんg ', { normalizer: (text) => text });
    expect(getInput().props.selection).toBeUndefined();
  });

  test('regression case 10: typing and autosaving re-render no screen behind the editor', async () => {
    await openStoredEntry(buildEntry({ text: 'Stored' }));
    // A component that renders again gives its host elements new props objects.
    const listBackgroundProps = () =>
      ['Good morning', 'January 2027', 'Stored'].map(
        (text) => screen.getByText(text, { includeHiddenElements: true }).props,
      );
    const propsBefore = listBackgroundProps();
    await typeText('line\n'.repeat(200));
    await advanceTime(AUTOSAVE_LIMIT_MS);
    listBackgroundProps().forEach((props, index) => expect(props).toBe(propsBefore[index]));
  });

  test('writes one record of the same size with 10 or 10,000 entries stored', async () => {
    async function listWriteSizes(count) {
      const entries = createSampleEntries({ count, nowMs: NOW_MS - 1000 });
      const entry = buildEntry({ promptText: 'Edited entry', text: 'Stored' });
      const app = await openStoredEntry(entry, entries);
      await typeText('One change');
      await advanceTime(AUTOSAVE_LIMIT_MS);
      screen.unmount();
      return listJournalWrites(app).map(({ keys, byteCount }) => [keys.length, byteCount]);
    }

    const smallJournalWrites = await listWriteSizes(10);
    expect(smallJournalWrites).toEqual([[1, expect.any(Number)]]);
    expect(await listWriteSizes(10_000)).toEqual(smallJournalWrites);
  });
});

describe('a failed save', () => {
  test('regression case 2: keeps the text, says "Not saved", and Retry saves it', async () => {
    const app = await openEntryWithFailedSave();
    expect(getInput()).toHaveDisplayValue('Every word');
    app.services.storage.stopFailing();
    await press('Not saved. Retry');
    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
    expect(readTexts(app)).toEqual(['Every word']);
  });

  test('asks before leaving, and Stay keeps the editor open', async () => {
    await openEntryWithFailedSave();
    await press('Done');
    await press('Stay');
    expect(getInput()).toHaveDisplayValue('Every word');
  });

  test('can be retried from Home after leaving anyway', async () => {
    const app = await openEntryWithFailedSave();
    await press('Done');
    await press('Leave anyway');
    app.services.storage.stopFailing();
    await press('Retry saving');
    expect(readTexts(app)).toEqual(['Every word']);
  });

  test('is not shown as saved when the entry is reopened', async () => {
    await openEntryWithFailedSave();
    await press('Done');
    await press('Leave anyway');
    await openFromJournal(buildEntry());
    await advanceTime(AUTOSAVE_LIMIT_MS);
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });
});
