import { StyleSheet, View } from 'react-native';

import { HeaderPill } from '../../../components/HeaderPill';
import { Text } from '../../../components/Text';

export function SessionCaution({ caution, onSwitchToEven }) {
  return (
    <View style={styles.container}>
      <Text variant="caption" color="onHeader" align="center">
        {caution}
      </Text>
      <HeaderPill label="Switch to even breathing" onPress={onSwitchToEven} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 8 },
});
