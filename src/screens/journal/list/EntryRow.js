import { format } from 'date-fns/format';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { MoodFace } from '../../../components/illustrations/MoodFace';
import { Text } from '../../../components/Text';
import { formatWeekday, parseDay } from '../../../domain/dates';
import { summarizeEntry } from '../../../domain/entrySummary';
import { getMoodLabel } from '../../../domain/moods';
import { RADII, SPACING } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';
import { MAX_CHROME_FONT_SCALE } from '../../../theme/typography';
import { DELETE_ITEM, getStarItem } from '../menuItems';
import { HighlightedText } from './HighlightedText';

const NO_TEXT_PREVIEW = 'No words this time';

// The label repeats the visible text in view order, which voice control needs (WCAG 2.5.3).
function formatRowLabel({ title, preview, entryDate, mood, isStarred, resumeStep }) {
  return [
    title,
    preview || NO_TEXT_PREVIEW,
    resumeStep && `continue, ${resumeStep}`,
    format(parseDay(entryDate), 'EEE d MMMM yyyy'),
    mood && `feeling ${getMoodLabel(mood).toLowerCase()}`,
    isStarred && 'starred',
  ]
    .filter(Boolean)
    .join(', ');
}

// Memoised, like `DateColumn`, because each search keystroke renders every row again.
const Marks = memo(function Marks({ mood, isStarred }) {
  if (mood === null && !isStarred) return null;
  return (
    <View style={styles.marks}>
      {mood !== null && <MoodFace mood={mood} />}
      {isStarred && <Icon icon={Star} size={18} color="orange" fill="star" />}
    </View>
  );
});

const DateColumn = memo(function DateColumn({ entryDate }) {
  return (
    <View style={styles.date}>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {formatWeekday(entryDate)}
      </Text>
      <Text variant="title" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {Number(entryDate.slice(8))}
      </Text>
    </View>
  );
});

/** `terms` are the search terms to mark, and `actions` come from `useEntryActions`. */
export const EntryRow = memo(function EntryRow({ entry, terms, actions }) {
  const summary = summarizeEntry(entry, terms);
  const { id, title, preview, entryDate, mood, isStarred, resumeStep } = summary;
  const { colors } = useTheme();
  return (
    <Card
      aria-label={formatRowLabel(summary)}
      accessibilityActions={[
        { name: 'toggleStar', label: getStarItem(isStarred).label },
        { name: 'requestDeletion', label: DELETE_ITEM.label },
      ]}
      onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName](id)}
      onPress={() => actions.openEntry(id)}
      onLongPress={() => actions.openMenu(id)}
      style={styles.row}
    >
      <Marks mood={mood} isStarred={isStarred} />
      <View style={styles.texts}>
        <HighlightedText text={title} terms={terms} variant="label" numberOfLines={2} />
        {preview ? (
          <HighlightedText
            text={preview}
            terms={terms}
            variant="entryPreview"
            color="textSecondary"
            numberOfLines={2}
          />
        ) : (
          <Text color="textSecondary">{NO_TEXT_PREVIEW}</Text>
        )}
        {resumeStep && (
          <View style={[styles.resumeBadge, { backgroundColor: colors.blueTint }]}>
            <Text variant="captionStrong" color="blue">{`Continue · ${resumeStep}`}</Text>
          </View>
        )}
      </View>
      <DateColumn entryDate={entryDate} />
    </Card>
  );
});

const styles = StyleSheet.create({
  // Reversed, so that the title precedes the date in view order.
  row: { flexDirection: 'row-reverse', gap: SPACING.gap, paddingLeft: 14 },
  date: { minWidth: 36, alignItems: 'center' },
  texts: { flex: 1, gap: 3 },
  resumeBadge: {
    alignSelf: 'flex-start',
    marginTop: 6,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.badge,
  },
  marks: { width: 28, alignItems: 'center', gap: 10 },
});
