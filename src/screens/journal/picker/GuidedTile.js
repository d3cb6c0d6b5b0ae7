import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADII, SPACING } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';
import { getGuidedAppearance } from '../guided/guidedAppearance';

const TILE_WIDTH = 160;

export function GuidedTile({ guide, onPress }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { icon, accent, caption } = getGuidedAppearance(guide);
  return (
    <Touchable
      aria-label={`${guide.title}, ${caption}`}
      onPress={onPress}
      style={[
        styles.tile,
        { width: TILE_WIDTH * fontScale, backgroundColor: colors[`${accent}Tint`] },
      ]}
    >
      <Icon icon={icon} size={26} color={accent} />
      <Text variant="label" style={styles.title}>
        {guide.title}
      </Text>
      <Text variant="caption" color={accent}>
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { padding: SPACING.card, paddingRight: 10, borderRadius: RADII.card },
  title: { flexGrow: 1, marginTop: SPACING.gap },
});
