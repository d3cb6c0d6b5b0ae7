export function createClockService() {
  return { now: () => Date.now() };
}
