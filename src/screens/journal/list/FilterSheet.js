import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { LinkButton } from '../../../components/LinkButton';
import { MoodPicker } from '../../../components/MoodPicker';
import { SectionHeading } from '../../../components/SectionHeading';
import { Sheet } from '../../../components/Sheet';
import { hasActiveFilters, NO_FILTERS } from '../../../domain/entrySearch';
import { TOPIC_LABELS, TOPICS } from '../../../domain/topics';

/** Each choice applies at once, and pressing a selected one clears it. */
export function FilterSheet({ filters, onChange, onClose }) {
  const changeFilters = (fields) => onChange({ ...filters, ...fields });
  return (
    <Sheet
      title="Filter entries"
      action={
        hasActiveFilters(filters) && (
          <LinkButton label="Clear all" onPress={() => onChange(NO_FILTERS)} />
        )
      }
      onClose={onClose}
    >
      <Chip
        role="checkbox"
        label="Starred only"
        isSelected={filters.isStarred}
        leading={
          <Icon
            icon={Star}
            size={18}
            color={filters.isStarred ? 'onPrimary' : 'orange'}
            fill={filters.isStarred ? 'onPrimary' : 'star'}
          />
        }
        onPress={() => changeFilters({ isStarred: !filters.isStarred })}
        style={styles.starredChip}
      />
      <SectionHeading title="Mood" />
      <MoodPicker value={filters.mood} onChange={(mood) => changeFilters({ mood })} />
      <SectionHeading title="Topic" />
      <View role="radiogroup" aria-label="Topic" style={styles.topics}>
        {TOPICS.map((topic) => (
          <Chip
            key={topic}
            label={TOPIC_LABELS[topic]}
            isSelected={topic === filters.topic}
            onPress={() => changeFilters({ topic: topic === filters.topic ? null : topic })}
          />
        ))}
      </View>
      <Button label="Show entries" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  starredChip: { alignSelf: 'flex-start' },
  topics: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginBottom: 8 },
});
