import { createIdGenerator } from '../../src/stores/ids';
import { createPersistence } from '../../src/stores/persistence';
import { createSketchbookStores } from '../../src/stores/sketchbookStores';
import { createFakeCrypto } from '../fakes/crypto';
import { createFakeSketchStore } from '../fakes/sketchStore';
import { createFakeStorage } from '../fakes/storage';
import { DAY_MS, NOW_MS, readStoredRecords } from '../support/seedData';
import { buildSketch, buildStrokes } from '../support/sketchbookData';

const SKETCH = buildSketch();
const EDITED_SKETCH = { ...SKETCH, strokes: buildStrokes(4) };

let services;

beforeEach(() => {
  services = {
    clock: { now: () => NOW_MS },
    crypto: createFakeCrypto(),
    sketchStore: createFakeSketchStore(),
    storage: createFakeStorage(),
  };
});

async function launchStore() {
  const persistence = createPersistence(services);
  const createId = createIdGenerator(services);
  const { sketches } = createSketchbookStores({ ...services, persistence, createId });
  await sketches.loadFirstBatch();
  return { sketches, persistence };
}

async function launchWithImage() {
  const { sketches } = await launchStore();
  await sketches.save(SKETCH);
  await sketches.saveImage(SKETCH, 'AAAA');
  return sketches;
}

async function loadUriAfterRelaunch(id = SKETCH.id) {
  const { sketches } = await launchStore();
  return sketches.loadImageUri(sketches.getRecord(id));
}

test('finds a saved PNG after a relaunch', async () => {
  await launchWithImage();
  expect(await loadUriAfterRelaunch()).toContain(`${SKETCH.id}.png`);
});

test('ignores the old PNG after a force-quit between the two writes', async () => {
  const sketches = await launchWithImage();
  await sketches.save(EDITED_SKETCH);
  expect(await loadUriAfterRelaunch()).toBeNull();
});

test('ignores the old PNG after a failed file write', async () => {
  const sketches = await launchWithImage();
  await sketches.save(EDITED_SKETCH);
  services.sketchStore.shouldFailWrites = true;
  await sketches.saveImage(EDITED_SKETCH, 'BBBB');
  expect(await loadUriAfterRelaunch()).toBeNull();
});

test('rejects a PNG of strokes that have changed since the capture', async () => {
  const sketches = await launchWithImage();
  await sketches.save(EDITED_SKETCH);
  expect(await sketches.saveImage(SKETCH, 'BBBB')).toBeNull();
});

test('does not give a restored copy the PNG of the original', async () => {
  const sketches = await launchWithImage();
  const copy = { ...sketches.getRecord(SKETCH.id), id: 'copy' };
  expect(await sketches.loadImageUri(copy)).toBeNull();
});

test('leaves no PNG when a capture finishes during a removal', async () => {
  const sketches = await launchWithImage();
  await Promise.all([sketches.remove(SKETCH.id), sketches.saveImage(SKETCH, 'BBBB')]);
  expect(services.sketchStore.files.size).toBe(0);
});

test('keeps the record when its PNG cannot be removed', async () => {
  const sketches = await launchWithImage();
  services.sketchStore.shouldFailWrites = true;
  expect(await sketches.remove(SKETCH.id)).toBe(false);
  expect(readStoredRecords(services.storage, 'sketches')).toHaveLength(1);
});

test('sorts a new sketch first after the clock is set backwards', async () => {
  await launchWithImage();
  services.clock.now = () => NOW_MS - DAY_MS;
  const { sketches } = await launchStore();
  expect(sketches.createId() > SKETCH.id).toBe(true);
});

test('compares only the strokes on restore', async () => {
  const { persistence } = await launchStore();
  const [{ definition }] = persistence.getCollections();
  const content = definition.getContent(SKETCH);
  expect(definition.getContent({ ...SKETCH, thumbnailPath: 'sketches/a.png' })).toEqual(content);
  expect(definition.getContent(EDITED_SKETCH)).not.toEqual(content);
});

test('does not mark an old PNG as current when a restore brings a newer record', async () => {
  const { persistence } = await launchStore();
  const [{ definition }] = persistence.getCollections();
  const updatedAt = new Date(NOW_MS + DAY_MS).toISOString();
  const backupSketch = { ...SKETCH, updatedAt, thumbnailPath: 'sketches/a.png' };
  expect(definition.merge(SKETCH, backupSketch)).toEqual({ ...SKETCH, updatedAt });
});
