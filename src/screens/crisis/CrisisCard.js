import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';

const STANDARD_ROLES = {
  card: 'crisisCard',
  badge: 'crisisBadge',
  icon: 'onCrisisSecondary',
  title: 'onCrisis',
  caption: 'onCrisisSecondary',
};

const HIGHLIGHT_ROLES = {
  card: 'crisisHighlight',
  badge: 'crisisHighlightBadge',
  icon: 'crisisHighlightIcon',
  title: 'onCrisisHighlight',
  caption: 'onCrisisHighlightSecondary',
};

/** A large action card. Without `onPress` it is plain information. */
export function CrisisCard({ icon, title, caption, isHighlighted = false, onPress }) {
  const { colors } = useTheme();
  const roles = isHighlighted ? HIGHLIGHT_ROLES : STANDARD_ROLES;
  const Container = onPress ? Touchable : View;
  return (
    <Container
      aria-label={onPress && `${title}, ${caption}`}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors[roles.card] }]}
    >
      <View style={[styles.badge, { backgroundColor: colors[roles.badge] }]}>
        <Icon icon={icon} size={22} color={roles.icon} />
      </View>
      <View style={styles.texts}>
        <Text variant="heading" color={roles.title}>
          {title}
        </Text>
        <Text variant="caption" color={roles.caption}>
          {caption}
        </Text>
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 80,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.card,
    borderRadius: RADII.card,
  },
  badge: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.badge,
  },
  texts: { flex: 1, gap: 2 },
});
