import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PenLine from 'lucide-react-native/icons/pen-line';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useOpenContent } from '../../hooks/useOpenContent';
import { SPACING } from '../../theme/layout';
import { CardEyebrow } from './CardEyebrow';

export function RelatedPromptCard({ prompt }) {
  const openContent = useOpenContent();
  return (
    <Card style={styles.card}>
      <CardEyebrow icon={NotebookPen} accent="blue" label="For your Journal" />
      <Text variant="prompt">{prompt.body}</Text>
      <Button
        label="Write about this"
        icon={PenLine}
        variant="secondary"
        isCompact
        onPress={() => openContent(prompt)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
});
