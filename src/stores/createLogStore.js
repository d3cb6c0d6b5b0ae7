import { createStore } from 'zustand/vanilla';

import { compareNewestFirst } from '../domain/records';
import { isString, isTimestamp } from '../domain/validation';
import { createKeyStore } from './createValueStore';
import { getTimestamp } from './timestamps';

const EMPTY_MONTH = { events: [] };

function mergeMonths(localMonth, backupMonth) {
  const events = [...backupMonth.events, ...localMonth.events];
  const eventsById = new Map(events.map((event) => [event.id, event]));
  return { ...localMonth, events: [...eventsById.values()] };
}

/**
 * A zustand store over an activity log, with one key per UTC month. `events` holds
 * `{ id, at, ...fields }`, newest first, and is complete once `load` has set `status` to 'ready'.
 * `status` is 'error' after a failed read, and `load` retries.
 */
export function createLogStore({ name, isValidEvent }, dependencies) {
  const { persistence, clock, createId } = dependencies;
  const collection = persistence.defineCollection({
    name,
    isValid: ({ events }) =>
      events.every((event) => isString(event.id) && isTimestamp(event.at) && isValidEvent(event)),
    merge: mergeMonths,
  });
  const store = createStore(() => ({ status: 'loading', events: [] }));
  const monthStores = new Map();
  let hasListedMonths = false;
  let activeLoad = null;

  function collectEvents() {
    const events = [...monthStores.values()].flatMap((month) => month.getValue().events);
    return events.sort(compareNewestFirst);
  }

  function getStatus() {
    if (!hasListedMonths) return store.getState().status;
    const months = [...monthStores.values()];
    return months.some((month) => month.getState().problem === 'readFailed') ? 'error' : 'ready';
  }

  function getMonthStore(month) {
    if (!monthStores.has(month)) {
      const options = { collection, id: month, defaultValue: EMPTY_MONTH };
      const monthStore = createKeyStore(options, dependencies);
      monthStore.subscribe(() => {
        if (!activeLoad) store.setState({ status: getStatus(), events: collectEvents() });
      });
      monthStores.set(month, monthStore);
    }
    return monthStores.get(month);
  }

  function loadMonths(months) {
    return Promise.all(months.map((month) => getMonthStore(month).load()));
  }

  async function readMonths() {
    try {
      await loadMonths([...(await collection.listIds()), ...monthStores.keys()]);
      hasListedMonths = true;
      store.setState({ status: getStatus(), events: collectEvents() });
    } catch {
      store.setState({ status: 'error', events: collectEvents() });
    }
  }

  async function load() {
    if (store.getState().status === 'ready') return;
    activeLoad ??= readMonths().finally(() => {
      activeLoad = null;
    });
    await activeLoad;
  }

  collection.addRestoreListener((items) => {
    if (hasListedMonths || activeLoad) loadMonths(items.map(({ id }) => id));
  });

  function updateEvents(at, updater) {
    return getMonthStore(at.slice(0, 7)).update(({ events }) => ({ events: updater(events) }));
  }

  /** Returns the new event at once; the write queue reports a failed write. */
  function append(fields) {
    const id = createId(store.getState().events[0]?.id);
    const event = { id, at: getTimestamp(clock), ...fields };
    updateEvents(event.at, (events) => [...events, event]);
    return event;
  }

  function updateEvent({ id, at }, fields) {
    return updateEvents(at, (events) =>
      events.map((event) => (event.id === id ? { ...event, ...fields } : event)),
    );
  }

  return { ...store, load, append, updateEvent };
}
