import { createStore } from 'zustand/vanilla';

/**
 * Counts whole seconds up to `totalSec`, starting paused. It measures with `performance.now`, which
 * a change of the wall clock does not affect, so a late timeout causes no drift.
 *
 * `status` is 'paused', 'running' or 'ended'. `onEnd(elapsedSec)` is called once, at `totalSec` or
 * on `stop`.
 */
export function createSessionTimer(totalSec, onEnd) {
  const store = createStore(() => ({ status: 'paused', elapsedSec: 0 }));
  let pausedElapsedMs = 0;
  let originMs = 0;
  let timeout = null;

  function hasStatus(status) {
    return store.getState().status === status;
  }

  function getElapsedMs() {
    return hasStatus('running') ? performance.now() - originMs : pausedElapsedMs;
  }

  function pause() {
    if (!hasStatus('running')) return;
    clearTimeout(timeout);
    pausedElapsedMs = getElapsedMs();
    store.setState({ status: 'paused' });
  }

  function stop() {
    if (hasStatus('ended')) return;
    pause();
    store.setState({ status: 'ended' });
    onEnd(Math.min(Math.floor(pausedElapsedMs / 1000), totalSec));
  }

  function updateElapsedTime() {
    const elapsedMs = getElapsedMs();
    if (elapsedMs >= totalSec * 1000) {
      stop();
      return;
    }
    timeout = setTimeout(updateElapsedTime, Math.ceil(1000 - (elapsedMs % 1000)));
    store.setState({ elapsedSec: Math.floor(elapsedMs / 1000) });
  }

  function resume() {
    if (!hasStatus('paused')) return;
    originMs = performance.now() - pausedElapsedMs;
    store.setState({ status: 'running' });
    updateElapsedTime();
  }

  return { ...store, getElapsedMs, pause, resume, stop };
}
