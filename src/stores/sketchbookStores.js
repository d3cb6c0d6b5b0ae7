export function createSketchbookStores() {
  return {};
}
