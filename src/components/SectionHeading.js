import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/layout';
import { Text } from './Text';

/** `action` is an optional `LinkButton` at the end of the row. */
export function SectionHeading({ title, action }) {
  return (
    <View style={[styles.row, action ? styles.withAction : styles.withoutAction]}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  withAction: { marginTop: -2, marginBottom: -10 },
  withoutAction: { marginTop: 8 },
  title: { flex: 1 },
});
