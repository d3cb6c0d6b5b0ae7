import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, press, renderApp } from '../../renderApp';
import { readStoredRecords } from '../../support/seedData';

/** A quarter of the canvas size, so one point on the paper is four canvas units. */
const PAPER_LAYOUT = { width: 300, height: 450 };

export const IMAGE_WRITE_DELAY_MS = 500;

export async function navigateToSketchbook() {
  await press('Explore', 'tab');
  await press(/^Sketchbook/);
}

export async function openSketchbook({ sketches = [], services } = {}) {
  const app = await renderApp({ services, data: { sketches } });
  await navigateToSketchbook();
  return { ...app, readSketches: () => readStoredRecords(app.services.storage, 'sketches') };
}

export function getCanvas() {
  return screen.getByRole('img', { name: /^Drawing canvas/ });
}

/** Presses "New sketch" or a tile, and lays the paper out. */
export async function openCanvas(buttonName = 'New sketch') {
  await press(buttonName);
  fireEvent(getCanvas(), 'layout', { nativeEvent: { layout: PAPER_LAYOUT } });
}

/** Touches the canvas at `[x, y]`, and returns the finger's `move` and `lift` functions. */
export function touchCanvas([x, y]) {
  const canvas = getCanvas();
  const touch = { identifier: 0, pageX: x, pageY: y, locationX: x, locationY: y };
  fireEvent(canvas, 'responderGrant', { nativeEvent: { ...touch, touches: [touch] } });
  return {
    move([pageX, pageY], identifier = 0) {
      const touches = [{ identifier, pageX, pageY }];
      fireEvent(canvas, 'responderMove', { nativeEvent: { touches } });
    },
    lift: () => fireEvent(canvas, 'responderEnd', { nativeEvent: { touches: [] } }),
  };
}

export async function drawStroke(y = 50) {
  const finger = touchCanvas([10, y]);
  finger.move([60, y]);
  finger.lift();
  await advanceTime();
}

export async function pressMenuItem(name) {
  await press('More options');
  await press(name);
}

/** Returns the native paths within `element`. */
export function findPaths(element) {
  return element.findAll((node) => node.type === 'RNSVGPath');
}
