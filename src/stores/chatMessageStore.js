import { isValidChatMessage } from '../domain/chatMessage';
import { createRecordStore } from './createRecordStore';
import { didSucceed } from './didSucceed';

const DEFINITION = { name: 'chat', isValid: isValidChatMessage };

// Bounds the concurrent storage calls, and the failures that one `removeAll` can report.
const REMOVAL_BATCH_SIZE = 100;

/** The record store of chat messages, with `removeAll`. */
export function createChatMessageStore(dependencies) {
  const store = createRecordStore(DEFINITION, dependencies);
  const collection = dependencies.persistence
    .getCollections()
    .find(({ definition }) => definition === DEFINITION);
  // `listIds` omits an id whose removal failed, so the next attempt takes it from this set.
  const idsToRemove = new Set();
  let activeLoad = null;

  function trackLoad(load) {
    activeLoad = Promise.all([activeLoad, load]);
    return load;
  }

  async function removeStoredMessages() {
    (await collection.listIds()).forEach((id) => idsToRemove.add(id));
    const ids = [...idsToRemove].sort();
    for (let index = 0; index < ids.length; index += REMOVAL_BATCH_SIZE) {
      await Promise.all(ids.slice(index, index + REMOVAL_BATCH_SIZE).map(collection.remove));
    }
    idsToRemove.clear();
  }

  /**
   * Removes every message, unloaded and unreadable ones too, oldest first and in one state update.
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
