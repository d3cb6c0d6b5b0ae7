import Calendar from 'lucide-react-native/icons/calendar';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { preventLineBreaks } from '../../../components/preventLineBreaks';
import { Text } from '../../../components/Text';
import { formatDay, formatLongDay, formatTime } from '../../../domain/dates';
import { useToday } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';

export function EntryDateLine({ entry }) {
  const { locale } = useServices();
  const day = formatLongDay(entry.entryDate, useToday());
  const time = preventLineBreaks(formatTime(entry.createdAt, locale.uses24HourClock()));
  // The time of writing would mislead beside a date that was changed.
  const showsTime = formatDay(entry.createdAt) === entry.entryDate;
  return (
    <View style={styles.line}>
      <Icon icon={Calendar} size={15} color="blue" />
      <Text variant="captionStrong" color="blue" style={styles.text}>
        {showsTime ? `${day} · ${time}` : day}
      </Text>
      {entry.isStarred && (
        <View accessible role="img" aria-label="Starred">
          <Icon icon={Star} size={15} color="orange" fill="star" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
