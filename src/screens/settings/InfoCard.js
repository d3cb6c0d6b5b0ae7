import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/layout';

export function InfoCard({ icon, accent, title, paragraphs }) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconBadge icon={icon} accent={accent} size={36} />
        <Text role="heading" variant="label" style={styles.title}>
          {title}
        </Text>
      </View>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} color="textSecondary">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  title: { flex: 1 },
});
