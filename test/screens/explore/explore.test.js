import { screen } from '@testing-library/react-native';

import { enterText, press, renderApp } from '../../renderApp';

const SEARCH_LABEL = 'Search skills, tools, prompts';

async function openExplore() {
  await renderApp();
  await press('Explore', 'tab');
}

test('a topic replaces the grid with its content', async () => {
  await openExplore();
  await press('Fear', 'radio');
  expect(screen.getByRole('button', { name: /^Do it scared/ })).toBeOnTheScreen();
  expect(screen.queryByText('Sketchbook')).toBeNull();
});

test.each(['Xpeditions', 'skills', 'tools', 'prompts'])(
  'See all %s carries the topic into the list',
  async (listName) => {
    await openExplore();
    await press('Anger', 'radio');
    await press(`See all ${listName}`);
    expect(screen.queryByLabelText(SEARCH_LABEL)).toBeNull();
    expect(screen.getByRole('radio', { name: 'Anger' })).toBeChecked();
  },
);

test('a search result opens its item', async () => {
  await openExplore();
  await enterText(SEARCH_LABEL, 'worry window');
  await press(/^Set a worry window/);
  expect(screen.getByRole('button', { name: 'Mark practised' })).toBeOnTheScreen();
});

test('a search without a match in the topic can be widened to all topics', async () => {
  await openExplore();
  await press('Happiness', 'radio');
  await enterText(SEARCH_LABEL, 'after a break-up');
  expect(screen.getByText('Nothing found in Happiness')).toBeOnTheScreen();
  await press('Search all topics');
  expect(screen.getByRole('button', { name: /^After a break-up/ })).toBeOnTheScreen();
});

test.each(['suicide', 'self harm'])('a search for "%s" offers Crisis Help', async (query) => {
  await openExplore();
  await enterText(SEARCH_LABEL, query);
  expect(screen.getByRole('button', { name: /^Crisis Help/ })).toBeOnTheScreen();
});

test('a search about self-harm lists no accidental match', async () => {
  await openExplore();
  await enterText(SEARCH_LABEL, 'self harm');
  expect(screen.queryByRole('button', { name: /, Skill/ })).toBeNull();
});
