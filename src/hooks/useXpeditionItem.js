import { useRoute } from '@react-navigation/native';

import { useStores } from './useStores';

/**
 * For the screen of the content item `itemId`. When an Xpedition opened the screen,
 * `isInXpedition` is true and `markItemDone()` ticks the item; otherwise it does nothing.
 */
export function useXpeditionItem(itemId) {
  const { xpeditions } = useStores();
  const xpeditionId = useRoute().params?.xpeditionId;
  return {
    isInXpedition: xpeditionId !== undefined,
    markItemDone() {
      if (xpeditionId !== undefined) xpeditions.markItemDone(xpeditionId, itemId);
    },
  };
}
