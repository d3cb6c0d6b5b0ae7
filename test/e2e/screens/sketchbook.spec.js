import { MAX_POINT_COUNT } from '../../../src/domain/sketch';
import { buildLandscapeStrokes, buildSketch, buildStroke } from '../../support/sketchbookData';
import { expect, test } from '../support/fixtures';
import { drawStroke, loadImageUris, openSketchbook } from '../support/sketchbook';

const LANDSCAPE = buildSketch({ strokes: buildLandscapeStrokes() });

test('sketchbook first use', async ({ app, page }) => {
  await openSketchbook(app);
  await app.checkScreen('sketchbook-empty');
  await app.press('New sketch');
  await app.checkScreen('sketch-blank');
  await app.setFailure('storageFull');
  await drawStroke(page, [
    [0.2, 0.2],
    [0.8, 0.4],
    [0.3, 0.7],
  ]);
  await page.getByText('Not saved').waitFor();
  await app.checkScreen('sketch-not-saved');
  await app.press('Save');
  await app.press('Leave anyway');
  await page.getByText(/A preview couldn’t be saved/).waitFor();
  await app.checkScreen('sketchbook-not-saved');
});

test('sketchbook with sketches', async ({ app, page }) => {
  await openSketchbook(app, [
    LANDSCAPE,
    buildSketch({ daysAgo: 2, strokeCount: 9 }),
    buildSketch({ daysAgo: 40 }),
  ]);
  await expect.poll(() => loadImageUris(page), { timeout: 15_000 }).toHaveLength(3);
  await app.press('Go back');
  await app.press(/^Sketchbook/);
  await app.checkScreen('sketchbook');
  await app.press(/^Sketch from Today/);
  await app.press('Blue', 'radio');
  await app.checkScreen('sketch-canvas');
  await app.press('More options');
  await app.checkScreen('sketch-menu');
  await app.setFailure('permissionDenied');
  await app.press('Save to Photos');
  await page.getByText(/needs permission/).waitFor();
  await app.checkScreen('sketch-permission');
  await app.press('Not now');
  await app.press('More options');
  await app.press('Delete sketch');
  await app.checkScreen('sketch-delete');
  await app.press('Cancel');
  await page.setViewportSize({ width: 320, height: 568 });
  await app.press(/^Drawing tools/);
  await app.checkScreen('sketch-tools');
});

test('sketchbook failures', async ({ app, page }) => {
  const strokes = Array.from({ length: MAX_POINT_COUNT / 1500 }, (_, index) =>
    buildStroke({ index, pointCount: 1500, width: 7 }),
  );
  await app.launch({ data: { sketches: [buildSketch({ strokes }), { id: 'corrupt' }] } });
  await app.press('Explore', 'tab');
  await app.setFailure('readFailure');
  await app.press(/^Sketchbook/);
  await app.checkScreen('sketchbook-load-error');
  await app.setFailure('readFailure', false);
  await app.press('Retry');
  await app.checkScreen('sketchbook-unreadable');
  await app.press(/^Sketch from/);
  await page.getByText(/size limit/).waitFor();
  await app.checkScreen('sketch-full');
});
