import { createStore } from 'zustand/vanilla';

/** The write starts after this delay, which leaves it time to finish within 2 s of the change. */
export const AUTOSAVE_DELAY_MS = 1500;

/**
 * Saves the latest draft a fixed time after its first unsaved change; further changes do not
 * postpone the save. `saveDraft(draft)` resolves to whether storage accepted it.
 *
 * `status` is 'idle', 'saving' (a change is not stored yet), 'saved' or 'failed'. It stays
 * 'failed' until a save succeeds.
 */
export function createAutosave(saveDraft, initialStatus) {
  const store = createStore(() => ({ status: initialStatus }));
  let unsavedChange = null;
  let timer = null;

  function clearTimer() {
    clearTimeout(timer);
    timer = null;
  }

  /** Saves now. Resolves to false when the write failed. */
  async function flush() {
    clearTimer();
    const change = unsavedChange;
    if (!change) return true;
    change.write ??= saveDraft(change.draft);
    const isSaved = await change.write;
    change.write = null;
    if (unsavedChange === change && isSaved) unsavedChange = null;
    if (!unsavedChange) store.setState({ status: 'saved' });
    else store.setState({ status: isSaved ? 'saving' : 'failed' });
    return isSaved;
  }

  function schedule(draft) {
    unsavedChange = { draft, write: null };
    timer ??= setTimeout(flush, AUTOSAVE_DELAY_MS);
    if (store.getState().status !== 'failed') store.setState({ status: 'saving' });
  }

  /** Drops the unsaved change, for a record that is being deleted. */
  function cancel() {
    clearTimer();
    unsavedChange = null;
    store.setState({ status: 'idle' });
  }

  return { ...store, schedule, flush, cancel };
}
