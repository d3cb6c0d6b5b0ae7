export async function openSketchbook(app, sketches = []) {
  await app.launch({ data: { sketches } });
  await app.press('Explore', 'tab');
  await app.press(/^Sketchbook/);
}

export function getCanvas(page) {
  return page.getByRole('img', { name: /^Drawing canvas/ });
}

/** Drags the mouse through `positions`, each an `[x, y]` fraction of the paper's size. */
export async function drawStroke(page, positions) {
  await getCanvas(page).hover();
  const { x, y, width, height } = await getCanvas(page).boundingBox();
  const [start, ...rest] = positions.map(([left, top]) => [x + left * width, y + top * height]);
  await page.mouse.move(...start);
  await page.mouse.down();
  for (const position of rest) await page.mouse.move(...position, { steps: 4 });
  await page.mouse.up();
}

/** Resolves to the URIs of the PNGs that exist for the stored sketches. */
export function loadImageUris(page) {
  return page.evaluate(async () => {
    const { storage, sketchStore } = window.tarnDev.services;
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith('tarn:sketches:'));
    const uris = await Promise.all(keys.map((key) => sketchStore.load(key.split(':').pop())));
    return uris.filter(Boolean);
  });
}
