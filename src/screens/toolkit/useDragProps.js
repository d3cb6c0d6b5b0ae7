import { useRef } from 'react';
import { ReduceMotion } from 'react-native-reanimated';

import { useHapticCue } from '../../hooks/useHapticCue';

// Above the scroll view's touch slop, so that the list's pan gesture does not take over scrolling.
const ACTIVATION_DISTANCE = 16;

// After a drag, a native cell keeps its last non-zero translation until its next layout. If Reduce
// Motion skipped the spring to zero, a row that returns to its index would stay displaced.
const ANIMATION_CONFIG = { reduceMotion: ReduceMotion.Never };

/**
 * Returns the drag props of a `DraggableFlatList`, which call `onMove(fromIndex, toIndex)` when the
 * order changes. Version 4.0.3 resets its shared values only when `data` changes, so these props
 * reset them in the other cases.
 */
export function useDragProps(onMove) {
  const playHapticCue = useHapticCue();
  const sharedValuesRef = useRef(null);

  return {
    activationDistance: ACTIVATION_DISTANCE,
    animationConfig: ANIMATION_CONFIG,

    onAnimValInit(sharedValues) {
      sharedValuesRef.current = sharedValues;
    },

    onDragBegin() {
      // A swipe over a list that is too short to scroll leaves its distance in `touchTranslate`.
      sharedValuesRef.current.touchTranslate.set(0);
      playHapticCue('selection');
    },

    onDragEnd({ from, to }) {
      // A stale `activeIndexAnim` makes the next drag start from this drag's scroll offset.
      if (from === to) sharedValuesRef.current.activeIndexAnim.set(-1);
      else onMove(from, to);
    },
  };
}
