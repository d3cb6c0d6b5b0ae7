import { createStore } from 'zustand/vanilla';

const INITIAL_STATE = { status: 'idle', elapsedSec: 0 };

/**
 * Counts whole seconds up to `totalSec`. It measures with `getNowMs`, so a late timeout causes no
 * drift, and a reading earlier than the previous one adds no time.
 *
 * `status` is 'idle', 'running', 'paused' or 'ended'. `onEnd(elapsedSec)` is called once per run,
 * at `totalSec` or on `stop`.
 */
export function createTimer({ totalSec, getNowMs, onEnd }) {
  const store = createStore(() => INITIAL_STATE);
  let lastTick = { atMs: 0, elapsedMs: 0 };
  let timeout = null;

  function hasStatus(status) {
    return store.getState().status === status;
  }

  function getElapsedMs() {
    const sinceTickMs = hasStatus('running') ? Math.max(0, getNowMs() - lastTick.atMs) : 0;
    return Math.min(lastTick.elapsedMs + sinceTickMs, totalSec * 1000);
  }

  /** Records the elapsed time, and sets `nextStatus`, or 'ended' once `totalSec` is reached. */
  function advance(nextStatus) {
    clearTimeout(timeout);
    const elapsedMs = getElapsedMs();
    const elapsedSec = Math.floor(elapsedMs / 1000);
    const status = elapsedSec === totalSec ? 'ended' : nextStatus;
    lastTick = { atMs: getNowMs(), elapsedMs };
    if (status === 'running') timeout = setTimeout(tick, Math.ceil(1000 - (elapsedMs % 1000)));
    store.setState({ status, elapsedSec });
    if (status === 'ended') onEnd?.(elapsedSec);
  }

  function tick() {
    if (hasStatus('running')) advance('running');
  }

  /** Starts an idle timer, or resumes a paused one. */
  function start() {
    if (!hasStatus('ended')) advance('running');
  }

  function pause() {
    if (hasStatus('running')) advance('paused');
  }

  function stop() {
    if (!hasStatus('ended')) advance('ended');
  }

  function reset() {
    clearTimeout(timeout);
    lastTick = { atMs: 0, elapsedMs: 0 };
    store.setState(INITIAL_STATE);
  }

  return { ...store, getElapsedMs, start, pause, stop, reset, tick };
}
