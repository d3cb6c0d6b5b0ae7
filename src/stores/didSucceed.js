/**
 * Resolves to whether `write` succeeded. The write queue has already recorded a failure for the
 * storage notice, so a caller that only starts a save needs no error handler.
 */
export function didSucceed(write) {
  return write.then(
    () => true,
    () => false,
  );
}
