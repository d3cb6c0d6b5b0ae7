import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

import { requestFrame } from './animationFrames';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock('react-native-svg', () => require('./svgMock').SVG_MOCK);

setUpTests();
globalThis.requestAnimationFrame = requestFrame;

// React's development build captures a stack trace for each element, and Jest raises the limit from
// V8's default of 10 frames to 100.
Error.stackTraceLimit = 10;

// The preset's `jest.fn(Date.now)` retains every call, and React calls it for each component.
performance.now = Date.now;
