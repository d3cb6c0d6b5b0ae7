import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';

export function ProgressCard({ xpedition, progress }) {
  const { doneItemIds, percent, isStarted, isCompleted } = progress;
  return (
    <Card style={styles.card}>
      <Text color="textSecondary">{xpedition.summary}</Text>
      {isStarted && (
        <>
          <View style={styles.counts}>
            <Text variant="label">
              {doneItemIds.length} of {xpedition.itemIds.length} done
            </Text>
            <Text variant="label" color={isCompleted ? 'green' : 'blue'}>
              {isCompleted ? 'Completed' : `${percent}%`}
            </Text>
          </View>
          <ProgressBar percent={percent} label="Progress" />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    marginTop: 4,
  },
});
