import { SectionList, StyleSheet, View } from 'react-native';

import { TopicChips } from '../../components/FilterChips';
import { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingButton';
import { useBodyStyle } from '../../components/ScrollBody';
import { SectionHeading } from '../../components/SectionHeading';
import { getCatalogueSections } from '../../domain/tools';
import { SPACING } from '../../theme/layout';
import { BackpackLink } from './BackpackLink';
import { ToolRow } from './ToolRow';

function renderTool({ item: tool }) {
  return <ToolRow tool={tool} description={tool.body} style={styles.cell} />;
}

function renderCategory({ section }) {
  return (
    <View style={styles.cell}>
      <SectionHeading title={section.title} />
    </View>
  );
}

export function Catalogue({ topic, onTopicChange }) {
  const bodyStyle = useBodyStyle({ extraBottomPadding: FLOATING_BUTTON_CLEARANCE });
  const header = (
    <View style={styles.header}>
      <BackpackLink />
      <TopicChips value={topic} onChange={onTopicChange} />
    </View>
  );
  return (
    <SectionList
      sections={getCatalogueSections(topic)}
      renderItem={renderTool}
      renderSectionHeader={renderCategory}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      contentContainerStyle={[bodyStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  // A gap would also apply to the empty footer cell of each section.
  content: { gap: 0 },
  header: { gap: SPACING.gap },
  cell: { marginTop: SPACING.gap },
});
