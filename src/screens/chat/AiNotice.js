import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_CHROME_FONT_SCALE } from '../../theme/typography';

/** Pinned above the list, so that a long history cannot scroll it out of view. */
export function AiNotice() {
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, { borderColor: colors.border }]}>
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        This is an AI, not a person or a therapist.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.card, paddingVertical: 8, borderBottomWidth: 1 },
});
