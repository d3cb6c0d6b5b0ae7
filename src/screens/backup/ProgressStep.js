import { usePreventRemove } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { SPACING } from '../../theme/layout';
import { StepLayout } from './StepLayout';

/** Keeps the screen open, so that the user sees whether the task succeeded. */
export function ProgressStep({ title, percent }) {
  const showToast = useToast();
  usePreventRemove(true, () => showToast({ message: 'One moment, Tarn is still working.' }));
  return (
    <StepLayout>
      <View style={styles.centered}>
        <EmptyState illustration="backup" title={title} message="Keep Tarn open until it’s done." />
        <Card style={styles.card}>
          <ProgressBar percent={percent} label={title} style={styles.bar} />
          <Text variant="label" color="blue" align="right" style={styles.percent}>
            {percent}%
          </Text>
        </Card>
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  centered: { marginVertical: 'auto' },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  bar: { flex: 1 },
  percent: { minWidth: 44 },
});
