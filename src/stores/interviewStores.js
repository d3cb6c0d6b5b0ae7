export function createInterviewStores() {
  return {};
}
