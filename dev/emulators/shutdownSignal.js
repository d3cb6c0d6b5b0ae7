/**
 * Returns an AbortSignal that aborts on SIGINT, SIGTERM or SIGHUP. These no longer end the
 * process, so the caller can stop its child processes first.
 */
function createShutdownSignal() {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort());
  }
  return controller.signal;
}

module.exports = { createShutdownSignal };
