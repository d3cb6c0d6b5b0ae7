export function createBreathingStores() {
  return {};
}
