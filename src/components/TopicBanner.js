import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { HorizontalGradient } from './HorizontalGradient';
import { TopicLandscape } from './illustrations/TopicLandscape';
import { getTopicSky } from './illustrations/topicPalettes';

/** The top of an unpadded `Card`: `children`, in the colour 'onHeader', above a topic landscape. */
export function TopicBanner({ topic, landscapeHeight = 96, children }) {
  const { isDark } = useTheme();
  return (
    <HorizontalGradient colors={getTopicSky(topic, isDark)} style={styles.banner}>
      <View style={styles.texts}>{children}</View>
      <TopicLandscape topic={topic} height={landscapeHeight} style={styles.landscape} />
    </HorizontalGradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    overflow: 'hidden',
  },
  texts: { zIndex: 1, gap: 2, padding: SPACING.card, paddingBottom: 0 },
  landscape: { marginTop: -12 },
});
