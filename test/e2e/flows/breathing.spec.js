import { expect, test } from '../support/fixtures';

function measureDisc(page) {
  return page
    .locator('div:has(> svg radialGradient)')
    .last()
    .evaluate((disc) => ({
      width: Math.round(disc.getBoundingClientRect().width),
      opacity: Number(getComputedStyle(disc).opacity),
    }));
}

/** Returns the disc's `{ width, opacity }` early and late in the first inhale. */
async function measureInhale(app, page) {
  await app.launch();
  await app.press('Breathe');
  await page.getByText('4', { exact: true }).waitFor();
  const early = await measureDisc(page);
  await page.getByText('2', { exact: true }).waitFor();
  return { early, late: await measureDisc(page) };
}

test('the circle grows during an inhale', async ({ app, page }) => {
  const { early, late } = await measureInhale(app, page);
  expect(late.width).toBeGreaterThan(early.width);
});

test('with Reduce Motion the circle fades at a fixed size', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const { early, late } = await measureInhale(app, page);
  expect(late.width).toBe(early.width);
  expect(late.opacity).toBeGreaterThan(early.opacity);
});

test('dragging the slider sets the rounds of the session', async ({ app, page }) => {
  await app.launch();
  await app.press('Explore', 'tab');
  await app.press(/^Breathing Room/);
  const { x, y, width, height } = await page.getByRole('slider', { name: 'Rounds' }).boundingBox();
  const trackY = y + height - 28;
  await page.mouse.move(x + width / 4, trackY);
  await page.mouse.down();
  await page.mouse.move(x + width, trackY, { steps: 5 });
  await page.mouse.up();
  await app.press('Start');
  await expect(page.getByText('Round 1 of 20')).toBeVisible();
});
