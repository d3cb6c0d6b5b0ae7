import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { advanceRotation, getDailyPrompt } from '../../domain/promptSelection';
import { useOpenContent } from '../../hooks/useOpenContent';
import { useStores } from '../../hooks/useStores';
import { ROUTES } from '../../navigation/routes';
import { SPACING } from '../../theme/layout';

export function DailyPromptCard({ today }) {
  const navigation = useNavigation();
  const openContent = useOpenContent();
  const { dailyPrompt } = useStores();
  const rotation = useStore(dailyPrompt, (state) => state.value);
  const prompt = getDailyPrompt(advanceRotation(rotation, today));

  useEffect(() => {
    dailyPrompt.update((storedRotation) => advanceRotation(storedRotation, today));
  }, [dailyPrompt, today]);

  return (
    <Card style={styles.card}>
      <View style={styles.eyebrow}>
        <Icon icon={NotebookPen} size={16} color="blue" />
        <Text role="heading" variant="captionStrong" color="blue">
          Today’s prompt
        </Text>
      </View>
      <Text variant="prompt">{prompt.body}</Text>
      <View style={styles.actions}>
        <Button
          label="Write"
          icon={PenLine}
          isCompact
          onPress={() => openContent(prompt)}
          style={styles.action}
        />
        <Button
          label="Free write"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate(ROUTES.entryEditor)}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  eyebrow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap, marginTop: 4 },
  action: { flexGrow: 1, minWidth: '44%' },
});
