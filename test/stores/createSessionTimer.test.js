import { createSessionTimer } from '../../src/stores/createSessionTimer';

function startTimer(totalSec) {
  const onEnd = jest.fn();
  const timer = createSessionTimer(totalSec, onEnd);
  timer.resume();
  return { timer, onEnd };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('ends once, with the total time', () => {
  const { onEnd } = startTimer(10);
  jest.advanceTimersByTime(60_000);
  expect(onEnd.mock.calls).toEqual([[10]]);
});

test('does not count paused time', () => {
  const { timer } = startTimer(10);
  jest.advanceTimersByTime(1500);
  timer.pause();
  jest.advanceTimersByTime(60_000);
  timer.resume();
  jest.advanceTimersByTime(500);
  expect(timer.getState().elapsedSec).toBe(2);
});

test('catches up after a late timeout', () => {
  const { timer } = startTimer(10);
  jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 3400);
  jest.advanceTimersByTime(1000);
  expect(timer.getState().elapsedSec).toBe(3);
});

test('a second resume does not reset the elapsed time', () => {
  const { timer } = startTimer(10);
  jest.advanceTimersByTime(2500);
  timer.resume();
  expect(timer.getElapsedMs()).toBe(2500);
});

test('a second stop does not end it again', () => {
  const { timer, onEnd } = startTimer(10);
  jest.advanceTimersByTime(2500);
  timer.stop();
  timer.stop();
  expect(onEnd.mock.calls).toEqual([[2]]);
});
