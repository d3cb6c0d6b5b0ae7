import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';

export function PromptCard({ prompt, isAnswered, onPress }) {
  return (
    <Card
      aria-label={isAnswered ? `${prompt.body} Answered before` : prompt.body}
      onPress={onPress}
    >
      <Text variant="entry" style={styles.question}>
        {prompt.body}
      </Text>
      {isAnswered && (
        <View style={styles.mark}>
          <Icon icon={Check} size={15} color="green" />
          <Text variant="captionStrong" color="green">
            Answered before
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  question: { lineHeight: 25 },
  mark: { flexDirection: 'row', alignItems: 'center', gap: 5, marginTop: 6 },
});
