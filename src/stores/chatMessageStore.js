import { isValidChatMessage } from '../domain/chatMessage';
import { createRecordStore } from './createRecordStore';
import { didSucceed } from './didSucceed';

/** The record store of chat messages, with `removeAll`. */
export function createChatMessageStore(dependencies) {
  const store = createRecordStore({ name: 'chat', isValid: isValidChatMessage }, dependencies);
  // `listIds` omits an id whose removal failed, so the next attempt takes it from this set.
  const idsToRemove = new Set();
  let activeLoad = null;

  function trackLoad(load) {
    activeLoad = Promise.all([activeLoad, load]);
    return load;
  }

  async function removeStoredMessages() {
    const storedIds = await store.collection.listIds();
    storedIds.forEach((id) => idsToRemove.add(id));
    await store.collection.removeBatch([...idsToRemove]);
    idsToRemove.clear();
  }

  /**
   * Removes every message, unloaded and unreadable ones too, in one state update.
   * Resolves to whether it succeeded; after a failure the loaded messages stay in the state.
   */
  async function removeAll() {
    if (!(await didSucceed(removeStoredMessages()))) return false;
    // A batch that was read before the removal must not arrive after the reset.
    await activeLoad;
    store.setState({ ...store.getInitialState(), status: 'ready', hasMore: false });
    return true;
  }

  return {
    ...store,
    loadFirstBatch: () => trackLoad(store.loadFirstBatch()),
    loadNextBatch: () => trackLoad(store.loadNextBatch()),
    removeAll,
  };
}
