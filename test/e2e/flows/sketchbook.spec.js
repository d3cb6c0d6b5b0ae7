import { INKS, PAPER_COLOR } from '../../../src/domain/sketch';
import { expect, test } from '../support/fixtures';
import { drawStroke, getCanvas, loadImageUris, openSketchbook } from '../support/sketchbook';

const BLACK = INKS[0].color;

function drawLine(page, top) {
  return drawStroke(page, [
    [0.1, top],
    [0.9, top],
  ]);
}

/** Resolves to the hex colour of the only saved PNG at each `[x, y]` fraction of its size. */
async function readImageColors(page, positions) {
  await expect.poll(() => loadImageUris(page), { timeout: 15_000 }).toHaveLength(1);
  const [imageUri] = await loadImageUris(page);
  return page.evaluate(
    async ([uri, fractions]) => {
      const image = new Image();
      image.src = uri;
      await image.decode();
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      return fractions.map(([left, top]) => {
        const { data } = context.getImageData(left * image.width, top * image.height, 1, 1);
        const channels = [...data.slice(0, 3)].map((value) => value.toString(16).padStart(2, '0'));
        return `#${channels.join('').toUpperCase()}`;
      });
    },
    [imageUri, positions],
  );
}

test('acceptance check 9: the PNG shows two of three strokes after an undo', async ({
  app,
  page,
}) => {
  await openSketchbook(app);
  await app.press('New sketch');
  for (const top of [0.25, 0.5, 0.75]) await drawLine(page, top);
  await app.press('Undo');
  await app.press('Save');
  const colors = await readImageColors(page, [
    [0.5, 0.25],
    [0.5, 0.5],
    [0.5, 0.75],
  ]);
  expect(colors).toEqual([BLACK, BLACK, PAPER_COLOR]);
});

test('a drawing made in the dark theme exports in its true colours', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openSketchbook(app);
  await app.press('New sketch');
  await drawLine(page, 0.5);
  await app.press('Eraser', 'radio');
  await drawStroke(page, [
    [0.5, 0.4],
    [0.5, 0.6],
  ]);
  await app.press('More options');
  await app.press('Save to Photos');
  expect(
    await readImageColors(page, [
      [0.3, 0.5],
      [0.5, 0.5],
    ]),
  ).toEqual([BLACK, PAPER_COLOR]);
});

test('a finger tap draws a dot', async ({ app, page }) => {
  await openSketchbook(app);
  await app.press('New sketch');
  await getCanvas(page).hover();
  const { x, y, width, height } = await getCanvas(page).boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await app.press('Save');
  expect(
    await readImageColors(page, [
      [0.5, 0.5],
      [0.55, 0.5],
    ]),
  ).toEqual([BLACK, PAPER_COLOR]);
});
