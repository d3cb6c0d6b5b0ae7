import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatDay, formatTime } from '../../../domain/dates';
import { CANVAS_SIZE, hasInk } from '../../../domain/sketch';
import { useServices } from '../../../hooks/useServices';
import { ROUTES } from '../../../navigation/routes';
import { CARD_SHADOW, RADII, SPACING } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';
import { Paper } from '../Paper';
import { useDeleteSketch } from '../useDeleteSketch';
import { Thumbnail } from './Thumbnail';

const FRAME_WIDTH = 6;
const DELETE_ACTIONS = [{ name: 'longpress', label: 'Delete sketch' }];

function formatShortDay(date, today) {
  if (formatDay(date) === today) return 'Today';
  return format(date, today.startsWith(format(date, 'yyyy')) ? 'd MMM' : 'd MMM yyyy');
}

export const SketchTile = memo(function SketchTile({ sketch, today, onImageMissing }) {
  const navigation = useNavigation();
  const { locale } = useServices();
  const { colors } = useTheme();
  const { confirmDeletion, deleteSketch } = useDeleteSketch();
  const day = formatShortDay(sketch.createdAt, today);
  const time = formatTime(sketch.createdAt, locale.uses24HourClock());
  const detail = hasInk(sketch.strokes) ? time : 'Blank';

  async function requestDeletion() {
    if (await confirmDeletion()) deleteSketch(sketch.id);
  }

  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={`Sketch from ${day}, ${detail}`}
        accessibilityActions={DELETE_ACTIONS}
        onAccessibilityAction={requestDeletion}
        onPress={() => navigation.navigate(ROUTES.sketchCanvas, { sketchId: sketch.id })}
        onLongPress={requestDeletion}
        style={[styles.tile, { backgroundColor: colors.surface }]}
      >
        <Paper style={[styles.paper, { borderColor: colors.border }]}>
          <Thumbnail sketch={sketch} onImageMissing={onImageMissing} />
        </Paper>
        <View style={styles.caption}>
          <Text variant="captionStrong">{day}</Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </View>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { width: '50%', paddingHorizontal: SPACING.gap / 2 },
  tile: { flexGrow: 1, padding: FRAME_WIDTH, borderRadius: RADII.card, boxShadow: CARD_SHADOW },
  paper: {
    aspectRatio: CANVAS_SIZE.width / CANVAS_SIZE.height,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADII.card - FRAME_WIDTH,
  },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 6,
    paddingHorizontal: 6,
    paddingTop: 8,
    paddingBottom: 4,
  },
});
