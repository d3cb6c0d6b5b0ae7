import { ROUTES } from '../routes';

export const SKETCHBOOK_SCREENS = {
  [ROUTES.sketchbook]: {
    getComponent: () => require('../../screens/sketchbook/grid/SketchbookScreen').SketchbookScreen,
  },
  [ROUTES.sketchCanvas]: {
    getComponent: () => require('../../screens/sketchbook/canvas/CanvasScreen').CanvasScreen,
    // iOS would take a stroke from left to right for the back swipe.
    options: { gestureEnabled: false },
  },
};
