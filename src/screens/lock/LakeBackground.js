import { ScrollView, StyleSheet, View } from 'react-native';

import { HorizontalGradient } from '../../components/HorizontalGradient';
import { Landscape } from '../../components/illustrations/Landscape';
import { getTimeOfDay } from '../../domain/dates';
import { useNow } from '../../hooks/useNow';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';

/** An opaque screen with `children` centred in the sky, between `header` and the lake. */
export function LakeBackground({ header, children }) {
  const { colors } = useTheme();
  const timeOfDay = useNow(getTimeOfDay);
  return (
    <HorizontalGradient colors={colors.headerGradient} style={styles.sky}>
      {header}
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <View style={styles.content}>{children}</View>
        <Landscape timeOfDay={timeOfDay} />
      </ScrollView>
    </HorizontalGradient>
  );
}

const styles = StyleSheet.create({
  sky: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
  },
});
