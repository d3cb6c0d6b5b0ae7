import { StyleSheet, View } from 'react-native';

import { LinkButton } from '../../../components/LinkButton';
import { Text } from '../../../components/Text';
import { RADII } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';

export function SessionCaution({ caution, onSwitchToEven }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.headerControl }]}>
      <Text variant="caption" color="onHeader" align="center">
        {caution}
      </Text>
      <LinkButton label="Switch to even breathing" color="onHeader" onPress={onSwitchToEven} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: 12, paddingTop: 12, borderRadius: RADII.card },
});
