import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { formatLongDay } from '../../domain/dates';
import { formatCount } from '../../domain/formatting';

const INITIAL_DAY_COUNT = 3;
const PAGE_DAY_COUNT = 20;

/** `days` is sorted newest first. */
export function PracticeHistory({ days, today }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_DAY_COUNT);
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        Practised on {formatCount(days.length, 'day')}
      </Text>
      {days.slice(0, visibleCount).map((day) => (
        <View key={day} style={styles.row}>
          <Icon icon={Check} size={18} color="green" />
          <Text color="textSecondary" style={styles.day}>
            {day === today ? 'Today' : formatLongDay(day, today)}
          </Text>
        </View>
      ))}
      {days.length > visibleCount && (
        <LinkButton
          label="Show earlier days"
          onPress={() => setVisibleCount(visibleCount + PAGE_DAY_COUNT)}
          style={styles.link}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  day: { flex: 1 },
  link: { marginTop: -6, marginBottom: -10 },
});
