import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { TopicChips } from '../../components/FilterChips';
import { Screen } from '../../components/Screen';
import { useBodyStyle } from '../../components/ScrollBody';
import { SearchField } from '../../components/SearchField';
import { createContentIndex, searchContent } from '../../domain/contentSearch';
import { detectCrisis } from '../../domain/crisis';
import { useXpeditionProgress } from '../../hooks/useXpeditionProgress';
import { SPACING } from '../../theme/layout';
import { FeatureGrid } from './FeatureGrid';
import { SearchResultRow } from './SearchResultRow';
import { SearchSummary } from './SearchSummary';
import { TopicSections } from './TopicSections';

export function ExploreScreen() {
  const bodyStyle = useBodyStyle({ isAboveBar: true });
  const { getProgress } = useXpeditionProgress();
  const [topic, setTopic] = useState(null);
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const contentIndex = useMemo(() => (isSearching ? createContentIndex() : []), [isSearching]);
  const isCrisis = isSearching && detectCrisis(query);
  // No item is about suicide or self-harm, so a match for such a query is accidental.
  const results = isCrisis ? [] : searchContent(contentIndex, query, topic);

  // Everything but the results is in the header, so that the search field never loses its focus.
  const header = (
    <View style={styles.header}>
      <SearchField label="Search skills, tools, prompts" value={query} onChangeText={setQuery} />
      <TopicChips value={topic} onChange={setTopic} />
      {isSearching && (
        <SearchSummary
          isCrisis={isCrisis}
          topic={topic}
          resultCount={results.length}
          onClearTopic={() => setTopic(null)}
        />
      )}
      {!isSearching && (topic ? <TopicSections topic={topic} /> : <FeatureGrid />)}
    </View>
  );

  return (
    <Screen isTab title="Explore">
      <FlatList
        data={results}
        renderItem={({ item }) => <SearchResultRow item={item} getProgress={getProgress} />}
        ListHeaderComponent={header}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={bodyStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap },
});
