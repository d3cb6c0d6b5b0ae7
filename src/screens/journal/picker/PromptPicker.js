import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import Feather from 'lucide-react-native/icons/feather';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { TopicChips } from '../../../components/FilterChips';
import { HorizontalList } from '../../../components/HorizontalList';
import { LinkButton } from '../../../components/LinkButton';
import { RowCard } from '../../../components/RowCard';
import { SectionHeading } from '../../../components/SectionHeading';
import { Sheet } from '../../../components/Sheet';
import { GUIDED_JOURNALS, PROMPTS } from '../../../data/content';
import { selectRandomPrompt } from '../../../domain/promptSelection';
import { filterByTopic } from '../../../domain/topics';
import { useStores } from '../../../hooks/useStores';
import { getContentRoute } from '../../../navigation/contentRoute';
import { ROUTES } from '../../../navigation/routes';
import { SPACING } from '../../../theme/layout';
import { GuidedTile } from './GuidedTile';
import { PromptCard } from './PromptCard';

const FEATURED_GUIDES = GUIDED_JOURNALS.slice(0, 5);

function useAnsweredIds() {
  const { journal } = useStores();
  const recordsById = useStore(journal, (state) => state.recordsById);
  return useMemo(
    () => new Set([...recordsById.values()].map((entry) => entry.promptId)),
    [recordsById],
  );
}

/** Starts a new entry, dated `entryDate` when that is given. Open while mounted. */
export function PromptPicker({ initialTopic = null, entryDate, onClose }) {
  const navigation = useNavigation();
  const answeredIds = useAnsweredIds();
  const [topic, setTopic] = useState(initialTopic);

  function openRoute({ name, params }) {
    onClose();
    navigation.navigate(name, { ...params, entryDate });
  }

  const openPrompt = (prompt) => openRoute(getContentRoute(prompt));

  function openRandomPrompt() {
    openPrompt(selectRandomPrompt({ topic, answeredIds, randomValue: Math.random() }));
  }

  const header = (
    <View style={styles.header}>
      <RowCard
        icon={Feather}
        title="Free write"
        caption="A blank page, no prompt"
        onPress={() => openRoute({ name: ROUTES.entryEditor })}
      />
      <SectionHeading
        title="Guided"
        action={
          <LinkButton
            label="See all"
            aria-label="See all guided journals"
            onPress={() => openRoute({ name: ROUTES.guidedJournals })}
          />
        }
      />
      <HorizontalList gap={SPACING.gap}>
        {FEATURED_GUIDES.map((guide) => (
          <GuidedTile key={guide.id} guide={guide} onPress={() => openPrompt(guide)} />
        ))}
      </HorizontalList>
      <SectionHeading title="Prompts" />
      <TopicChips value={topic} onChange={setTopic} />
    </View>
  );

  return (
    <Sheet
      title="Pick a prompt"
      action={<LinkButton label="Surprise me" icon={Shuffle} onPress={openRandomPrompt} />}
      onClose={onClose}
      renderList={(listProps) => (
        <BottomSheetFlatList
          {...listProps}
          data={filterByTopic(PROMPTS, topic)}
          initialNumToRender={6}
          windowSize={7}
          ListHeaderComponent={header}
          renderItem={({ item }) => (
            <PromptCard
              prompt={item}
              isAnswered={answeredIds.has(item.id)}
              onPress={() => openPrompt(item)}
            />
          )}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap },
});
