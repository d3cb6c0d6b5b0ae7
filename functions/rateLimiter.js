/** Creates a sliding-window limiter that admits `limit` requests in any `windowMs`. */
function createRateLimiter({ limit, windowMs }) {
  let timestamps = [];

  return {
    /** Counts a request at `nowMs` and returns true, or returns false at the limit. */
    tryAcquire(nowMs) {
      timestamps = timestamps.filter((timestamp) => nowMs - timestamp < windowMs);
      if (timestamps.length >= limit) {
        return false;
      }
      timestamps.push(nowMs);
      return true;
    },
  };
}

module.exports = { createRateLimiter };
