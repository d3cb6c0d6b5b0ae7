import { getContentItem } from '../../src/data/content';
import {
  formatPatternName,
  formatSessionTime,
  getKeyframes,
  getSessionPosition,
  getTotalSec,
} from '../../src/domain/breathing';

const BOX = getContentItem('breathing-box');
const FOUR_SEVEN_EIGHT = getContentItem('breathing-four-seven-eight');

test('the total time is the rounds times the sum of the phases', () => {
  expect(getTotalSec(FOUR_SEVEN_EIGHT, 20)).toBe(380);
});

test.each([
  [0, { roundIndex: 0, kind: 'inhale', remainingSec: 4 }],
  [3, { roundIndex: 0, kind: 'inhale', remainingSec: 1 }],
  [4, { roundIndex: 0, kind: 'hold', remainingSec: 7 }],
  [18, { roundIndex: 0, kind: 'exhale', remainingSec: 1 }],
  [19, { roundIndex: 1, kind: 'inhale', remainingSec: 4 }],
])('after %i s, 4-7-8 breathing is at %j', (elapsedSec, expectedPosition) => {
  expect(getSessionPosition(FOUR_SEVEN_EIGHT, elapsedSec)).toMatchObject(expectedPosition);
});

test('a hold keeps the lung level of the previous phase', () => {
  expect(getKeyframes(BOX)).toEqual({ timesSec: [0, 4, 8, 12, 16], levels: [0, 1, 1, 0, 0] });
});

test('a pattern name contains its counts once', () => {
  expect([BOX, FOUR_SEVEN_EIGHT].map(formatPatternName)).toEqual(['Box · 4-4-4-4', '4-7-8']);
});

test('a session time omits a zero unit', () => {
  expect([32, 80, 120].map(formatSessionTime)).toEqual(['32 sec', '1 min 20 sec', '2 min']);
});
