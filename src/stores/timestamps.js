export function getTimestamp(clock) {
  return new Date(clock.now()).toISOString();
}

/** Returns `record` with an `updatedAt` later than `previousRecord`'s, whatever the clock says. */
export function addUpdatedAt(record, previousRecord, clock) {
  const previousTimeMs = Date.parse(previousRecord?.updatedAt) || 0;
  const updatedAt = new Date(Math.max(clock.now(), previousTimeMs + 1)).toISOString();
  return { ...record, updatedAt };
}
