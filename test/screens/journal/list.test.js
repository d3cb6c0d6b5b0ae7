import { fireEvent, screen } from '@testing-library/react-native';

import { getContentItem } from '../../../src/data/content';
import { LIGHT_COLORS } from '../../../src/theme/colors';
import { READ_METHODS, WRITE_METHODS } from '../../fakes';
import { advanceTime, enterText, press, renderApp } from '../../renderApp';
import { buildDailyEntries, buildUnfinishedGuidedEntry } from '../../support/journalData';
import { buildEntry, readStoredRecords } from '../../support/seedData';

const EMPTY_TITLE = 'No entries yet — pick a prompt.';
const SEARCH_LABEL = 'Search your entries';
const WALK = buildEntry({ text: 'A long walk to the Café', mood: 4 });
const EXAM = buildEntry({
  daysAgo: 20,
  text: 'Exam nerves',
  mood: 2,
  prompt: getContentItem('prompt-loudest-worry'),
});

async function openJournal(journal, prepareStorage = () => {}) {
  const app = await renderApp({ data: { journal } });
  prepareStorage(app.services.storage);
  await press('Journal');
  return app;
}

async function performRowAction(actionName) {
  fireEvent(screen.getByLabelText(/^Free write/), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();
}

describe('list', () => {
  test('acceptance check 1: a fresh install shows the empty Journal', async () => {
    await openJournal([]);
    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  test('acceptance check 7: an entry survives a force-quit, and is gone once deleted', async () => {
    const app = await openJournal([]);
    await press('Free write');
    await enterText('Entry text', 'Still here');
    await advanceTime(3000);
    await app.relaunch();
    await press('Journal');
    fireEvent(screen.getByText('Still here'), 'longPress');
    await advanceTime();
    await press('Delete entry');
    await press('Delete');
    await app.relaunch();
    await press('Journal');
    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  test('lists entries newest first under their months', async () => {
    await openJournal([EXAM, WALK]);
    const texts = screen.getAllByText(/^\w+ 202\d$|walk|nerves/).map((text) => text.props.children);
    expect(texts).toEqual(['January 2027', WALK.text, 'December 2026', EXAM.text]);
  });

  test('continues an unfinished guided entry at its step', async () => {
    const entry = buildUnfinishedGuidedEntry({ answerTexts: ['I froze'] });
    await openJournal([entry]);
    await press(/^Check a thought.*continue, step 2 of/);
    expect(screen.getByText(entry.answers[1].question)).toBeOnTheScreen();
  });

  test('stars an entry by accessibility action', async () => {
    const app = await openJournal([WALK]);
    await performRowAction('toggleStar');
    expect(readStoredRecords(app.services.storage, 'journal')[0].isStarred).toBe(true);
  });

  test('keeps an entry when its deletion is cancelled', async () => {
    await openJournal([WALK]);
    await performRowAction('requestDeletion');
    await press('Cancel');
    expect(screen.getByText(WALK.text)).toBeOnTheScreen();
  });

  test('restores a deleted entry with Undo', async () => {
    await openJournal([WALK]);
    await performRowAction('requestDeletion');
    await press('Delete');
    await press('Undo');
    expect(screen.getByText(WALK.text)).toBeOnTheScreen();
  });
});

describe('opened on a topic', () => {
  async function openFearPrompts() {
    await renderApp();
    await press('Explore', 'tab');
    await press('Fear', 'radio');
    await press('See all prompts');
  }

  test('shows the prompt picker on that topic', async () => {
    await openFearPrompts();
    expect(screen.getByText('Surprise me')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Fear' })).toBeChecked();
  });

  test('keeps the picker closed once it is dismissed', async () => {
    await openFearPrompts();
    await press('Dismiss');
    expect(screen.queryByText('Surprise me')).toBeNull();
  });
});

describe('loading', () => {
  // Ten more than the first batch holds, and none today.
  const PAST_ENTRIES = buildDailyEntries(61, (daysAgo) => ({ text: `Note${daysAgo}` })).slice(1);

  function failSecondBatch(storage) {
    let batchCount = 0;
    storage.failWhen(({ method }) => {
      if (method === 'multiGet') batchCount += 1;
      return batchCount > 1;
    });
  }

  async function expectStatusInEachView(getStatus) {
    await enterText(SEARCH_LABEL, 'Note51');
    for (const view of ['Entries', 'Calendar', 'Insights']) {
      await press(view, 'tab');
      expect(getStatus()).toBeOnTheScreen();
      expect(screen.queryByText(/No entries|Nothing yet|days written/)).toBeNull();
    }
  }

  test('regression case 1: 1,461 entries of 500 words all load', async () => {
    await openJournal(buildDailyEntries(1461, () => ({ text: 'lakes '.repeat(500) })));
    await enterText(SEARCH_LABEL, 'lakes');
    expect(screen.getByText('1,461 entries found')).toBeOnTheScreen();
  });

  test('regression case 3: a failed read is not an empty journal, and Retry loads it', async () => {
    const app = await openJournal([WALK], (storage) => storage.failCalls(READ_METHODS));
    expect(screen.queryByText(EMPTY_TITLE)).toBeNull();
    app.services.storage.stopFailing();
    await press('Retry');
    expect(screen.getByText(WALK.text)).toBeOnTheScreen();
  });

  test('regression case 3: a truncated record is kept and counted, and hides no other', async () => {
    const key = `tarn:journal:${EXAM.id}`;
    const app = await openJournal([WALK], (storage) => storage.values.set(key, '{"vers'));
    expect(screen.getByText(WALK.text)).toBeOnTheScreen();
    expect(screen.getByText(/^1 entry couldn’t be read/)).toBeOnTheScreen();
    expect(app.services.storage.values.get(key)).toBe('{"vers');
  });

  test('a journal whose only record has a newer format is not called empty', async () => {
    await openJournal([], (storage) => storage.values.set('tarn:journal:new', '{"version":2}'));
    expect(screen.getByText(/^Update Tarn to open 1 entry/)).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TITLE)).toBeNull();
  });

  test('a failed write from the list is retried', async () => {
    const app = await openJournal([WALK], (storage) => storage.failCalls(WRITE_METHODS));
    await performRowAction('toggleStar');
    app.services.storage.stopFailing();
    await press('Retry saving');
    expect(readStoredRecords(app.services.storage, 'journal')[0].isStarred).toBe(true);
  });

  test('no view claims to have nothing after a later batch failed', async () => {
    await openJournal(PAST_ENTRIES, failSecondBatch);
    await expectStatusInEachView(() =>
      screen.getByText(/^Some of your entries couldn’t be loaded/),
    );
  });

  test('no view claims to have nothing while a later batch is loading', async () => {
    const app = await openJournal(PAST_ENTRIES, failSecondBatch);
    app.services.storage.stopFailing();
    app.services.storage.holdCalls(READ_METHODS);
    await press('Retry');
    await expectStatusInEachView(() => screen.getByLabelText(/^(Searching|Loading)/));
  });
});

describe('search', () => {
  test('shows only the matching entries, with the match in its own highlighted text', async () => {
    await openJournal([WALK, EXAM]);
    await enterText(SEARCH_LABEL, 'cafe LONG');
    expect(screen.getByText('Café')).toHaveStyle({ backgroundColor: LIGHT_COLORS.highlight });
    expect(screen.queryByText(EXAM.text)).toBeNull();
  });

  test('says when nothing matches', async () => {
    await openJournal([WALK]);
    await enterText(SEARCH_LABEL, '(*\\');
    expect(screen.getByText('No entries match')).toBeOnTheScreen();
  });

  test('finishes a search that takes several slices', async () => {
    const app = await openJournal([WALK, EXAM]);
    let nowMs = Date.now();
    app.services.clock.now = () => (nowMs += 100);
    await enterText(SEARCH_LABEL, 'nerves');
    await advanceTime(10);
    expect(screen.getByText('1 entry found')).toBeOnTheScreen();
  });

  test('applies a filter until it is removed', async () => {
    await openJournal([WALK, EXAM]);
    await press('Filters');
    await press('Low', 'radio');
    await press('Show entries');
    expect(screen.queryByText(WALK.text)).toBeNull();
    await press('Remove filter: Low');
    expect(screen.getByText(WALK.text)).toBeOnTheScreen();
  });
});
