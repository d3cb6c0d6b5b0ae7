import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { RADII } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_CHROME_FONT_SCALE } from '../../theme/typography';

/** Pinned above Start, so that it is visible at any screen size and scroll position. */
export function PatternCaution({ caution }) {
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={[styles.caution, { backgroundColor: colors.orangeTint }]}>
      <Icon icon={Info} size={18} color="orange" />
      <Text variant="caption" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} style={styles.text}>
        {caution}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caution: {
    flexDirection: 'row',
    gap: 8,
    marginBottom: 4,
    padding: 10,
    borderRadius: RADII.badge,
  },
  text: { flex: 1 },
});
