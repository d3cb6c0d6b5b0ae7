import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

export function CardEyebrow({ icon, accent, label }) {
  return (
    <View style={styles.row}>
      <Icon icon={icon} size={16} color={accent} />
      <Text variant="captionStrong" color={accent} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: -6 },
  label: { flex: 1 },
});
