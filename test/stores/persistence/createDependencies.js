import { createIdGenerator } from '../../../src/stores/ids';
import { createPersistence } from '../../../src/stores/persistence';
import { createFakeCrypto } from '../../fakes/crypto';
import { createFakeStorage } from '../../fakes/storage';
import { NOW_MS } from '../../support/seedData';

export const CORRUPT_VALUE = '{"version":1,"da';
export const NEWER_VALUE = '{"version":2,"data":{}}';

/** The dependencies of a generic store. Pass an earlier `storage` to simulate a relaunch. */
export function createDependencies(storage = createFakeStorage()) {
  const clock = { nowMs: NOW_MS, now: () => clock.nowMs };
  const createId = createIdGenerator({ clock, crypto: createFakeCrypto() });
  return { storage, clock, createId, persistence: createPersistence({ storage }) };
}

/** Resolves once every promise that is not waiting for a held storage call has settled. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
