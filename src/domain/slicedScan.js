// Reading the text of a large journal takes longer than a keystroke may, so a scan reads it in
// slices, and its caller yields to input and rendering between them.
const SLICE_DURATION_MS = 8;

/** A scan collects `readItem(item)` for each of `items`, in order, and leaves out null. */
export function createScan(items, readItem) {
  return { items, readItem, nextIndex: 0, values: [], isComplete: items.length === 0 };
}

/** Returns `scan` after one more slice. `values` keeps its identity when the slice adds none. */
export function advanceScan(scan, clock) {
  const { items, readItem } = scan;
  const deadlineMs = clock.now() + SLICE_DURATION_MS;
  const newValues = [];
  let { nextIndex } = scan;
  while (nextIndex < items.length) {
    const value = readItem(items[nextIndex]);
    nextIndex += 1;
    if (value !== null) newValues.push(value);
    if (clock.now() >= deadlineMs) break;
  }
  const values = newValues.length > 0 ? scan.values.concat(newValues) : scan.values;
  return { items, readItem, nextIndex, values, isComplete: nextIndex === items.length };
}
