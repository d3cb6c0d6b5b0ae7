export function createToolkitStores() {
  return {};
}
