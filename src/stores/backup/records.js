import { isString } from '../../domain/validation';

// An id becomes part of a storage key and of a sketch's file name.
const ID_PATTERN = /^[\w-]+$/;

export function getBackedUpCollections(persistence) {
  return persistence.getCollections().filter(({ definition }) => definition.isBackedUp !== false);
}

/** True when `record` is valid for `collection`, and `id` is safe and agrees with `record.id`. */
export function isRestorable({ id, record }, collection) {
  try {
    const hasValidId = id === undefined || (isString(id) && ID_PATTERN.test(id));
    return hasValidId && (record.id ?? id) === id && collection.definition.isValid(record);
  } catch {
    // `isValid` throws for a record of the wrong shape.
    return false;
  }
}
