const { createRateLimiter } = require('../../functions/rateLimiter');

function acquireAt(timestamps) {
  const rateLimiter = createRateLimiter({ limit: 2, windowMs: 1000 });
  return timestamps.map((timestamp) => rateLimiter.tryAcquire(timestamp));
}

test('rejects a request over the limit', () => {
  expect(acquireAt([0, 1, 999])).toEqual([true, true, false]);
});

test('admits one request for each that leaves the window', () => {
  expect(acquireAt([0, 500, 1000, 1001])).toEqual([true, true, true, false]);
});

test('does not count a rejected request', () => {
  expect(acquireAt([0, 0, 900, 900, 1000])).toEqual([true, true, false, false, true]);
});
