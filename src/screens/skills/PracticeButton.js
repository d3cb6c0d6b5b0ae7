import Check from 'lucide-react-native/icons/check';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { DoneMark } from '../../components/DoneMark';
import { Text } from '../../components/Text';
import { useGoBack } from '../../hooks/useGoBack';
import { useStores } from '../../hooks/useStores';
import { useXpeditionItem } from '../../hooks/useXpeditionItem';
import { RADII } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';

const PRACTISED_LABEL = 'Practised today';

export function PracticeButton({ skillId, isPractisedToday }) {
  const { colors } = useTheme();
  const { skillPractice } = useStores();
  const { isInXpedition, markItemDone } = useXpeditionItem(skillId);
  const goBack = useGoBack();

  function markPractised() {
    skillPractice.markPractised(skillId);
    AccessibilityInfo.announceForAccessibility(PRACTISED_LABEL);
    if (isInXpedition) {
      markItemDone();
      goBack();
    }
  }

  // An Xpedition item needs the button even when the skill was already practised today.
  if (isInXpedition || !isPractisedToday) {
    return <Button label="Mark practised" icon={Check} onPress={markPractised} />;
  }
  return (
    <View style={[styles.status, { backgroundColor: colors.greenTint }]}>
      <DoneMark />
      <Text variant="heading" color="green" style={styles.label}>
        {PRACTISED_LABEL}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 24,
    paddingVertical: 8,
    borderRadius: RADII.full,
  },
  label: { flexShrink: 1 },
});
