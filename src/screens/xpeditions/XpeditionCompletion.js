import Flag from 'lucide-react-native/icons/flag';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Completion } from '../../components/Completion';
import { ExerciseScreen } from '../../components/ExerciseScreen';
import { Footer } from '../../components/Footer';
import { ScreenNoticeContext } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { TopicBanner } from '../../components/TopicBanner';
import { formatXpeditionCaption } from '../../domain/xpeditions';
import { useGoBack } from '../../hooks/useGoBack';
import { SPACING } from '../../theme/layout';

export function XpeditionCompletion({ xpedition, onReview }) {
  const goBack = useGoBack();
  const storageNotice = useContext(ScreenNoticeContext);
  return (
    <ExerciseScreen isClose>
      {storageNotice}
      <ScrollBody isAboveBar>
        <Completion icon={Flag} title="Xpedition complete" message="You made time for every step.">
          <Card style={styles.card}>
            <TopicBanner topic={xpedition.topic}>
              <Text variant="title" color="onHeader">
                {xpedition.title}
              </Text>
              <Text variant="captionStrong" color="onHeader">
                {formatXpeditionCaption(xpedition)}
              </Text>
            </TopicBanner>
            <Text color="textSecondary" style={styles.note}>
              It’s fine if things don’t feel fixed. Keep what helped, and come back to any step when
              you need it.
            </Text>
          </Card>
        </Completion>
      </ScrollBody>
      <Footer>
        <Button label="Done" onPress={goBack} />
        <Button label="Look back at the steps" variant="text" isCompact onPress={onReview} />
      </Footer>
    </ExerciseScreen>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  note: { padding: SPACING.card },
});
