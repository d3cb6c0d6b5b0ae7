import { getContentItem } from '../../../src/data/content';
import { expect, test } from '../support/fixtures';

const SESSION_DURATION_MS = getContentItem('breathing-even').durationSec * 1000;

test('an Xpedition is completed through every item type', async ({ app, page }) => {
  const expectText = (text) => expect(page.getByText(text, { exact: true })).toBeVisible();
  await app.launch();
  await app.press(/^Find an Xpedition/);
  await app.press(/^Steady before exams/);

  await app.press('Start');
  await expectText('Breathe in');
  await page.clock.fastForward(SESSION_DURATION_MS);
  await app.press('Done');
  await expectText('1 of 5 done');

  await app.press('Continue');
  await app.press('Mark practised');
  await expectText('2 of 5 done');

  await app.press('Continue');
  await page.getByLabel('Entry text').fill('The maths paper on Thursday.');
  await app.press('Done');
  await expectText('3 of 5 done');

  await app.press('Continue');
  await app.press('Done');
  await expectText('4 of 5 done');

  await app.press('Continue');
  await app.press('Mark practised');
  await expectText('Xpedition complete');
});
