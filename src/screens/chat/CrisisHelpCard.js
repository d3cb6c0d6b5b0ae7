import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ROUTES } from '../../navigation/routes';
import { RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';

const MESSAGE = 'If you or someone you know might be in danger, please talk to a real person now.';

export const CRISIS_CARD_ANNOUNCEMENT = `${MESSAGE} Crisis Help is in the chat.`;

export function CrisisHelpCard({ style }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.crisisBackground }, style]}>
      <Text role="heading" variant="heading" color="onCrisis">
        You don’t have to face this alone
      </Text>
      <Text color="onCrisisSecondary">{MESSAGE}</Text>
      <Touchable
        aria-label="Open Crisis Help"
        onPress={() => navigation.navigate(ROUTES.crisisHelp)}
        style={[styles.button, { backgroundColor: colors.crisisHighlight }]}
      >
        <Icon icon={LifeBuoy} color="crisisHighlightIcon" />
        <Text variant="heading" color="onCrisisHighlight" align="center" style={styles.label}>
          Open Crisis Help
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, marginTop: 4, padding: SPACING.card, borderRadius: RADII.card },
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    marginTop: 10,
    paddingHorizontal: SPACING.card,
    paddingVertical: 8,
    borderRadius: RADII.full,
  },
  label: { flexShrink: 1 },
});
