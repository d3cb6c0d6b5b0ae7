import { createClockService } from '../../src/services/clock';

afterEach(() => jest.useRealTimers());

test('returns the system time in epoch milliseconds', () => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });
  expect(createClockService().now()).toBe(1_800_000_000_000);
});
