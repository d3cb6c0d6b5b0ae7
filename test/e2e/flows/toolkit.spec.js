import { buildCustomTool, buildFullToolkit, buildToolkit } from '../../support/toolkitData';
import { expect, test } from '../support/fixtures';

const BACKPACK_IDS = ['tool-five-senses', 'tool-kind-voice', 'tool-slow-walk'];
const LONG_PRESS_DELAY_MS = 700;
const MOVE_COUNT = 12;
const MOVE_INTERVAL_MS = 20;

test.use({ hasTouch: true });

function getRows(page) {
  return page.getByRole('button', { name: /, (.+ · \d+\smin|Your own tool)$/ });
}

async function getRowBox(page, title) {
  const row = getRows(page).filter({ hasText: title });
  // The trial click waits until the row has stopped moving.
  await row.click({ trial: true });
  return row.boundingBox();
}

/**
 * Holds the row `title`, `x` points from its left edge, then drags it. This uses the mouse because
 * Chromium decides at touchstart that a vertical touch will scroll, and cancels the pointer.
 */
async function dragRow(page, title, { x = 200, deltaY }) {
  const box = await getRowBox(page, title);
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + x, y);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DELAY_MS);
  for (let index = 1; index <= MOVE_COUNT; index += 1) {
    await page.mouse.move(box.x + x, y + (deltaY * index) / MOVE_COUNT);
    await page.waitForTimeout(MOVE_INTERVAL_MS);
  }
  await page.mouse.up();
}

async function swipeRow(page, title, { deltaX = 0, deltaY = 0 }) {
  const box = await getRowBox(page, title);
  const devTools = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const getPoint = (fraction) => ({
    x: box.x + 200 + deltaX * fraction,
    y: box.y + box.height / 2 + deltaY * fraction,
  });

  await dispatchTouch('touchStart', [getPoint(0)]);
  for (let index = 1; index <= MOVE_COUNT; index += 1) {
    await dispatchTouch('touchMove', [getPoint(index / MOVE_COUNT)]);
    await page.waitForTimeout(MOVE_INTERVAL_MS);
  }
  await dispatchTouch('touchEnd', []);
}

async function openMyToolkit(app) {
  await app.press('Browse tools');
  await app.press('My toolkit', 'tab');
}

test('acceptance check 5: a tool dragged to the top stays first after relaunch', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.press('Browse tools');
  for (const title of ['Five senses', 'Drop anchor', 'Make it last']) {
    await app.press(`Add ${title} to Backpack`);
  }
  await app.press(/^Your Backpack/);
  await dragRow(page, 'Make it last', { deltaY: -190 });
  await expect(getRows(page)).toHaveText([/^Make it last/, /^Five senses/, /^Drop anchor/]);

  await app.relaunch();

  await expect(
    page.getByRole('button', { name: /^(Five senses|Drop anchor|Make it last)$/ }),
  ).toHaveText(['Make it last', 'Five senses', 'Drop anchor']);
});

test('the handle drags a tool in My toolkit', async ({ app, page }) => {
  await app.launch({ data: { toolkit: buildToolkit({ toolIds: BACKPACK_IDS }) } });
  await openMyToolkit(app);

  await dragRow(page, 'Five senses', { x: 324, deltaY: 100 });

  await expect(getRows(page)).toHaveText([/^Kind voice/, /^Five senses/, /^Slow walk/]);
});

test('a row does not jump when it is held after a swipe over the list', async ({ app, page }) => {
  await app.launch({ data: { toolkit: buildToolkit({ backpackIds: BACKPACK_IDS }) } });
  await app.press('See all Backpack tools');
  const row = getRows(page).filter({ hasText: 'Five senses' });
  const { x, y: restingY } = await getRowBox(page, 'Five senses');
  const belowRowsY = restingY + 300;
  await page.mouse.move(x, belowRowsY);
  await page.mouse.down();
  await page.mouse.move(x, belowRowsY + 150, { steps: MOVE_COUNT });
  await page.mouse.up();

  await row.hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DELAY_MS);

  expect(Math.abs((await row.boundingBox()).y - restingY)).toBeLessThan(5);
});

test('Undo returns a swiped tool to its position in the Backpack', async ({ app, page }) => {
  await app.launch({ data: { toolkit: buildToolkit({ backpackIds: BACKPACK_IDS }) } });
  await app.press('See all Backpack tools');
  await swipeRow(page, 'Kind voice', { deltaX: -180 });
  await expect(getRows(page)).toHaveText([/^Five senses/, /^Slow walk/]);

  await app.press('Undo');

  await expect(getRows(page)).toHaveText([/^Five senses/, /^Kind voice/, /^Slow walk/]);
});

test('a swiped custom tool slides back when its deletion is cancelled', async ({ app, page }) => {
  await app.launch({ data: { customTools: [buildCustomTool()] } });
  await openMyToolkit(app);
  await swipeRow(page, 'Tea on the step', { deltaX: -180 });

  await app.press('Cancel');

  await expect(getRows(page)).toBeInViewport({ ratio: 1 });
  await expect(getRows(page)).toBeEnabled();
});

test('a vertical swipe scrolls a full Backpack', async ({ app, page }) => {
  await app.launch({ data: { toolkit: buildFullToolkit() } });
  await app.press('See all Backpack tools');

  await swipeRow(page, 'Call for backup', { deltaY: -450 });

  await expect(getRows(page).filter({ hasText: 'Tense and release' })).not.toBeInViewport();
});
