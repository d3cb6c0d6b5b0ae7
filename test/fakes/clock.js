/** Follows Date.now, so Jest's fake timers control it. */
export function createFakeClock() {
  return { now: () => Date.now() };
}
