import Sprout from 'lucide-react-native/icons/sprout';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Footer } from '../../components/Footer';
import { Hero } from '../../components/Hero';
import { TopicLandscape } from '../../components/illustrations/TopicLandscape';
import { getTopicSky } from '../../components/illustrations/topicPalettes';
import { NumberedSteps } from '../../components/NumberedSteps';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { getContentItem } from '../../data/content';
import { listPracticeDays } from '../../domain/skillPractice';
import { formatSkillCaption } from '../../domain/skills';
import { TOPIC_LABELS } from '../../domain/topics';
import { useLoadedStore } from '../../hooks/useLoadedStore';
import { useToday } from '../../hooks/useNow';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { CardEyebrow } from './CardEyebrow';
import { PracticeButton } from './PracticeButton';
import { PracticeHistory } from './PracticeHistory';
import { RelatedPromptCard } from './RelatedPromptCard';
import { SkillBody } from './SkillBody';

export function SkillDetailScreen({ route }) {
  const { isDark } = useTheme();
  const today = useToday();
  const { value } = useLoadedStore(useStores().skillPractice);
  const skill = getContentItem(route.params.skillId);
  const [topic] = skill.topics;
  const sky = getTopicSky(topic, isDark);
  const practiceDays = listPracticeDays(value.records, skill.id);
  const prompt = skill.relatedIds.map(getContentItem).find((item) => item.type === 'prompt');

  return (
    <Screen gradient={sky}>
      <ScrollBody isAboveBar>
        <Hero
          eyebrow={`${TOPIC_LABELS[topic]} · ${formatSkillCaption(skill)}`}
          title={skill.title}
          gradient={sky}
          landscape={<TopicLandscape topic={topic} />}
        />
        <Card>
          <Text variant="entry">{skill.summary}</Text>
        </Card>
        <View style={styles.article}>
          <SkillBody markdown={skill.body} />
        </View>
        <Card style={styles.practiceCard}>
          <CardEyebrow icon={Sprout} accent="green" label="Try it" />
          <Text role="heading" variant="title">
            {skill.practice.title}
          </Text>
          <NumberedSteps steps={skill.practice.steps} accent="green" />
        </Card>
        <RelatedPromptCard prompt={prompt} />
        {practiceDays.length > 0 && <PracticeHistory days={practiceDays} today={today} />}
      </ScrollBody>
      <Footer>
        <PracticeButton skillId={skill.id} isPractisedToday={practiceDays.includes(today)} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  article: { paddingVertical: SPACING.gap },
  practiceCard: { gap: SPACING.gap },
});
