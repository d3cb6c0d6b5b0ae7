import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { INKS, MAX_POINT_COUNT, PAPER_COLOR } from '../../../src/domain/sketch';
import { WRITE_METHODS } from '../../fakes';
import { advanceTime, press } from '../../renderApp';
import { buildSketch, buildStroke } from '../../support/sketchbookData';
import {
  drawStroke,
  findPaths,
  getCanvas,
  IMAGE_WRITE_DELAY_MS,
  openCanvas,
  openSketchbook,
  pressMenuItem,
  touchCanvas,
} from './sketchbookActions';

const AUTOSAVE_TIMEOUT_MS = 2000;
const SVG_HOST_TYPES = ['RNSVGSvgView', 'RNSVGSvgViewAndroid'];

async function startNewSketch() {
  const app = await openSketchbook();
  await openCanvas();
  return app;
}

async function editSketch(sketch = buildSketch()) {
  const app = await openSketchbook({ sketches: [sketch] });
  await openCanvas(/^Sketch from/);
  return app;
}

async function exportSketch() {
  await pressMenuItem('Save to Photos');
  await advanceTime(IMAGE_WRITE_DELAY_MS);
}

function moveInZigzag(finger, startIndex, moveCount) {
  for (let index = startIndex; index < startIndex + moveCount; index += 1) {
    finger.move([20 + (index % 2) * 50, 20 + (index % 400)]);
  }
}

function expectStrokeCount(label) {
  expect(getCanvas()).toHaveAccessibleName(`Drawing canvas, ${label}`);
}

describe('drawing', () => {
  test('acceptance check 9: three strokes, one undo and Save give a thumbnail of two', async () => {
    const app = await startNewSketch();
    for (const y of [50, 100, 150]) await drawStroke(y);
    await press('Undo');
    await press('Save');
    await advanceTime(IMAGE_WRITE_DELAY_MS);

    expect(findPaths(screen.getByRole('button', { name: /^Sketch from/ }))).toHaveLength(2);
    expect([...app.services.sketchStore.files.keys()]).toEqual([app.readSketches()[0].id]);
  });

  test('stores a tap as a dot in the chosen colour and width', async () => {
    const app = await startNewSketch();
    await press('Red', 'radio');
    await press('Thick', 'radio');
    touchCanvas([10.1, 20]).lift();
    await press('Save');
    expect(app.readSketches()[0].strokes).toEqual([
      { color: INKS[1].color, width: 48, points: [[40, 80]] },
    ]);
  });

  test('erases a reopened sketch in the paper colour', async () => {
    const app = await editSketch();
    await press('Eraser', 'radio');
    await drawStroke();
    await press('Save');
    expect(app.readSketches()).toMatchObject([{ strokes: [{}, {}, {}, { color: PAPER_COLOR }] }]);
  });

  test('ignores a second finger', async () => {
    const app = await startNewSketch();
    const finger = touchCanvas([10, 10]);
    finger.move([200, 200], 1);
    finger.lift();
    await press('Save');
    expect(app.readSketches()[0].strokes[0].points).toHaveLength(1);
  });

  test('turns off the back swipe', async () => {
    await startNewSketch();
    const nativeScreens = screen.root.findAll((node) => node.type === 'RNSScreen');
    expect(nativeScreens.at(-1).props.gestureEnabled).toBe(false);
  });

  test('undoes and redoes Clear', async () => {
    await editSketch();
    await pressMenuItem('Clear canvas');
    await press('Undo');
    expectStrokeCount('3 strokes');
    await press('Redo');
    expectStrokeCount('0 strokes');
  });

  test('stops at the size limit and says so', async () => {
    const strokes = [buildStroke({ pointCount: MAX_POINT_COUNT - 2 })];
    const app = await editSketch(buildSketch({ strokes }));
    moveInZigzag(touchCanvas([10, 10]), 0, 5);
    await drawStroke();
    await advanceTime(AUTOSAVE_TIMEOUT_MS);

    expect(screen.getByText(/reached its size limit/)).toBeOnTheScreen();
    expect(app.readSketches()[0].strokes.slice(1)).toMatchObject([{ points: { length: 2 } }]);
  });

  test('regression case 22: a 30 s stroke over 500 strokes redraws only its own tail', async () => {
    await editSketch(buildSketch({ strokeCount: 500 }));
    const finger = touchCanvas([10, 10]);
    const getSvgs = () => screen.root.findAll((node) => SVG_HOST_TYPES.includes(node.type));
    const finishedSvg = getSvgs().find((svg) => findPaths(svg).length === 500);
    const finishedProps = finishedSvg.props;
    moveInZigzag(finger, 0, 30 * 60);
    const pathProps = new Set(findPaths(screen.root).map((path) => path.props));
    moveInZigzag(finger, 0, 1);

    const changedPaths = findPaths(screen.root).filter((path) => !pathProps.has(path.props));
    expect(finishedSvg.props === finishedProps).toBe(true);
    expect(changedPaths).toHaveLength(1);
    expect(changedPaths[0].props.d.split('Q').length).toBeLessThan(50);
  });
});

describe('saving', () => {
  test('discards a new sketch that is blank again after an autosave', async () => {
    const app = await startNewSketch();
    await drawStroke();
    await advanceTime(AUTOSAVE_TIMEOUT_MS);
    await press('Undo');
    await press('Go back');
    expect(app.readSketches()).toEqual([]);
  });

  test('saves the stroke under the finger on backgrounding', async () => {
    const app = await startNewSketch();
    touchCanvas([10, 10]).move([50, 50]);
    await app.changeAppState('background');
    expect(app.readSketches()[0].strokes).toHaveLength(1);
  });

  test('autosaves a long stroke before the finger lifts', async () => {
    const app = await startNewSketch();
    moveInZigzag(touchCanvas([10, 10]), 0, 60);
    await advanceTime(AUTOSAVE_TIMEOUT_MS);
    expect(app.readSketches()[0].strokes).toHaveLength(1);
  });

  test('keeps the drawing after a failed write, and saves it on Retry', async () => {
    const app = await startNewSketch();
    app.services.storage.failCalls(WRITE_METHODS);
    await drawStroke();
    await press('Save');
    await press('Stay');
    app.services.storage.stopFailing();
    await press('Not saved. Retry');
    expect(app.readSketches()[0].strokes).toHaveLength(1);
  });

  test('returns to the grid with one sketch after a double tap on Save', async () => {
    await startNewSketch();
    await drawStroke();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();
    expect(screen.getAllByRole('button', { name: /^Sketch from/ })).toHaveLength(1);
  });

  test('deletes the record, its PNG and its unsaved changes', async () => {
    const app = await editSketch();
    await exportSketch();
    await drawStroke();
    await pressMenuItem('Delete sketch');
    await press('Delete');
    await advanceTime(AUTOSAVE_TIMEOUT_MS);

    expect(app.readSketches()).toEqual([]);
    expect(app.services.sketchStore.files.size).toBe(0);
  });
});

describe('export', () => {
  test('saves a full-size PNG of an unsaved drawing to Photos', async () => {
    const { services } = await startNewSketch();
    await drawStroke();
    await exportSketch();
    expect(services.viewCapture.capturedSizes).toEqual([{ width: 1200, height: 1800 }]);
    expect(services.photoLibrary.savedUris).toHaveLength(1);
  });

  test('acceptance check 9: denied permission shows the message and opens Settings', async () => {
    const { services } = await editSketch();
    services.photoLibrary.isPermissionGranted = false;
    await exportSketch();
    expect(screen.getByText('Saving to Photos needs permission — open Settings')).toBeOnTheScreen();
    await press('Open Settings');
    expect(services.links.settingsOpenCount).toBe(1);
  });

  test('offers Retry after a failed export', async () => {
    const { services } = await editSketch();
    services.photoLibrary.shouldFailWrites = true;
    await exportSketch();
    services.photoLibrary.shouldFailWrites = false;
    await press('Retry');
    await advanceTime(IMAGE_WRITE_DELAY_MS);
    expect(screen.getByText('Saved to Photos')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('a stroke that the back gesture interrupts', () => {
    async function pressBack() {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await advanceTime();
    }

    async function drawIntoBackGesture() {
      await startNewSketch();
      touchCanvas([2, 50]).move([12, 50]);
      fireEvent(getCanvas(), 'responderTerminate');
      await pressBack();
    }

    test('does not close the canvas', async () => {
      await drawIntoBackGesture();

      expectStrokeCount('1 stroke');
    });

    test('does not block the following Back', async () => {
      await drawIntoBackGesture();

      await pressBack();

      expect(screen.queryByRole('img', { name: /^Drawing canvas/ })).toBeNull();
    });
  });
}
