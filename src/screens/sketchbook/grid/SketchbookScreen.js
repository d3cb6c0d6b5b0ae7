import { useIsFocused, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../../components/FloatingButton';
import { LoadErrorState, LoadingState, UnreadableNotice } from '../../../components/LoadStates';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScrollBody, useBodyStyle } from '../../../components/ScrollBody';
import { sortNewestFirst } from '../../../domain/records';
import { useToday } from '../../../hooks/useNow';
import { useStores } from '../../../hooks/useStores';
import { useStoreWhileFocused } from '../../../hooks/useStoreWhileFocused';
import { ROUTES } from '../../../navigation/routes';
import { SPACING } from '../../../theme/layout';
import { ImageWriter } from '../ImageWriter';
import { SketchTile } from './SketchTile';
import { useImageQueue } from './useImageQueue';

function RetryNotice({ message, onRetry }) {
  const actions = [{ label: 'Retry', onPress: onRetry }];
  return <Notice icon={TriangleAlert} accent="orange" message={message} actions={actions} />;
}

function EmptyBody({ state, onRetry, onCreate }) {
  if (state.status === 'error') {
    return <LoadErrorState title="Your sketches couldn’t be loaded" onRetry={onRetry} />;
  }
  if (state.hasMore) return <LoadingState label="Loading your sketches" />;
  const hasUnreadable = state.corruptCount + state.newerFormatCount > 0;
  return (
    <EmptyState
      illustration="sketchbook"
      title={hasUnreadable ? 'Start a new page' : 'No sketches yet'}
      message="Some things are easier to draw than to say. Scribbles count, and only you will see them."
    >
      <Button label="New sketch" icon={Plus} onPress={onCreate} />
    </EmptyState>
  );
}

export function SketchbookScreen() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const today = useToday();
  const { sketches } = useStores();
  const state = useStoreWhileFocused(sketches);
  const { recordsById, status, hasMore, corruptCount, newerFormatCount } = state;
  const imageQueue = useImageQueue(recordsById);
  const { nextSketch } = imageQueue;
  const bodyStyle = useBodyStyle({ extraBottomPadding: FLOATING_BUTTON_CLEARANCE });
  const sortedSketches = useMemo(() => sortNewestFirst(recordsById), [recordsById]);

  useEffect(() => {
    sketches.loadFirstBatch();
  }, [sketches]);

  // A batch can hold only unreadable records, and an empty list never reaches its end.
  useEffect(() => {
    if (status === 'ready' && recordsById.size === 0) sketches.loadNextBatch();
  }, [recordsById, sketches, status]);

  const createSketch = () => navigation.navigate(ROUTES.sketchCanvas);
  const unreadableNotice = (
    <UnreadableNotice
      corruptCount={corruptCount}
      newerFormatCount={newerFormatCount}
      singular="sketch"
      plural="sketches"
    />
  );

  if (sortedSketches.length === 0) {
    return (
      <Screen title="Sketchbook">
        <ScrollBody>
          {unreadableNotice}
          <EmptyBody state={state} onRetry={sketches.loadNextBatch} onCreate={createSketch} />
        </ScrollBody>
      </Screen>
    );
  }

  const header = (
    <View style={styles.notices}>
      {unreadableNotice}
      {imageQueue.hasFailedImage && (
        <RetryNotice
          message="A preview couldn’t be saved, so your phone may be out of space. Your drawing hasn’t changed."
          onRetry={imageQueue.retryFailedImages}
        />
      )}
    </View>
  );
  const footer =
    status === 'error' ? (
      <RetryNotice message="Older sketches couldn’t be loaded." onRetry={sketches.loadNextBatch} />
    ) : (
      hasMore && <LoadingState label="Loading older sketches" />
    );
  const hasNotice = corruptCount + newerFormatCount > 0 || imageQueue.hasFailedImage;

  return (
    <Screen title="Sketchbook">
      <FlatList
        aria-label="Your sketches"
        data={sortedSketches}
        numColumns={2}
        initialNumToRender={3}
        windowSize={5}
        renderItem={({ item }) => (
          <SketchTile sketch={item} today={today} onImageMissing={imageQueue.requestImage} />
        )}
        onEndReached={status === 'ready' ? sketches.loadNextBatch : undefined}
        onEndReachedThreshold={0.5}
        ListHeaderComponent={hasNotice ? header : null}
        ListFooterComponent={footer || null}
        columnWrapperStyle={styles.row}
        contentContainerStyle={bodyStyle}
      />
      <FloatingButton label="New sketch" icon={Plus} onPress={createSketch} />
      {isFocused && nextSketch && (
        <ImageWriter
          key={nextSketch.id}
          sketch={nextSketch}
          onFinish={(uri) => imageQueue.finishImage(nextSketch.id, uri)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.gap },
  row: { marginHorizontal: -SPACING.gap / 2 },
});
