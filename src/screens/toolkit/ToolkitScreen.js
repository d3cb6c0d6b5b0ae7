import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ROUTES } from '../../navigation/routes';
import { SPACING } from '../../theme/layout';
import { Catalogue } from './Catalogue';
import { MyToolkit } from './MyToolkit';

const SEGMENTS = [
  { value: 'catalogue', label: 'All tools' },
  { value: 'myToolkit', label: 'My toolkit' },
];

export function ToolkitScreen({ navigation, route }) {
  const [segment, setSegment] = useState('catalogue');
  const [topic, setTopic] = useState(route.params?.topic ?? null);

  function addCustomTool() {
    // The form returns to the list that shows the new tool.
    setSegment('myToolkit');
    navigation.navigate(ROUTES.customTool);
  }

  return (
    <Screen title="Self-Care Toolkit">
      <View style={styles.segments}>
        <SegmentedControl options={SEGMENTS} value={segment} onChange={setSegment} />
      </View>
      {segment === 'catalogue' ? (
        <Catalogue topic={topic} onTopicChange={setTopic} onAddCustomTool={addCustomTool} />
      ) : (
        <MyToolkit onBrowse={() => setSegment('catalogue')} onAddCustomTool={addCustomTool} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.card, paddingBottom: 4 },
});
