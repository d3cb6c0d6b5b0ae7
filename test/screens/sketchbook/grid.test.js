import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../fakes';
import { advanceTime, press } from '../../renderApp';
import { buildSketch } from '../../support/sketchbookData';
import {
  findPaths,
  IMAGE_WRITE_DELAY_MS,
  navigateToSketchbook,
  openSketchbook,
} from './sketchbookActions';

const SKETCH = buildSketch({ thumbnailPath: 'sketches/original.png' });

const getTile = () => screen.getByRole('button', { name: /^Sketch from/ });
const findImage = () => getTile().find((node) => node.type === 'Image');
const isSketchKey = (key) => key.startsWith('tarn:sketches:');

function buildSketches(sketchCount) {
  return Array.from({ length: sketchCount }, (_, daysAgo) => buildSketch({ daysAgo }));
}

function getReadBatchSizes({ storage }) {
  return storage.calls
    .filter(({ method, keys }) => method === 'multiGet' && keys.some(isSketchKey))
    .map(({ keys }) => keys.length);
}

function createServicesWithImage() {
  const services = createFakeServices();
  services.sketchStore.files.set(SKETCH.id, 'AAAA');
  return services;
}

async function scrollToEnd() {
  fireEvent(screen.getByLabelText('Your sketches'), 'endReached');
  await advanceTime();
}

test('acceptance check 1: a fresh install shows the empty Sketchbook', async () => {
  await openSketchbook();
  expect(screen.getByText('No sketches yet')).toBeOnTheScreen();
});

test('regression case 21: thumbnails load after the document directory moves', async () => {
  const app = await openSketchbook({ sketches: [buildSketch()] });
  await advanceTime(IMAGE_WRITE_DELAY_MS);
  app.services.sketchStore.documentDirectory = 'file:///moved';
  await app.relaunch();
  await navigateToSketchbook();
  expect(findImage().props.source.uri).toBe(`file:///moved/sketches/${SKETCH.id}.png`);
});

test('draws the strokes of a sketch whose PNG is missing, and rebuilds the PNG', async () => {
  const { services } = await openSketchbook({ sketches: [SKETCH] });
  expect(findPaths(getTile())).toHaveLength(3);
  await advanceTime(IMAGE_WRITE_DELAY_MS);
  expect(services.sketchStore.files.has(SKETCH.id)).toBe(true);
});

test('rebuilds a PNG that cannot be decoded', async () => {
  const services = createServicesWithImage();
  await openSketchbook({ services, sketches: [SKETCH] });
  fireEvent(findImage(), 'error');
  await advanceTime(IMAGE_WRITE_DELAY_MS);
  expect(services.sketchStore.files.get(SKETCH.id)).toBe(services.viewCapture.pngBase64);
});

test('offers Retry after a failed PNG write', async () => {
  const { services } = await openSketchbook({ sketches: [SKETCH] });
  services.sketchStore.shouldFailWrites = true;
  await advanceTime(IMAGE_WRITE_DELAY_MS);
  services.sketchStore.shouldFailWrites = false;
  await press('Retry');
  await advanceTime(IMAGE_WRITE_DELAY_MS);
  expect(services.sketchStore.files.has(SKETCH.id)).toBe(true);
});

test('reads one batch of 500 sketches, and the next at the end of the list', async () => {
  const { services } = await openSketchbook({ sketches: buildSketches(500) });
  expect(getReadBatchSizes(services)).toEqual([12]);
  await scrollToEnd();
  expect(getReadBatchSizes(services)).toEqual([12, 12]);
});

test('shows an error instead of the empty state after a failed read, and retries', async () => {
  const services = createFakeServices();
  services.storage.failWhen(({ keys }) => keys.some(isSketchKey));
  await openSketchbook({ services, sketches: [SKETCH] });
  expect(screen.getByText('Your sketches couldn’t be loaded')).toBeOnTheScreen();
  services.storage.stopFailing();
  await press('Retry');
  expect(getTile()).toBeOnTheScreen();
});

test('reads past a batch of corrupt records', async () => {
  const corruptSketches = buildSketches(12).map((sketch) => ({ ...sketch, strokes: null }));
  await openSketchbook({ sketches: [...corruptSketches, buildSketch({ daysAgo: 20 })] });
  expect(screen.getByText(/^12 sketches couldn’t be read/)).toBeOnTheScreen();
  expect(getTile()).toBeOnTheScreen();
});

test('reports a sketch in a newer format', async () => {
  const services = createFakeServices();
  services.storage.values.set('tarn:sketches:a', JSON.stringify({ version: 2, data: {} }));
  await openSketchbook({ services });
  expect(screen.getByText(/^Update Tarn to open 1 sketch/)).toBeOnTheScreen();
});

test('deletes a sketch after a long press and a confirmation', async () => {
  const app = await openSketchbook({ services: createServicesWithImage(), sketches: [SKETCH] });
  fireEvent(getTile(), 'longPress');
  await press('Delete');
  expect(app.readSketches()).toEqual([]);
});

test('reports a deletion that failed', async () => {
  const app = await openSketchbook({ services: createServicesWithImage(), sketches: [SKETCH] });
  app.services.sketchStore.shouldFailWrites = true;
  fireEvent(getTile(), 'longPress');
  await press('Delete');
  expect(screen.getByText('This sketch couldn’t be deleted. Try again.')).toBeOnTheScreen();
});
