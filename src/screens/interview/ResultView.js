import { useNavigation } from '@react-navigation/native';
import Wind from 'lucide-react-native/icons/wind';
import { StyleSheet } from 'react-native';

import { ContentRow } from '../../components/ContentRow';
import { Hero } from '../../components/Hero';
import { TopicLandscape } from '../../components/illustrations/TopicLandscape';
import { getTopicSky } from '../../components/illustrations/topicPalettes';
import { RowCard } from '../../components/RowCard';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import {
  formatResultTitle,
  getRecommendedItems,
  getRecommendedXpedition,
  getTopTopics,
} from '../../domain/interview';
import { useOpenContent } from '../../hooks/useOpenContent';
import { ROUTES } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeProvider';
import { TopicSummary } from './TopicSummary';
import { XpeditionOffer } from './XpeditionOffer';

/** A whole result screen. `actions` go in the header, and `footer` is a `Footer`. */
export function ResultView({ result, eyebrow, actions, footer }) {
  const { isDark } = useTheme();
  const navigation = useNavigation();
  const openContent = useOpenContent();
  const topics = getTopTopics(result.topicScores);
  const xpedition = getRecommendedXpedition(result);
  const sky = getTopicSky(xpedition.topic, isDark);
  return (
    <Screen gradient={sky} actions={actions}>
      <ScrollBody isAboveBar={Boolean(footer)}>
        <Hero
          eyebrow={eyebrow}
          title={formatResultTitle(result)}
          gradient={sky}
          landscape={<TopicLandscape topic={xpedition.topic} />}
        />
        <TopicSummary topics={topics} />
        <XpeditionOffer xpedition={xpedition} />
        <SectionHeading title="Or try one thing now" />
        {topics.length === 0 && (
          <RowCard
            icon={Wind}
            accent="teal"
            title="Breathing Room"
            caption="Slow things down"
            onPress={() => navigation.navigate(ROUTES.breathingRoom)}
          />
        )}
        {getRecommendedItems(result).map((item) => (
          <ContentRow key={item.id} item={item} onPress={() => openContent(item)} />
        ))}
        <Text variant="caption" color="textSecondary" align="center" style={styles.note}>
          If things have felt hard for a couple of weeks or more, it’s worth telling someone you
          trust, a counsellor or a doctor.
        </Text>
      </ScrollBody>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: 4 },
});
