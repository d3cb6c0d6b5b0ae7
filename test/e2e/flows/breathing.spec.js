import { expect, test } from '../support/fixtures';

const LAYOUT_DELAY_MS = 300;
const ANIMATION_TIMEOUT_MS = 10_000;

function measureDisc(page) {
  const disc = page.locator('div:has(> svg radialGradient)').last();
  return disc.evaluate((element) => {
    const { transform, opacity } = getComputedStyle(element);
    return { scale: new DOMMatrix(transform).a, opacity: Number(opacity) };
  });
}

async function expectDiscToIncrease(page, property) {
  const measureProperty = async () => (await measureDisc(page))[property];
  // The first layout pass resizes the disc.
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const initialValue = await measureProperty();
  await expect
    .poll(measureProperty, { timeout: ANIMATION_TIMEOUT_MS })
    .toBeGreaterThan(initialValue);
}

test('the circle grows during an inhale', async ({ app, page }) => {
  await app.launch();
  await app.press('Breathe');
  await expectDiscToIncrease(page, 'scale');
});

test('with Reduce Motion the circle fades at a fixed size', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launch();
  await app.press('Breathe');
  await expectDiscToIncrease(page, 'opacity');
  expect((await measureDisc(page)).scale).toBe(1);
});

test('dragging the slider sets the rounds of the session', async ({ app, page }) => {
  await app.launch();
  await app.press('Explore', 'tab');
  await app.press(/^Breathing Room/);
  const { x, y, width, height } = await page.getByRole('slider', { name: 'Rounds' }).boundingBox();
  const trackY = y + height * 0.7;
  await page.mouse.move(x + width / 4, trackY);
  await page.mouse.down();
  await page.mouse.move(x + width, trackY, { steps: 5 });
  await page.mouse.up();
  await app.press('Start');
  await expect(page.getByText('Round 1 of 20')).toBeVisible();
});
