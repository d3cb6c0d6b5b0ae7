/** Returns the records of `recordsById`, newest first: ids sort by creation time. */
export function sortNewestFirst(recordsById) {
  return [...recordsById.values()].sort((first, second) => (first.id < second.id ? 1 : -1));
}
