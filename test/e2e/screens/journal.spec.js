import { createSampleEntries } from '../../../dev/sampleData/entries';
import { buildUnfinishedGuidedEntry } from '../../support/journalData';
import { buildEntry, NOW_MS } from '../../support/seedData';
import { test } from '../support/fixtures';

const ENTRIES = [
  ...createSampleEntries({ count: 150, nowMs: NOW_MS, minLength: 200 }),
  buildUnfinishedGuidedEntry({ daysAgo: 2.2, answerTexts: ['I froze in the seminar.'] }),
];

async function openJournal(app, journal) {
  await app.launch({ data: { journal } });
  await app.press('Journal');
}

test('journal list and search', async ({ app, page }) => {
  await openJournal(app, ENTRIES);
  await app.checkScreen('journal-list');
  await page.getByRole('button', { name: /^Check a thought/ }).click({ delay: 700 });
  await app.checkScreen('journal-row-menu');
  await app.press('Star this entry');
  await page.getByLabel('Search your entries').fill('cafe reading');
  await app.checkScreen('journal-search');
  await app.press('Filters');
  await app.press('Starred only', 'checkbox');
  await app.press('Awful', 'radio');
  await app.press('Fear', 'radio');
  await app.checkScreen('journal-filters');
  await app.press('Show entries');
  await app.checkScreen('journal-no-match');
});

test('journal calendar', async ({ app }) => {
  await openJournal(app, ENTRIES);
  await app.press('Calendar', 'tab');
  await app.checkScreen('journal-calendar');
  await app.press('Previous month');
  await app.press('Monday 28 December 2026');
  await app.checkScreen('journal-calendar-past-day');
  await app.press(/choose month and year$/);
  await app.checkScreen('journal-months');
});

test('journal insights', async ({ app, page }) => {
  await openJournal(app, ENTRIES);
  await app.press('Insights', 'tab');
  await app.checkScreen('journal-insights');
  await app.press('Year', 'radio');
  await page.getByText('What you’ve written about').scrollIntoViewIfNeeded();
  await app.checkScreen('journal-insights-year');
});

test('journal insights with little data', async ({ app }) => {
  await openJournal(app, [buildEntry({ daysAgo: 40, text: 'A first try.', mood: 3 })]);
  await app.press('Insights', 'tab');
  await app.checkScreen('journal-insights-empty');
  await app.press('90 days', 'radio');
  await app.checkScreen('journal-insights-few');
});

test('empty and unreadable journal', async ({ app, page }) => {
  await app.launch();
  await page.getByText('Add tools you like').waitFor();
  await app.setFailure('readFailure');
  await app.press('Journal');
  await app.checkScreen('journal-load-error');
  await app.setFailure('readFailure', false);
  await app.press('Retry');
  await app.checkScreen('journal-empty');
  await page.evaluate(() => window.tarnDev.services.storage.setItem('tarn:journal:cut', '{"ver'));
  await app.relaunch();
  await app.press('Journal');
  await app.checkScreen('journal-unreadable');
});
