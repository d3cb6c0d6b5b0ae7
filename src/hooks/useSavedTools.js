import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getContentItem } from '../data/content';
import { BACKPACK_LIMIT } from '../domain/toolkit';
import { findTools, listToolkitTools } from '../domain/tools';
import { useStores } from './useStores';

/** Returns the `toolkit` store's state, and loads it. */
export function useToolkit() {
  const { toolkit } = useStores();
  useEffect(() => void toolkit.load(), [toolkit]);
  return useStore(toolkit);
}

/**
 * Returns the `customTools` store's state, with a `status` that is 'loading' until the last batch.
 * Loading lists every storage key, so it happens only when `isRequired`.
 */
function useCustomTools(isRequired) {
  const { customTools } = useStores();
  const state = useStore(customTools);

  useEffect(() => {
    if (isRequired) customTools.loadAll();
  }, [customTools, isRequired]);

  if (!isRequired) return { ...state, status: 'ready' };
  return state.status === 'ready' && state.hasMore ? { ...state, status: 'loading' } : state;
}

function useListStatus(toolkitState, customToolsState) {
  const { toolkit, customTools } = useStores();
  const statuses = [toolkitState.status, customToolsState.status];
  return {
    isLoading: statuses.includes('loading'),
    hasLoadError: statuses.includes('error'),
    reload: () => Promise.all([toolkit.load(), customTools.loadAll()]),
  };
}

/** Returns `{ tools, isLoading, hasLoadError, reload }` for the first `count` Backpack tools. */
export function useBackpackTools(count = BACKPACK_LIMIT) {
  const toolkitState = useToolkit();
  const { backpackIds } = toolkitState.value;
  const hasCustomTool = backpackIds.slice(0, count).some((id) => !getContentItem(id));
  const customToolsState = useCustomTools(hasCustomTool);
  return {
    ...useListStatus(toolkitState, customToolsState),
    tools: findTools(backpackIds, customToolsState.recordsById).slice(0, count),
  };
}

/** Returns the fields of `useBackpackTools` for My toolkit, and the unreadable record counts. */
export function useToolkitTools() {
  const toolkitState = useToolkit();
  const customToolsState = useCustomTools(true);
  const { recordsById, corruptCount, newerFormatCount } = customToolsState;
  return {
    ...useListStatus(toolkitState, customToolsState),
    tools: listToolkitTools(toolkitState.value, recordsById),
    unreadableCounts: { corruptCount, newerFormatCount },
  };
}
