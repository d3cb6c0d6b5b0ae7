import { screen } from '@testing-library/react-native';

import { getEntryTitle } from '../../../src/domain/journalEntry';
import { enterText, press, renderApp } from '../../renderApp';
import { readStoredRecords } from '../../support/seedData';

export const AUTOSAVE_LIMIT_MS = 2000;

export const getInput = () => screen.getByLabelText('Entry text');

export const typeText = (text) => enterText('Entry text', text);

export const readEntries = (app) => readStoredRecords(app.services.storage, 'journal');

export const readTexts = (app) => readEntries(app).map((entry) => entry.text);

export async function openNewEntry(options) {
  const app = await renderApp(options);
  await press('Free write');
  return app;
}

export async function openFromJournal(entry) {
  await press('Journal');
  await press(new RegExp(`^${getEntryTitle(entry)}`));
}

export async function openStoredEntry(entry, otherEntries = []) {
  const app = await renderApp({ data: { journal: [entry, ...otherEntries] } });
  await openFromJournal(entry);
  return app;
}

export async function selectMenuItem(label) {
  await press('More options');
  await press(label);
}
