import { isStringArray } from './validation';

export const BACKPACK_LIMIT = 30;

/** `toolIds` is My toolkit and `backpackIds` is the Backpack, each in the user's order. */
export const EMPTY_TOOLKIT = { toolIds: [], backpackIds: [] };

function isIdList(ids) {
  return isStringArray(ids) && new Set(ids).size === ids.length;
}

export function isValidToolkit({ toolIds, backpackIds }) {
  return isIdList(toolIds) && isIdList(backpackIds);
}

function unionIds(firstIds, secondIds) {
  return [...new Set([...firstIds, ...secondIds])];
}

function excludeId(ids, excludedId) {
  return ids.filter((id) => id !== excludedId);
}

export function addToToolkit(toolkit, toolId) {
  return { ...toolkit, toolIds: unionIds(toolkit.toolIds, [toolId]) };
}

export function isBackpackFull({ backpackIds }) {
  return backpackIds.length >= BACKPACK_LIMIT;
}

/** Appends `toolId` to both lists. Returns `toolkit` unchanged when the Backpack is full. */
export function addToBackpack(toolkit, toolId) {
  if (isBackpackFull(toolkit)) return toolkit;
  return { ...addToToolkit(toolkit, toolId), backpackIds: unionIds(toolkit.backpackIds, [toolId]) };
}

export function removeFromBackpack(toolkit, toolId) {
  return { ...toolkit, backpackIds: excludeId(toolkit.backpackIds, toolId) };
}

/** Removes `toolId` from both lists. */
export function removeFromToolkit(toolkit, toolId) {
  return { ...removeFromBackpack(toolkit, toolId), toolIds: excludeId(toolkit.toolIds, toolId) };
}

function reinsertId(ids, previousIds, id) {
  const index = previousIds.indexOf(id);
  if (index === -1 || ids.includes(id)) return ids;
  return [...ids.slice(0, index), id, ...ids.slice(index)];
}

/** Inserts `toolId` at its indexes in `previousToolkit`, unless the Backpack has filled since. */
export function undoRemoval(toolkit, previousToolkit, toolId) {
  return {
    ...toolkit,
    toolIds: reinsertId(toolkit.toolIds, previousToolkit.toolIds, toolId),
    backpackIds: isBackpackFull(toolkit)
      ? toolkit.backpackIds
      : reinsertId(toolkit.backpackIds, previousToolkit.backpackIds, toolId),
  };
}

/** Stored ids that `orderedIds` lacks are kept, at the end. */
export function reorderToolkit(toolkit, orderedIds) {
  return { ...toolkit, toolIds: unionIds(orderedIds, toolkit.toolIds) };
}

/** Changes only the order: stored ids that `orderedIds` lacks are kept, and none is added. */
export function reorderBackpack(toolkit, orderedIds) {
  const storedIds = orderedIds.filter((id) => toolkit.backpackIds.includes(id));
  return { ...toolkit, backpackIds: unionIds(storedIds, toolkit.backpackIds) };
}

/** The local order comes first. Tools beyond `BACKPACK_LIMIT` stay in `toolIds`. */
export function mergeToolkits(localToolkit, backupToolkit) {
  const backpackIds = unionIds(localToolkit.backpackIds, backupToolkit.backpackIds);
  return {
    ...localToolkit,
    toolIds: unionIds(localToolkit.toolIds, [...backupToolkit.toolIds, ...backpackIds]),
    backpackIds: backpackIds.slice(0, BACKPACK_LIMIT),
  };
}
