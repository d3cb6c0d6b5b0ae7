import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { HorizontalGradient } from './HorizontalGradient';
import { Text } from './Text';

const CARD_OVERLAP = 14;

/**
 * Continues a `Screen`'s header with a title above `landscape`. It is the first child of a
 * `ScrollBody`, and the next child overlaps its bottom edge.
 */
export function Hero({ eyebrow, title, subtitle, landscape, gradient, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.hero, style]}>
      <HorizontalGradient colors={gradient ?? colors.headerGradient} style={styles.sky} />
      <View style={styles.texts}>
        {eyebrow ? (
          <Text variant="captionStrong" color="onHeader">
            {eyebrow}
          </Text>
        ) : null}
        <Text role="heading" variant="display" color="onHeader">
          {title}
        </Text>
        {subtitle ? <Text color="onHeader">{subtitle}</Text> : null}
      </View>
      <View style={subtitle ? styles.landscapeBehindSubtitle : styles.landscape}>{landscape}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    marginTop: -SPACING.card,
    marginHorizontal: -SPACING.gutter,
    marginBottom: -SPACING.gap - CARD_OVERLAP,
  },
  // The sky extends upwards to fill the gap that overscrolling opens on iOS.
  sky: { position: 'absolute', top: -600, right: 0, bottom: 0, left: 0 },
  texts: { zIndex: 1, gap: 2, paddingHorizontal: SPACING.gutter, paddingTop: 2 },
  landscape: { marginTop: -4 },
  landscapeBehindSubtitle: { marginTop: -34 },
});
