import { createTimer } from '../../src/stores/createTimer';

function startTimer(totalSec) {
  const onEnd = jest.fn();
  const timer = createTimer({ totalSec, getNowMs: () => Date.now(), onEnd });
  timer.start();
  return { timer, onEnd };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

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
  timer.start();
  jest.advanceTimersByTime(500);
  expect(timer.getState().elapsedSec).toBe(2);
});

test('catches up after a late timeout', () => {
  const { timer } = startTimer(10);
  jest.setSystemTime(Date.now() + 2400);
  jest.advanceTimersByTime(1000);
  expect(timer.getState().elapsedSec).toBe(3);
});

test('a second start does not reset the elapsed time', () => {
  const { timer } = startTimer(10);
  jest.advanceTimersByTime(2500);
  timer.start();
  expect(timer.getElapsedMs()).toBe(2500);
});

test('a second stop does not end it again', () => {
  const { timer, onEnd } = startTimer(10);
  jest.advanceTimersByTime(2500);
  timer.stop();
  timer.stop();
  expect(onEnd.mock.calls).toEqual([[2]]);
});

test('continues from its elapsed time after the clock is set backwards', () => {
  const { timer } = startTimer(60);
  jest.advanceTimersByTime(10_000);
  jest.setSystemTime(Date.now() - 100_000);
  timer.tick();
  jest.advanceTimersByTime(5000);
  expect(timer.getElapsedMs()).toBe(15_000);
});

test('a pause after the total time ends it', () => {
  const { timer, onEnd } = startTimer(10);
  jest.setSystemTime(Date.now() + 60_000);
  timer.pause();
  expect(onEnd.mock.calls).toEqual([[10]]);
});

test('counts from zero after a reset', () => {
  const { timer } = startTimer(10);
  jest.advanceTimersByTime(10_000);
  timer.reset();
  timer.start();
  jest.advanceTimersByTime(2000);
  expect(timer.getState()).toEqual({ status: 'running', elapsedSec: 2 });
});
