import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme/ThemeProvider';

export function RoundProgress({ roundIndex, rounds }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: rounds }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: colors.onHeader },
              index > roundIndex && styles.upcoming,
            ]}
          />
        ))}
      </View>
      <Text color="onHeader" align="center">
        Round {roundIndex + 1} of {rounds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
  segments: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingHorizontal: 16 },
  segment: { flexBasis: 26, flexShrink: 1, height: 5, borderRadius: 3 },
  upcoming: { opacity: 0.3 },
});
