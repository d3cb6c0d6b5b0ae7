import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips, TopicChips } from '../../components/FilterChips';
import { Screen } from '../../components/Screen';
import { useBodyStyle } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { APPROACH_DESCRIPTIONS, APPROACH_LABELS, groupSkills } from '../../domain/skills';
import { useLoadedStore } from '../../hooks/useLoadedStore';
import { useStores } from '../../hooks/useStores';
import { SkillGroup } from './SkillGroup';

export function SkillsScreen({ route }) {
  const bodyStyle = useBodyStyle();
  const { value } = useLoadedStore(useStores().skillPractice);
  const [topic, setTopic] = useState(route.params?.topic ?? null);
  const [approach, setApproach] = useState(null);
  const practisedIds = value.records.map((record) => record.skillId);

  const filters = (
    <View style={styles.filters}>
      <TopicChips allLabel="All topics" value={topic} onChange={setTopic} />
      <FilterChips
        name="Approach"
        labels={APPROACH_LABELS}
        allLabel="Any approach"
        value={approach}
        onChange={setApproach}
      />
      {approach && (
        <Text variant="caption" color="textSecondary" style={styles.description}>
          {APPROACH_DESCRIPTIONS[approach]}
        </Text>
      )}
    </View>
  );
  const noMatchState = (
    <EmptyState
      illustration="search"
      title="No skills match both"
      message="Try another topic or approach."
    >
      <Button label="Show all approaches" variant="secondary" onPress={() => setApproach(null)} />
    </EmptyState>
  );

  return (
    <Screen title="Skills Studio">
      <FlatList
        data={groupSkills({ topic, approach })}
        keyExtractor={(group) => group.topic}
        renderItem={({ item: group }) => <SkillGroup {...group} practisedIds={practisedIds} />}
        initialNumToRender={3}
        ListHeaderComponent={filters}
        ListEmptyComponent={noMatchState}
        contentContainerStyle={bodyStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 8 },
  description: { marginTop: 4 },
});
