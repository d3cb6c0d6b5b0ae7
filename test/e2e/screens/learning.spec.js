import { XPEDITIONS } from '../../../src/data/content';
import { buildPractice, buildPracticeValue } from '../../support/skillData';
import { buildProgress, buildProgressValue } from '../../support/xpeditionData';
import { test } from '../support/fixtures';

const [EXAMS, SLEEP, FEAR, HAPPINESS] = XPEDITIONS;

function createProgressData(...doneCounts) {
  const records = doneCounts.map(([{ id, itemIds }, doneCount]) =>
    buildProgress({ xpeditionId: id, doneItemIds: itemIds.slice(0, doneCount) }),
  );
  return { xpeditionProgress: buildProgressValue(records) };
}

function scrollToText(page, text) {
  return page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('Explore', async ({ app, page }) => {
  await app.launch();
  await app.press('Explore', 'tab');
  await app.checkScreen('explore-grid');
  await app.press('Fear', 'radio');
  await app.checkScreen('explore-topic');
  await page.getByLabel('Search skills, tools, prompts').fill('break-up');
  await app.checkScreen('explore-no-match');
  await app.press('Search all topics');
  await page.getByLabel('Search skills, tools, prompts').fill('night');
  await app.checkScreen('explore-search');
  await page.getByLabel('Search skills, tools, prompts').fill('self harm');
  await app.checkScreen('explore-crisis');
});

test('Skills Studio', async ({ app, page }) => {
  const practisedAt = [1, 3, 4, 8].map((day) => `2027-01-0${day}T12:00:00.000Z`);
  await app.launch({
    data: { skillPractice: buildPracticeValue([buildPractice({ practisedAt })]) },
  });
  await app.press('Explore', 'tab');
  await app.press(/^Skills Studio/);
  await app.checkScreen('skills');
  await app.press('Anxiety', 'radio');
  await app.press('DBT', 'radio');
  await app.checkScreen('skills-no-match');
  await app.press('Show all approaches');
  await app.press(/^Why your body sounds the alarm/);
  await app.checkScreen('skill');
  await scrollToText(page, 'Pounding heart:');
  await app.checkScreen('skill-body');
  await app.press('Mark practised');
  await scrollToText(page, 'Try it');
  await app.checkScreen('skill-practised');
});

test('Xpeditions in progress', async ({ app, page }) => {
  await app.launch({ data: createProgressData([EXAMS, 2], [SLEEP, 1], [FEAR, 5], [HAPPINESS, 7]) });
  await scrollToText(page, EXAMS.title);
  await app.checkScreen('home-xpeditions');
  await app.press('See 1 more in progress');
  await app.checkScreen('xpeditions');
  await app.press(/^Steady before exams/);
  await app.checkScreen('xpedition');
  await app.press('More options');
  await app.checkScreen('xpedition-menu');
  await app.press('Restart');
  await app.checkScreen('xpedition-restart');
  await app.press('Restart');
  await app.checkScreen('xpedition-not-started');
});

test('Xpedition completion', async ({ app }) => {
  await app.launch({ data: createProgressData([EXAMS, 4]) });
  await app.press(/^Steady before exams/);
  await app.press('Continue');
  await app.press('Mark practised');
  await app.checkScreen('xpedition-completion');
  await app.press('Look back at the steps');
  await app.checkScreen('xpedition-completed');
});

test('Xpedition storage failures', async ({ app, page }) => {
  await app.launch({ data: createProgressData([EXAMS, 4]) });
  await app.press(/^Steady before exams/);
  await app.setFailure('storageFull');
  await app.press('Continue');
  await app.press('Mark practised');
  await app.checkScreen('xpedition-completion-unsaved');
  await page.evaluate(() => {
    const { storage } = window.tarnDev.services;
    const { getItem } = storage;
    storage.getItem = (key) =>
      key === 'tarn:xpeditionProgress' ? Promise.reject(new Error('disk I/O error')) : getItem(key);
  });
  await app.setFailure('storageFull', false);
  await app.relaunch();
  await app.press('Explore', 'tab');
  await app.press(/^Xpeditions/);
  await app.checkScreen('xpeditions-load-error');
});
