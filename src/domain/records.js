/** Orders records or events by id, which sorts by creation time. */
export function compareNewestFirst(first, second) {
  return first.id < second.id ? 1 : -1;
}

export function sortNewestFirst(recordsById) {
  return [...recordsById.values()].sort(compareNewestFirst);
}
