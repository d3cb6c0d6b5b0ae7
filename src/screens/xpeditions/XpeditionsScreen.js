import { useState } from 'react';
import { SectionList } from 'react-native';

import { TopicChips } from '../../components/FilterChips';
import { Screen } from '../../components/Screen';
import { useBodyStyle } from '../../components/ScrollBody';
import { SectionHeading } from '../../components/SectionHeading';
import { XpeditionCard } from '../../components/XpeditionCard';
import { listXpeditions } from '../../domain/xpeditions';
import { useOpenContent } from '../../hooks/useOpenContent';
import { useXpeditionProgress } from '../../hooks/useXpeditionProgress';
import { PendingProgress } from './PendingProgress';

const SECTIONS = [
  { title: 'In progress', isMatch: ({ isStarted, isCompleted }) => isStarted && !isCompleted },
  { title: 'Choose a challenge', isMatch: ({ isStarted }) => !isStarted },
  { title: 'Completed', isMatch: ({ isCompleted }) => isCompleted },
];

export function XpeditionsScreen({ route }) {
  const bodyStyle = useBodyStyle();
  const openContent = useOpenContent();
  const { status, getProgress } = useXpeditionProgress();
  const [topic, setTopic] = useState(route.params?.topic ?? null);
  const sections = SECTIONS.map(({ title, isMatch }) => ({
    key: title,
    title,
    data: listXpeditions(topic).filter((xpedition) => isMatch(getProgress(xpedition))),
  })).filter(({ data }) => data.length > 0);

  function renderXpedition({ item: xpedition }) {
    return (
      <XpeditionCard
        xpedition={xpedition}
        progress={getProgress(xpedition)}
        onPress={() => openContent(xpedition)}
      />
    );
  }

  return (
    <Screen title="Xpeditions">
      {status !== 'ready' ? (
        <PendingProgress status={status} />
      ) : (
        <SectionList
          sections={sections}
          renderItem={renderXpedition}
          renderSectionHeader={({ section }) => <SectionHeading title={section.title} />}
          stickySectionHeadersEnabled={false}
          ListHeaderComponent={<TopicChips value={topic} onChange={setTopic} />}
          contentContainerStyle={bodyStyle}
        />
      )}
    </Screen>
  );
}
