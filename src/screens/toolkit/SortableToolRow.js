import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_CHROME_FONT_SCALE } from '../../theme/typography';
import { ToolRow } from './ToolRow';

const REMOVE_THRESHOLD = 96;
// Without a delay, a scroll that starts on the handle would also lift the row.
const HANDLE_DELAY_MS = 100;
// Wider than any screen, so that a swipe to the right is left to the iOS back gesture.
const RIGHT_SWIPE_OFFSET = 10_000;

function RemoveBackground() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.removeBackground, { backgroundColor: colors.dangerTint }]}>
      <Icon icon={Trash} color="danger" />
      <Text variant="captionStrong" color="danger" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        Remove
      </Text>
    </View>
  );
}

// Hidden from screen readers, which use the row's accessibility actions instead.
function DragHandle({ onDragStart }) {
  return (
    <Pressable
      accessible={false}
      aria-hidden
      tabIndex={-1}
      delayLongPress={HANDLE_DELAY_MS}
      onLongPress={onDragStart}
      style={styles.handle}
    >
      <Icon icon={GripVertical} color="outline" />
    </Pressable>
  );
}

/**
 * A `ToolRow` that can be dragged and swiped away. `onMoveUp` is undefined for the first row and
 * `onMoveDown` for the last. The row slides back if it is still mounted after `onRemove` settles.
 */
export function SortableToolRow({ tool, isDragging, onDragStart, onMoveUp, onMoveDown, onRemove }) {
  const swipeableRef = useRef(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const actionHandlers = { moveUp: onMoveUp, moveDown: onMoveDown, remove: onRemove };
  const actions = [
    { name: 'moveUp', label: 'Move up' },
    { name: 'moveDown', label: 'Move down' },
    { name: 'remove', label: 'Remove' },
  ].filter(({ name }) => actionHandlers[name]);

  async function removeAfterSwipe() {
    await onRemove();
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isDragging}
      rightThreshold={REMOVE_THRESHOLD}
      dragOffsetFromLeftEdge={RIGHT_SWIPE_OFFSET}
      renderRightActions={() => <RemoveBackground />}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={removeAfterSwipe}
      containerStyle={styles.swipeable}
    >
      <ToolRow
        tool={tool}
        disabled={isSwiping}
        trailing={<DragHandle onDragStart={onDragStart} />}
        onLongPress={onDragStart}
        accessibilityActions={actions}
        onAccessibilityAction={({ nativeEvent }) => actionHandlers[nativeEvent.actionName]?.()}
        style={isDragging && styles.dragging}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  swipeable: { overflow: 'visible' },
  dragging: { boxShadow: FLOATING_SHADOW },
  handle: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeBackground: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    flexDirection: 'row',
    gap: 6,
    paddingRight: SPACING.card,
    borderRadius: RADII.card,
  },
});
