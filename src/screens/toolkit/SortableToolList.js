import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import DraggableFlatList, { ScaleDecorator } from 'react-native-draggable-flatlist';

import { LoadErrorState, LoadingState } from '../../components/LoadStates';
import { Notice } from '../../components/Notice';
import { ScrollBody, useBodyStyle } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/layout';
import { SortableToolRow } from './SortableToolRow';
import { useDragProps } from './useDragProps';

/**
 * The user's tools, with drag to reorder and swipe to remove. `list` is the result of
 * `useBackpackTools` or `useToolkitTools`; `onReorder` receives the ids in their new order.
 */
export function SortableToolList({
  list,
  header,
  emptyState,
  extraBottomPadding,
  onReorder,
  onRemove,
}) {
  const { tools, isLoading, hasLoadError, reload } = list;
  const bodyStyle = useBodyStyle({ extraBottomPadding });

  function moveTool(fromIndex, toIndex) {
    const ids = tools.map((tool) => tool.id);
    const [movedId] = ids.splice(fromIndex, 1);
    ids.splice(toIndex, 0, movedId);
    onReorder(ids);
    AccessibilityInfo.announceForAccessibility(`Moved to ${toIndex + 1} of ${ids.length}`);
  }

  const dragProps = useDragProps(moveTool);

  if (isLoading) return <LoadingState label="Loading your tools" />;
  if (tools.length === 0) {
    return (
      <ScrollBody contentContainerStyle={bodyStyle}>
        {header}
        {hasLoadError ? (
          <LoadErrorState title="Your tools couldn’t be loaded" onRetry={reload} />
        ) : (
          emptyState
        )}
      </ScrollBody>
    );
  }

  function renderRow({ item: tool, drag, isActive }) {
    const index = tools.indexOf(tool);
    return (
      <ScaleDecorator activeScale={1.03}>
        <View style={styles.cell}>
          <SortableToolRow
            tool={tool}
            isDragging={isActive}
            onDragStart={drag}
            onMoveUp={index > 0 ? () => moveTool(index, index - 1) : undefined}
            onMoveDown={index < tools.length - 1 ? () => moveTool(index, index + 1) : undefined}
            onRemove={() => onRemove(tool)}
          />
        </View>
      </ScaleDecorator>
    );
  }

  const listHeader = (
    <View style={styles.header}>
      {header}
      {hasLoadError && (
        <Notice
          icon={TriangleAlert}
          accent="orange"
          message="Some of your tools couldn’t be loaded. Nothing has been deleted."
          actions={[{ label: 'Retry', onPress: reload }]}
        />
      )}
      <Text variant="caption" color="textSecondary">
        Hold to reorder. Swipe left to remove.
      </Text>
    </View>
  );

  return (
    <DraggableFlatList
      data={tools}
      keyExtractor={(tool) => tool.id}
      renderItem={renderRow}
      ListHeaderComponent={listHeader}
      {...dragProps}
      containerStyle={styles.fill}
      style={styles.fill}
      contentContainerStyle={[bodyStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The list shifts rows by the measured height of a cell, so the gap is part of each cell.
  content: { gap: 0 },
  cell: { paddingBottom: SPACING.gap },
  header: { gap: SPACING.gap, paddingBottom: SPACING.gap },
});
