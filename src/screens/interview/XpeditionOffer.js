import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/formatting';
import { useOpenContent } from '../../hooks/useOpenContent';
import { useStores } from '../../hooks/useStores';

export function XpeditionOffer({ xpedition }) {
  const { xpeditions } = useStores();
  const openContent = useOpenContent();

  function startXpedition() {
    xpeditions.start(xpedition.id);
    openContent(xpedition);
  }

  return (
    <Card style={styles.card}>
      <Text variant="captionStrong" color="blue">
        Xpedition · {formatCount(xpedition.itemIds.length, 'step')}
      </Text>
      <Text role="heading" variant="title">
        {xpedition.title}
      </Text>
      <Text color="textSecondary">{xpedition.summary}</Text>
      <Button
        isCompact
        variant="secondary"
        label="Start an Xpedition on this"
        onPress={startXpedition}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  button: { marginTop: 10 },
});
