import PencilLine from 'lucide-react-native/icons/pencil-line';
import { FlatList, StyleSheet, View } from 'react-native';

import { TopicChips } from '../../components/FilterChips';
import { RowCard } from '../../components/RowCard';
import { useBodyStyle } from '../../components/ScrollBody';
import { TOOLS } from '../../data/content';
import { filterByTopic } from '../../domain/topics';
import { SPACING } from '../../theme/layout';
import { BackpackLink } from './BackpackLink';
import { ToolRow } from './ToolRow';

function renderTool({ item: tool }) {
  return <ToolRow tool={tool} description={tool.body} />;
}

export function Catalogue({ topic, onTopicChange, onAddCustomTool }) {
  const bodyStyle = useBodyStyle();
  const header = (
    <View style={styles.header}>
      <BackpackLink />
      <TopicChips value={topic} onChange={onTopicChange} />
    </View>
  );
  const footer = (
    <RowCard
      icon={PencilLine}
      accent="pink"
      title="Add a custom tool"
      caption="Something else works for you? Write it down."
      onPress={onAddCustomTool}
    />
  );
  return (
    <FlatList
      data={filterByTopic(TOOLS, topic)}
      renderItem={renderTool}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={bodyStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap },
});
