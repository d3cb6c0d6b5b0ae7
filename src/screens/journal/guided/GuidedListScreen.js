import { useState } from 'react';

import { TopicChips } from '../../../components/FilterChips';
import { RowCard } from '../../../components/RowCard';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { GUIDED_JOURNALS } from '../../../data/content';
import { filterByTopic } from '../../../domain/topics';
import { useOpenContent } from '../../../hooks/useOpenContent';
import { getGuidedAppearance } from './guidedAppearance';

export function GuidedListScreen({ route }) {
  const openContent = useOpenContent();
  const [topic, setTopic] = useState(null);
  return (
    <Screen title="Guided journals">
      <ScrollBody>
        <TopicChips value={topic} onChange={setTopic} />
        {filterByTopic(GUIDED_JOURNALS, topic).map((guide) => {
          const { icon, accent, caption } = getGuidedAppearance(guide);
          return (
            <RowCard
              key={guide.id}
              icon={icon}
              accent={accent}
              title={guide.title}
              caption={`${guide.summary}\n${caption}`}
              onPress={() => openContent(guide, { entryDate: route.params?.entryDate })}
            />
          );
        })}
      </ScrollBody>
    </Screen>
  );
}
