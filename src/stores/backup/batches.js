const MIN_BATCH_SIZE = 50;
// A store copies its records once per restored batch, so a fixed count keeps a restore linear.
const MAX_BATCH_COUNT = 100;

export function splitIntoBatches(items) {
  const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(items.length / MAX_BATCH_COUNT));
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
