import { screen } from '@testing-library/react-native';

import { getContentItem, getXpedition, XPEDITIONS } from '../../../src/data/content';
import { createFakeServices } from '../../fakes';
import { WRITE_METHODS } from '../../fakes/storage';
import { advanceTime, enterText, press, renderApp } from '../../renderApp';
import { NOW_MS } from '../../support/seedData';
import { buildPractice, buildPracticeValue } from '../../support/skillData';
import { buildProgress, buildProgressValue, EXAMS_XPEDITION_ID } from '../../support/xpeditionData';
import { pressAfterDelay } from '../pressAfterDelay';

const { itemIds: ITEM_IDS } = getXpedition(EXAMS_XPEDITION_ID);
const ROW_NAME = /^Steady before exams/;

async function openStartedXpedition(doneCount, otherData) {
  const progress = buildProgress({ doneItemIds: ITEM_IDS.slice(0, doneCount) });
  const data = { xpeditionProgress: buildProgressValue([progress]), ...otherData };
  const app = await renderApp({ data });
  await press(ROW_NAME);
  return app;
}

async function completeXpedition() {
  await openStartedXpedition(4);
  await press('Continue');
  await press('Mark practised');
}

test('acceptance check 4: two of five items show as 40% on Home, also after a relaunch', async () => {
  const app = await renderApp();
  await press(/^Find an Xpedition/);
  await press(ROW_NAME);
  await press(/^Why your body sounds the alarm/);
  await press('Mark practised');
  await press(/^The loudest worry/);
  await enterText('Entry text', 'The maths paper.');
  await press('Done');
  await press('Go back');
  await press('Go back');
  expect(screen.getByRole('button', { name: ROW_NAME })).toHaveTextContent(/40%/);
  await app.relaunch();
  expect(screen.getByRole('button', { name: ROW_NAME })).toHaveTextContent(/40%/);
});

test('Start opens the first item and puts the Xpedition on Home', async () => {
  const app = await renderApp();
  await press(/^Find an Xpedition/);
  await press(/^Switch off at night/);
  await press('Start');
  expect(screen.getByLabelText('Entry text')).toBeOnTheScreen();
  await app.relaunch();
  expect(
    screen.getByRole('button', { name: 'Switch off at night, 0% complete' }),
  ).toBeOnTheScreen();
});

test('backing out of an item does not tick it', async () => {
  await openStartedXpedition(1);
  await press('Continue');
  await press('Go back');
  expect(screen.getByText('1 of 5 done')).toBeOnTheScreen();
});

test('an autosaved entry does not tick its prompt', async () => {
  await openStartedXpedition(2);
  await press('Continue');
  await enterText('Entry text', 'The maths paper.');
  await advanceTime(3000);
  await press('Go back');
  expect(screen.getByText('2 of 5 done')).toBeOnTheScreen();
});

test('finishing a guided journal ticks it', async () => {
  const guide = getContentItem('guided-cope-ahead');
  const progress = buildProgress({ xpeditionId: 'xpedition-do-it-scared' });
  await renderApp({ data: { xpeditionProgress: buildProgressValue([progress]) } });
  await press(/^Do it scared/);
  await press(new RegExp(`^${guide.title}`));
  await press('Start');
  for (let stepIndex = 0; stepIndex < guide.steps.length; stepIndex += 1) {
    await pressAfterDelay(/^(Skip|Finish)/);
  }
  await pressAfterDelay('Done');
  expect(screen.getByText('1 of 8 done')).toBeOnTheScreen();
});

test('a skill that was already practised today can still be ticked', async () => {
  const practice = buildPractice({ practisedAt: [new Date(NOW_MS).toISOString()] });
  await openStartedXpedition(1, { skillPractice: buildPracticeValue([practice]) });
  await press('Continue');
  await press('Mark practised');
  expect(screen.getByRole('button', { name: /^Why your body.*Done$/ })).toBeOnTheScreen();
});

test('the last item shows the completion screen', async () => {
  await completeXpedition();
  expect(screen.getByRole('heading', { name: 'Xpedition complete' })).toBeOnTheScreen();
});

test('the completion screen reports a failed write of the last item', async () => {
  const { services } = await openStartedXpedition(4);
  services.storage.failCalls(WRITE_METHODS);
  await press('Continue');
  await press('Mark practised');
  expect(screen.getByRole('button', { name: 'Retry saving' })).toBeOnTheScreen();
});

test('a completed Xpedition reopens on its steps', async () => {
  await completeXpedition();
  await press('Done');
  await press(/^Find an Xpedition/);
  await press('Anxiety', 'radio');
  await press(/^Steady before exams.*Completed$/);
  expect(screen.getByText('5 of 5 done')).toBeOnTheScreen();
});

test('a confirmed Restart clears the progress', async () => {
  await openStartedXpedition(2);
  await press('More options');
  await press('Restart');
  await press('Restart');
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('a cancelled Restart keeps the progress', async () => {
  await openStartedXpedition(2);
  await press('More options');
  await press('Restart');
  await press('Keep my progress');
  expect(screen.getByText('2 of 5 done')).toBeOnTheScreen();
});

test('Home shows two of many Xpeditions in progress and links to the rest', async () => {
  const records = XPEDITIONS.map(({ id }) => buildProgress({ xpeditionId: id }));
  await renderApp({ data: { xpeditionProgress: buildProgressValue(records) } });
  expect(screen.getAllByRole('button', { name: /% complete$/ })).toHaveLength(2);
  await press('See 10 more in progress');
  expect(screen.getByRole('heading', { name: 'In progress' })).toBeOnTheScreen();
});

describe('after a failed read', () => {
  async function renderWithFailedRead() {
    const services = createFakeServices();
    services.storage.failWhen(({ keys }) => keys.includes('tarn:xpeditionProgress'));
    const data = { xpeditionProgress: buildProgressValue([buildProgress()]) };
    await renderApp({ services, data });
    return services.storage;
  }

  test('Home shows no empty state, and the progress after a retry', async () => {
    const storage = await renderWithFailedRead();
    expect(screen.queryByText('Find an Xpedition')).toBeNull();
    storage.stopFailing();
    await press('Retry loading');
    expect(screen.getByRole('button', { name: ROW_NAME })).toBeOnTheScreen();
  });

  test('the list shows no Xpedition as unstarted, and the progress after a retry', async () => {
    const storage = await renderWithFailedRead();
    await press('Explore', 'tab');
    await press(/^Xpeditions/);
    expect(screen.queryByRole('button', { name: ROW_NAME })).toBeNull();
    storage.stopFailing();
    await press('Retry');
    expect(screen.getByRole('heading', { name: 'In progress' })).toBeOnTheScreen();
  });

  test('the detail offers Retry instead of Start', async () => {
    await renderWithFailedRead();
    await press('Explore', 'tab');
    await press('Anxiety', 'radio');
    await press(ROW_NAME);
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
